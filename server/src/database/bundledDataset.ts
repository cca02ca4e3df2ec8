import {sql} from 'kysely';
import {createHash} from 'node:crypto';
import type {Database} from './database';

/** Runs `loadRows` in a transaction, unless the dataset `name` was last loaded from `content`. */
export async function loadBundledDataset(
  database: Database,
  name: string,
  content: string,
  loadRows: (transaction: Database) => Promise<void>,
): Promise<void> {
  const checksum = createHash('sha256').update(content).digest('hex');
  await database.transaction().execute(async transaction => {
    // The upsert locks the row, so a second process waits and then finds the checksum current.
    const changedRow = await transaction
      .insertInto('bundledDatasets')
      .values({name, checksum})
      .onConflict(conflict =>
        conflict
          .column('name')
          .doUpdateSet({checksum})
          .where(sql.ref('bundledDatasets.checksum'), '<>', checksum),
      )
      .returning('name')
      .executeTakeFirst();
    if (changedRow) {
      await loadRows(transaction);
    }
  });
}
