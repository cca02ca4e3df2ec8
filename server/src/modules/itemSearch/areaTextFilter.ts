import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {listWordPrefixes} from '../../search/textMatch';
import {buildWordQuery, buildWordTemplate} from '../items/itemTextFilter';

const NAME_PATTERN = /^[a-z]{3}/;
const NAME_OR_NUMBER_PATTERN = /^([a-z]{3}|\d)/;

function buildWordFilter(area: RawBuilder<number>, words: string[][]): RawBuilder<SqlBool> {
  const wordQuery = buildWordQuery(buildWordTemplate(words), sql`(${area} || ':')`);
  return sql`build_area_words(store_items.area, store_items.search_terms) @@ ${wordQuery}`;
}

/**
 * Matches what `buildTextFilter` matches among the items of `area`, through the index
 * `store_items_by_area_word`.
 *
 * A lookup reads every entry of each word, and most items have a unit or a number such as "g" or
 * "500". So the area is first tested for a match without those words.
 */
export function buildAreaTextFilter(area: RawBuilder<number>, query: string): RawBuilder<SqlBool> {
  const words = listWordPrefixes(query);
  const preconditions = [NAME_PATTERN, NAME_OR_NUMBER_PATTERN]
    .map(pattern => words.filter(prefixes => prefixes.every(prefix => pattern.test(prefix))))
    .filter(rareWords => rareWords.length > 0 && rareWords.length < words.length)
    .map(
      rareWords => sql`EXISTS (SELECT FROM store_items WHERE ${buildWordFilter(area, rareWords)})`,
    );
  return sql`${sql.join([...preconditions, buildWordFilter(area, words)], sql` AND `)}`;
}
