import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {z} from 'zod';
import {buildTextFilter} from '../../search/textMatch';

/** Bounds a search key in a cursor. */
export const searchKeySchema = z.string().regex(/^[ -~]*$/);

/** Matches `query` among the items of `storeId`, which is an id or a column reference. */
export function buildItemTextFilter(
  storeId: string | RawBuilder<unknown>,
  query: string,
): RawBuilder<SqlBool> {
  const textFilter = buildTextFilter('storeItems.searchTerms', query);
  return sql`store_items.store_id = ${storeId} AND ${textFilter}`;
}
