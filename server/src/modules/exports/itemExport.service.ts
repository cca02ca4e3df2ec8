import {sql, type SqlBool} from 'kysely';
import type {Readable} from 'node:stream';
import type {Database, Row} from '../../database/database';
import {convertToRupees} from './cellFormats';
import {createCsvStream, EXPORT_BATCH_SIZE} from './csvStream';

type ItemRow = Row<'storeItems'>;

function readItemBatch(
  database: Database,
  storeId: string,
  lastItem?: ItemRow,
): Promise<ItemRow[]> {
  let query = database
    .selectFrom('storeItems')
    .selectAll()
    .where('storeId', '=', storeId)
    .orderBy('category')
    .orderBy('searchKey')
    .orderBy('id')
    .limit(EXPORT_BATCH_SIZE);
  if (lastItem) {
    const lastKey = [lastItem.category, lastItem.searchKey, lastItem.id];
    query = query.where(sql<SqlBool>`(category, search_key, id) > (${sql.join(lastKey)})`);
  }
  return query.execute();
}

/** Nothing is translated, so that the price-list import matches each row to the same item. */
export function exportItems(database: Database, storeId: string): Promise<Readable> {
  return createCsvStream<ItemRow>({
    readBatch: lastItem => readItemBatch(database, storeId, lastItem),
    columns: {
      name: item => item.name,
      price: item => convertToRupees(item.priceMinor),
      unit: item => item.unit,
    },
  });
}
