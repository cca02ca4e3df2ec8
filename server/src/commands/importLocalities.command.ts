import {createDatabase} from '../database/database';
import {importLocalities} from '../modules/localities/localityImport.service';
import {prepareDatabase} from '../prepareDatabase';

const USAGE = 'Usage: DATABASE_URL=postgres://... npm run localities:import -- IN.txt';

async function runImport(): Promise<void> {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl || !filePath || extraArguments.length > 0) {
    throw new Error(USAGE);
  }
  const database = createDatabase(databaseUrl, 1);
  try {
    await prepareDatabase(database);
    console.log(`Imported ${await importLocalities(database, filePath)} places`);
  } finally {
    await database.destroy();
  }
}

runImport().catch((error: Error) => {
  console.error(error.message || error);
  process.exitCode = 1;
});
