import {importLocalities} from '../modules/localities/localityImport.service';
import {prepareDatabase} from '../prepareDatabase';
import {runCommand} from './runCommand';

const USAGE = 'Usage: DATABASE_URL=postgres://... npm run localities:import -- IN.txt';

await runCommand(async ({database, commandArguments}) => {
  const [filePath, ...extraArguments] = commandArguments;
  if (!filePath || extraArguments.length > 0) {
    throw new Error(USAGE);
  }
  await prepareDatabase(database);
  console.log(`Imported ${await importLocalities(database, filePath)} places`);
});
