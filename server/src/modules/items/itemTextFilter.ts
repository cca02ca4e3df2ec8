import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {z} from 'zod';
import type {Operand} from '../../database/preparedQuery';
import {listWordPrefixes} from '../../search/textMatch';

/** Bounds a search key in a cursor. */
export const searchKeySchema = z.string().regex(/^[ -~]*$/);

// No search key contains this character, or a quote.
const PREFIX_PLACEHOLDER = '#';

/** The text of a tsquery for `query`, with a placeholder for the store or area before each word. */
export function buildWordTemplate(query: string): string {
  return listWordPrefixes(query)
    .map(prefixes => prefixes.map(prefix => `'${PREFIX_PLACEHOLDER}${prefix}':*`))
    .map(alternatives => `(${alternatives.join(' | ')})`)
    .join(' & ');
}

/** The index `store_items_by_word` serves this without reading another store's entries. */
export function buildItemWordFilter(
  storeId: Operand<string>,
  wordTemplate: Operand<string>,
): RawBuilder<SqlBool> {
  return sql`
    build_item_words(store_items.store_id, store_items.search_terms)
    @@ replace(${wordTemplate}, ${PREFIX_PLACEHOLDER}, ${storeId}::text)::tsquery
  `;
}

/** Matches what `buildTextFilter` matches, among the items of `storeId`. */
export function buildItemTextFilter(storeId: Operand<string>, query: string): RawBuilder<SqlBool> {
  return buildItemWordFilter(storeId, buildWordTemplate(query));
}

/** The same among the items of `area`, through the index `store_items_by_area_word`. */
export function buildAreaTextFilter(area: Operand<number>, query: string): RawBuilder<SqlBool> {
  return sql`
    build_area_words(store_items.area, store_items.search_terms)
    @@ replace(${buildWordTemplate(query)}, ${PREFIX_PLACEHOLDER}, ${area} || ':')::tsquery
  `;
}
