import {calculateDistanceKm, type Coordinates} from '@gallihaat/models/geo';
import type {Language} from '@gallihaat/models/language';
import type {Locality, LocalityQuery} from '@gallihaat/models/locality';
import type {Page} from '@gallihaat/models/pagination';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {z} from 'zod';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {buildPage, decodeCursor} from '../../http/pagination';
import {getLocalizedName} from '../../locales/localizedName';
import {buildSearchKey} from '../../search/searchKey';
import {buildExactTextFilter, buildTextFilter} from '../../search/textMatch';
import type {LocalityRow} from './localityRows';
import {getStateNames} from './states';

const MAX_NEAREST_DISTANCE_KM = 50;

// The index orders by degrees, which is close to the order by kilometres but not equal to it.
const NEAREST_CANDIDATE_COUNT = 10;

const cursorSchema = z.tuple([z.int().min(0).max(1), z.int32(), z.int32()]);

function buildLocality(row: LocalityRow, language: Language): Locality {
  return {
    name: getLocalizedName(row, language),
    city: getLocalizedName({name: row.city, nameHi: row.cityHi, nameMr: row.cityMr}, language),
    state: getLocalizedName(getStateNames(row.stateCode), language),
    lat: row.lat,
    lng: row.lng,
  };
}

/** Lists exact matches and then partial ones, each with the largest places first. */
export async function searchLocalities(
  database: Database,
  language: Language,
  {query = '', cursor, limit}: LocalityQuery,
): Promise<Page<Locality>> {
  // A single word must match the name, or "andh" would list Andhra Pradesh ahead of Andheri.
  const column = buildSearchKey(query).includes(' ') ? 'addressTerms' : 'searchTerms';
  const isExactMatch = buildExactTextFilter('searchTerms', query);
  const isPartialMatch = sql<SqlBool>`${buildTextFilter(column, query)} AND NOT ${isExactMatch}`;
  const cursorKey = decodeCursor(cursor, cursorSchema);

  // Each tier has its own LIMIT, so a common prefix reads one page of the population index
  // instead of ranking every village that matches.
  function selectTier(priority: number, filter: RawBuilder<SqlBool>): RawBuilder<unknown> {
    const isAfterCursor = cursorKey
      ? sql`(${sql.lit(priority)}, population, id) < (${sql.join(cursorKey)})`
      : sql`true`;
    return sql`(
      SELECT ${sql.lit(priority)} AS priority, * FROM localities
      WHERE ${filter} AND ${isAfterCursor}
      ORDER BY population DESC, id DESC LIMIT ${limit + 1}
    )`;
  }

  const {rows} = await sql<LocalityRow & {priority: number}>`
    ${selectTier(1, isExactMatch)} UNION ALL ${selectTier(0, isPartialMatch)}
    ORDER BY priority DESC, population DESC, id DESC LIMIT ${limit + 1}
  `.execute(database);
  return buildPage(
    rows,
    limit,
    row => [row.priority, row.population, row.id],
    row => buildLocality(row, language),
  );
}

export async function getNearestLocality(
  database: Database,
  language: Language,
  origin: Coordinates,
): Promise<Locality> {
  const candidates = await database
    .selectFrom('localities')
    .selectAll()
    .orderBy(sql`point(lng, lat) <-> point(${origin.lng}, ${origin.lat})`)
    .limit(NEAREST_CANDIDATE_COUNT)
    .execute();
  const [nearest] = candidates.toSorted(
    (first, second) => calculateDistanceKm(origin, first) - calculateDistanceKm(origin, second),
  );
  if (!nearest || calculateDistanceKm(origin, nearest) > MAX_NEAREST_DISTANCE_KM) {
    throw new ApiError(
      'NOT_FOUND',
      `No locality is within ${MAX_NEAREST_DISTANCE_KM} km of origin`,
    );
  }
  return buildLocality(nearest, language);
}
