import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {z} from 'zod';
import type {Operand} from '../../database/preparedQuery';
import {listWordPrefixes} from '../../search/textMatch';

/** Bounds a search key in a cursor. */
export const searchKeySchema = z.string().regex(/^[ -~]*$/);

// No search key contains this character, or a quote.
const PREFIX_PLACEHOLDER = '#';

/**
 * The text of a tsquery for a result of `listWordPrefixes`, with a placeholder for the store or area
 * before each word.
 */
export function buildWordTemplate(wordPrefixes: string[][]): string {
  return wordPrefixes
    .map(prefixes => prefixes.map(prefix => `'${PREFIX_PLACEHOLDER}${prefix}':*`))
    .map(alternatives => `(${alternatives.join(' | ')})`)
    .join(' & ');
}

export function buildWordQuery(
  wordTemplate: Operand<string>,
  prefix: Operand<string>,
): RawBuilder<unknown> {
  return sql`replace(${wordTemplate}, ${PREFIX_PLACEHOLDER}, ${prefix}::text)::tsquery`;
}

/** The index `store_items_by_word` serves this without reading another store's entries. */
export function buildItemWordFilter(
  storeId: Operand<string>,
  wordTemplate: Operand<string>,
): RawBuilder<SqlBool> {
  return sql`
    build_item_words(store_items.store_id, store_items.search_terms)
    @@ ${buildWordQuery(wordTemplate, storeId)}
  `;
}

/** Matches what `buildTextFilter` matches, among the items of `storeId`. */
export function buildItemTextFilter(storeId: Operand<string>, query: string): RawBuilder<SqlBool> {
  return buildItemWordFilter(storeId, buildWordTemplate(listWordPrefixes(query)));
}
