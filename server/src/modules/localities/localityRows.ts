import type {Coordinates} from '@gallihaat/models/geo';
import {sql} from 'kysely';
import type {Database, Row} from '../../database/database';
import type {LocalizedNames} from '../../locales/localizedName';
import {listNamesAndAliases} from '../../search/dataFile';
import {
  buildKeyVariants,
  buildSearchKey,
  buildSearchTerms,
  TERM_SEPARATOR,
} from '../../search/searchKey';
import {hasDevanagari} from '../../search/transliteration';
import {getStateNames} from './states';

export type LocalityRow = Row<'localities'>;

export interface LocalityDraft extends LocalizedNames, Coordinates {
  id: number;
  aliases: string[];
  /** Absent for a town. */
  city?: LocalizedNames & {aliases?: string[]};
  stateCode: string;
  population: number;
}

const PLACE_SUFFIX = /(?<=[a-z]) ?(nagar|peth|ganj|bagh|puram|bazar)$/i;

// About 5 km.
const DUPLICATE_RADIUS_DEGREES = 0.05;

/** GeoNames does not give an alias's language, so only one that spells `name` is displayed. */
export function inferTranslations(name: string, aliases: string[]): LocalizedNames {
  const devanagariName =
    aliases.find(
      alias => hasDevanagari(alias) && buildKeyVariants(alias).includes(buildSearchKey(name)),
    ) ?? null;
  return {name, nameHi: devanagariName, nameMr: devanagariName};
}

/** People write Indiranagar and Indira Nagar for the same place. */
function listSuffixSpellings(name: string): string[] {
  return [name.replace(PLACE_SUFFIX, '$1'), name.replace(PLACE_SUFFIX, ' $1')];
}

/** Inserts or updates `drafts` by id. It never changes a bundled row. */
export async function saveLocalities(
  transaction: Database,
  drafts: LocalityDraft[],
  {isBundled}: {isBundled: boolean},
): Promise<void> {
  // Thousands of drafts share a region, and building its terms costs more than the rest of a row.
  const termsByRegion = new Map<string, string>();

  const rows = drafts.map(draft => {
    const regionNames = [
      ...(draft.city ? listNamesAndAliases(draft.city) : []),
      ...listNamesAndAliases(getStateNames(draft.stateCode)),
    ];
    const regionTerms = termsByRegion.get(regionNames.join()) ?? buildSearchTerms(regionNames);
    termsByRegion.set(regionNames.join(), regionTerms);
    const searchTerms = buildSearchTerms([
      ...listNamesAndAliases(draft),
      ...listSuffixSpellings(draft.name),
    ]);
    const city = draft.city ?? draft;
    return {
      id: draft.id,
      is_bundled: isBundled,
      name: draft.name,
      name_hi: draft.nameHi,
      name_mr: draft.nameMr,
      city: city.name,
      city_hi: city.nameHi,
      city_mr: city.nameMr,
      state_code: draft.stateCode,
      search_terms: searchTerms,
      address_terms: [searchTerms, regionTerms].join(TERM_SEPARATOR),
      population: draft.population,
      lat: draft.lat,
      lng: draft.lng,
    };
  });

  await sql`
    INSERT INTO localities
    SELECT DISTINCT ON (id) * FROM json_populate_recordset(NULL::localities, ${JSON.stringify(rows)})
    ON CONFLICT (id) DO UPDATE SET
      name = excluded.name, name_hi = excluded.name_hi, name_mr = excluded.name_mr,
      city = excluded.city, city_hi = excluded.city_hi, city_mr = excluded.city_mr,
      state_code = excluded.state_code, population = excluded.population,
      search_terms = excluded.search_terms, address_terms = excluded.address_terms,
      lat = excluded.lat, lng = excluded.lng
    WHERE NOT localities.is_bundled AND localities IS DISTINCT FROM excluded
  `.execute(transaction);
}

/** Deletes the rows that repeat, by name and position, a bundled row without a GeoNames id. */
export async function deleteDuplicateLocalities(transaction: Database): Promise<void> {
  await sql`
    DELETE FROM localities AS duplicate
    USING localities AS original
    WHERE original.id < 0 AND duplicate.id > original.id
      AND point(duplicate.lng, duplicate.lat)
        <@ circle(point(original.lng, original.lat), ${DUPLICATE_RADIUS_DEGREES})
      AND split_part(duplicate.search_terms, ${TERM_SEPARATOR}, 1)
        = ANY (string_to_array(original.search_terms, ${TERM_SEPARATOR}))
  `.execute(transaction);
}
