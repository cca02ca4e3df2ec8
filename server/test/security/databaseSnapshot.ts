import {sql} from 'kysely';
import {listTables} from './tables';

/** Copies the users' data, and resolves to a function that restores it in a few milliseconds. */
export async function createDatabaseSnapshot(database) {
  const tables = await listTables(database, ['global_products']);
  const runStatements = statements => sql.raw(statements.join(';')).execute(database);
  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const combineWrites = buildWrite =>
    `WITH ${tables.map(table => `write_${table.name} AS (${buildWrite(table)})`).join()} SELECT`;
  const switchTriggers = action =>
    tables
      .filter(table => table.hasTrigger)
      .map(table => `ALTER TABLE ${table.name} ${action} TRIGGER USER`);

  await runStatements([
    'CREATE SCHEMA snapshot',
    ...tables.map(
      ({name, columnList}) => `CREATE TABLE snapshot.${name} AS SELECT ${columnList} FROM ${name}`,
    ),
  ]);

  return function restoreDatabase() {
    return runStatements([
      ...switchTriggers('DISABLE'),
      combineWrites(({name}) => `DELETE FROM ${name}`),
      combineWrites(
        ({name, columnList}) =>
          `INSERT INTO ${name} (${columnList}) OVERRIDING SYSTEM VALUE TABLE snapshot.${name}`,
      ),
      ...switchTriggers('ENABLE'),
    ]);
  };
}
