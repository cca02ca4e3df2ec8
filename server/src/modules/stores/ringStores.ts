import {sql, type Expression, type RawBuilder, type SqlBool} from 'kysely';
import {buildDistanceKm} from '../../geo/distance';
import {BANDS_PER_DEGREE, listRingSegments, type Ring} from '../../geo/ringSegments';
import {buildNotBlockedFilter} from '../blocks/blocks.service';

/**
 * A FROM item with the visible `stores` of `ring`, and some just outside it. It reads only the index
 * `stores_by_latitude_band`, as long as the query needs no column that the index lacks.
 */
export function buildSegmentStores(ring: Ring): RawBuilder<unknown> {
  const segments = listRingSegments(ring);
  return sql`
    unnest(
      ${segments.map(segment => segment.band)}::float8[],
      ${segments.map(segment => segment.minLng)}::float8[],
      ${segments.map(segment => segment.maxLng)}::float8[]
    ) AS segments (band, min_lng, max_lng)
    JOIN stores ON floor(stores.lat * ${sql.lit(BANDS_PER_DEGREE)}) = segments.band
      AND stores.lng BETWEEN segments.min_lng AND segments.max_lng
      AND stores.hidden_at IS NULL`;
}

/** The stores of `ring` that pass `storeFilter`, without those of users whom `viewerId` blocked. */
export function buildRingStores(
  ring: Ring,
  viewerId: string,
  storeFilter: Expression<SqlBool>,
): RawBuilder<{id: string; distanceKm: number}> {
  // OFFSET 0 keeps the subquery, so the distance is computed once and only after storeFilter.
  return sql`(
    SELECT id, distance_km FROM (
      SELECT id, owner_id, ${buildDistanceKm('stores', ring.origin)} AS distance_km
      FROM ${buildSegmentStores(ring)}
      WHERE ${storeFilter}
      OFFSET 0
    ) AS stores
    WHERE distance_km > ${ring.innerKm} AND distance_km <= ${ring.outerKm}
      AND ${buildNotBlockedFilter('ownerId', viewerId)}
  )`;
}
