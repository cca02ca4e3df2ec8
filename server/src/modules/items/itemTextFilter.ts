import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {z} from 'zod';
import {listWordPrefixes} from '../../search/textMatch';

/** Bounds a search key in a cursor. */
export const searchKeySchema = z.string().regex(/^[ -~]*$/);

// No search key contains this character, or a quote.
const STORE_ID_PLACEHOLDER = '#';

/**
 * Matches what `buildTextFilter` matches among the items of `storeId`, which is an id or a column
 * reference. The index `store_items_by_word` serves it without reading another store's entries.
 */
export function buildItemTextFilter(
  storeId: string | RawBuilder<unknown>,
  query: string,
): RawBuilder<SqlBool> {
  const template = listWordPrefixes(query)
    .map(prefixes => prefixes.map(prefix => `'${STORE_ID_PLACEHOLDER}${prefix}':*`))
    .map(alternatives => `(${alternatives.join(' | ')})`)
    .join(' & ');
  return sql`
    build_item_words(store_items.store_id, store_items.search_terms)
    @@ replace(${template}, ${STORE_ID_PLACEHOLDER}, ${storeId}::text)::tsquery
  `;
}
