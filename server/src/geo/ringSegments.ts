import {
  convertToRadians,
  EARTH_RADIUS_KM,
  KM_PER_DEGREE,
  type Coordinates,
} from '@gallihaat/models/geo';
import {ROUNDING_MARGIN_KM} from './distance';

/** A latitude band is 222 m high. The index `stores_by_latitude_band` uses the same number. */
export const BANDS_PER_DEGREE = 500;

/** The points whose distance from `origin` is over `innerKm` and at most `outerKm`. */
export interface Ring {
  origin: Coordinates;
  innerKm: number;
  outerKm: number;
}

/** A longitude range of one latitude band, which is one range scan of the index. */
export interface BandSegment {
  band: number;
  minLng: number;
  maxLng: number;
}

function calculateHaversine(radians: number): number {
  return Math.sin(radians / 2) ** 2;
}

/** Solves the haversine formula for the longitude difference, in degrees; 0 outside the circle. */
function calculateLngDelta(distanceKm: number, latDelta: number, cosineProduct: number): number {
  const haversine =
    (calculateHaversine(distanceKm / EARTH_RADIUS_KM) -
      calculateHaversine(convertToRadians(latDelta))) /
    cosineProduct;
  return (2 * Math.asin(Math.sqrt(Math.min(1, Math.max(0, haversine))))) / convertToRadians(1);
}

/** The smallest and the largest difference between `lat` and a latitude of `band`. */
function getLatDeltaRange(band: number, lat: number): {min: number; max: number} {
  const southDelta = band / BANDS_PER_DEGREE - lat;
  const northDelta = (band + 1) / BANDS_PER_DEGREE - lat;
  return {min: Math.max(0, southDelta, -northDelta), max: Math.max(-southDelta, northDelta)};
}

function listBandSegments({origin, innerKm, outerKm}: Ring, band: number): BandSegment[] {
  const fromOrigin = getLatDeltaRange(band, origin.lat);
  const fromEquator = getLatDeltaRange(band, 0);
  const getCosineProduct = (lat: number): number =>
    Math.cos(convertToRadians(origin.lat)) * Math.cos(convertToRadians(Math.min(90, lat)));

  // The outer circle is taken at its widest in the band, and the inner one at its narrowest.
  const outerDelta = calculateLngDelta(outerKm, fromOrigin.min, getCosineProduct(fromEquator.max));
  const innerDelta = calculateLngDelta(innerKm, fromOrigin.max, getCosineProduct(fromEquator.min));
  if (innerDelta === 0) {
    return [{band, minLng: origin.lng - outerDelta, maxLng: origin.lng + outerDelta}];
  }
  return [
    {band, minLng: origin.lng - outerDelta, maxLng: origin.lng - innerDelta},
    {band, minLng: origin.lng + innerDelta, maxLng: origin.lng + outerDelta},
  ];
}

/** Disjoint segments that cover `ring` and skip its interior. */
export function listRingSegments({origin, innerKm, outerKm}: Ring): BandSegment[] {
  const paddedRing = {
    origin,
    innerKm: Math.max(0, innerKm - ROUNDING_MARGIN_KM),
    outerKm: outerKm + ROUNDING_MARGIN_KM,
  };
  const latDelta = paddedRing.outerKm / KM_PER_DEGREE;
  const firstBand = Math.floor((origin.lat - latDelta) * BANDS_PER_DEGREE);
  const lastBand = Math.floor((origin.lat + latDelta) * BANDS_PER_DEGREE);
  const bands = Array.from({length: lastBand - firstBand + 1}, (_, index) => firstBand + index);
  return bands.flatMap(band => listBandSegments(paddedRing, band));
}
