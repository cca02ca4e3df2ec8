import type {Coordinates} from '@gallihaat/models/geo';
import {ROUNDING_MARGIN_KM} from './distance';
import type {Ring} from './ringSegments';

const DEFAULT_RADII_KM = [0.5, 1.5, 4];

/**
 * Splits the distances from `minKm` to `maxKm`, both inclusive, into growing rings. The rings of a
 * later page are thinner, so that they have the same areas as those of the first page.
 */
export function listSearchRings(
  origin: Coordinates,
  minKm: number,
  maxKm: number,
  firstPageRadiiKm: number[] = DEFAULT_RADII_KM,
): Ring[] {
  if (minKm > maxKm) {
    return [];
  }
  const boundariesKm = firstPageRadiiKm
    .map(radiusKm => Math.hypot(minKm, radiusKm))
    .filter(boundaryKm => boundaryKm < maxKm);
  return [...boundariesKm, maxKm].map((outerKm, index) => ({
    origin,
    innerKm: boundariesKm[index - 1] ?? minKm - ROUNDING_MARGIN_KM / 2,
    outerKm,
  }));
}
