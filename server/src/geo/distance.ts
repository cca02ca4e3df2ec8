import {
  convertToRadians,
  EARTH_RADIUS_KM,
  KM_PER_DEGREE,
  type Coordinates,
} from '@gallihaat/models/geo';
import {sql, type RawBuilder, type SqlBool} from 'kysely';

// Covers a point that is outside a radius until its distance is rounded to the metre.
export const ROUNDING_MARGIN_KM = 0.001;

function buildHaversine(column: string, originDegrees: number): RawBuilder<number> {
  // Adding 360 to both sides flushes a difference such as 1e-200 to 0. PostgreSQL would raise an
  // underflow error when squaring it.
  return sql`sin(radians(${sql.ref(column)} + 360 - ${originDegrees + 360}) / 2) ^ 2`;
}

/** The SQL form of `calculateDistanceKm`, from `origin` to the `lat` and `lng` of `table`. */
export function buildDistanceKm(table: string, origin: Coordinates): RawBuilder<number> {
  const haversine = sql`
    ${buildHaversine(`${table}.lat`, origin.lat)} +
    ${Math.cos(convertToRadians(origin.lat))} * cos(radians(${sql.ref(`${table}.lat`)})) *
    ${buildHaversine(`${table}.lng`, origin.lng)}`;
  const distanceKm = sql`${sql.lit(2 * EARTH_RADIUS_KM)} * asin(least(1, sqrt(${haversine})))`;
  return sql`(round(${distanceKm} * 1000) / 1000)`;
}

/**
 * True inside a box that contains the circle of `radiusKm`; an index on `(lat, lng)` serves it.
 * The box does not wrap at the 180th meridian, which is far from India.
 */
function buildBoundingBoxFilter(
  table: string,
  origin: Coordinates,
  radiusKm: number,
): RawBuilder<SqlBool> {
  const latDelta = (radiusKm + ROUNDING_MARGIN_KM) / KM_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(origin.lat) + latDelta);
  const lngDelta = latDelta / Math.cos(convertToRadians(polewardLat));
  return sql`(
    ${sql.ref(`${table}.lat`)} BETWEEN ${origin.lat - latDelta} AND ${origin.lat + latDelta} AND
    ${sql.ref(`${table}.lng`)} BETWEEN ${origin.lng - lngDelta} AND ${origin.lng + lngDelta}
  )`;
}

/** True when the row of `table` is at most `radiusKm` from `origin`. */
export function buildRadiusFilter(
  table: string,
  origin: Coordinates,
  radiusKm: number,
): RawBuilder<SqlBool> {
  const boxFilter = buildBoundingBoxFilter(table, origin, radiusKm);
  return sql`(${boxFilter} AND ${buildDistanceKm(table, origin)} <= ${radiusKm})`;
}
