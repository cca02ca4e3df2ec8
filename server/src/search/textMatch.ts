import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {z} from 'zod';
import type {Operand} from '../database/preparedQuery';
import {buildKeyVariants, buildSearchKey, TERM_SEPARATOR} from './searchKey';
import type {Replacement} from './transliteration';

/** Bounds the value of `buildTextRank` in a cursor. */
export const textRankSchema = z.int().min(0).max(3);

// Endings whose key changes with the next letter: "to" must find "toor", whose key is "tur".
const ENDING_COMPLETIONS: Replacement[] = [
  [/(?<!o)o$/i, 'oo'],
  [/(?<!e)e$/i, 'ee'],
  [/p$/i, 'ph'],
  [/\Bc$/i, 'ck'],
  [/chc$/i, 'ch'],
  [/aa$/i, 'a'],
  [/x$/i, 'ks'],
  [/\u0902$/, 'म'],
];

/** For each word of `query`, the key prefixes that satisfy it. */
export function listWordPrefixes(query: string): string[][] {
  const completions = ENDING_COMPLETIONS.filter(([ending]) => ending.test(query)).map(
    ([ending, completion]) => query.replace(ending, completion),
  );
  const keys = [...buildKeyVariants(query), ...completions.map(buildSearchKey)];
  const wordLists = keys.map(key => key.split(' '));
  return buildSearchKey(query)
    .split(' ')
    .map((word, index) => [...new Set(wordLists.map(words => words[index] ?? word))]);
}

/**
 * True when each word of `query` starts a word of `column`, in any order. A blank `query` matches
 * every row. `column` names a search key or search terms column; `gin_trgm_ops` can index it.
 */
export function buildTextFilter(column: string, query: string): RawBuilder<SqlBool> {
  const conditions = listWordPrefixes(query).map(prefixes => {
    const patterns = prefixes.flatMap(prefix => [`${prefix}%`, `% ${prefix}%`]);
    const matches = patterns.map(pattern => sql`${sql.ref(column)} LIKE ${pattern}`);
    return sql`(${sql.join(matches, sql` OR `)})`;
  });
  return sql`(${sql.join(conditions, sql` AND `)})`;
}

function buildExactKeyFilter(column: string, keys: Operand<string[]>): RawBuilder<SqlBool> {
  return sql`(string_to_array(${sql.ref(column)}, ${sql.lit(TERM_SEPARATOR)}) && ${keys})`;
}

/** True when `query` is a whole name or alias in `column`. */
export function buildExactTextFilter(column: string, query: string): RawBuilder<SqlBool> {
  return buildExactKeyFilter(column, buildKeyVariants(query));
}

/** `buildTextRank` for the query whose `buildKeyVariants` are `keys`. */
export function buildKeyRank(column: string, keys: Operand<string[]>): RawBuilder<number> {
  const separator = sql.lit(TERM_SEPARATOR);
  const paddedTerms = sql`(${separator} || ${sql.ref(column)} || ' ')`;
  const keyRows = sql`unnest(${keys}::text[]) AS key`;
  const wordPatterns = sql`ARRAY(SELECT '% ' || key || ' %' FROM ${keyRows})`;
  const prefixPatterns = sql`ARRAY(SELECT '%' || ${separator} || key || '%' FROM ${keyRows})`;
  return sql`(CASE
    WHEN ${buildExactKeyFilter(column, keys)} THEN 0
    WHEN ${paddedTerms} LIKE ANY (${wordPatterns}) THEN 1
    WHEN ${paddedTerms} LIKE ANY (${prefixPatterns}) THEN 2
    ELSE 3
  END)`;
}

/**
 * Ranks a row that passed `buildTextFilter`; sort ascending. 0: `query` is a name or alias.
 * 1: it is whole words of one. 2: it is the start of one. 3: any other match.
 */
export function buildTextRank(column: string, query: string): RawBuilder<number> {
  return buildKeyRank(column, buildKeyVariants(query));
}
