import {Cli} from 'kysely-codegen';
import {createDatabase} from '../server/src/database/database';
import {migrateDatabase} from '../server/src/database/migrate';
import {createTemporaryDatabase, dropDatabase} from './databaseAdmin';

const databaseUrl = await createTemporaryDatabase();
const database = createDatabase(databaseUrl, 1);
try {
  await migrateDatabase(database);
  await new Cli().generate({
    url: databaseUrl,
    dialect: 'postgres',
    camelCase: true,
    outFile: 'server/src/database/tables.generated.ts',
    // These match the type parsers in server/src/database/database.ts.
    typeMapping: {int8: 'number', numeric: 'number', timestamptz: 'string', date: 'string'},
    customImports: {OpeningHours: '@gallihaat/models/openingHours'},
    overrides: {columns: {'stores.hours': 'ColumnType<OpeningHours, string, string>'}},
  });
} finally {
  await database.destroy();
  await dropDatabase(databaseUrl);
}
