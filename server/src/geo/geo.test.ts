import {calculateDistanceKm} from '@gallihaat/models/geo';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {BANDS_PER_DEGREE, listRingSegments} from './ringSegments';
import {listSearchRings} from './searchRings';

const PUNE = {lat: 18.5074, lng: 73.8077};

function generateDegrees(limit) {
  return fc.integer({min: -limit * 1e6, max: limit * 1e6}).map(microdegrees => microdegrees / 1e6);
}

function countCoveringSegments(ring, {lat, lng}) {
  return listRingSegments(ring).filter(
    ({band, minLng, maxLng}) =>
      band === Math.floor(lat * BANDS_PER_DEGREE) && lng >= minLng && lng <= maxLng,
  ).length;
}

test('a point of a ring one metre wide is in exactly one segment', () => {
  const property = fc.property(
    fc.record({lat: generateDegrees(80), lng: generateDegrees(170)}),
    fc.record({lat: generateDegrees(0.125), lng: generateDegrees(0.125)}),
    (origin, offset) => {
      const point = {lat: origin.lat + offset.lat, lng: origin.lng + offset.lng};
      const distanceKm = calculateDistanceKm(origin, point);
      const [ring] = listSearchRings(origin, distanceKm, distanceKm);

      expect(countCoveringSegments(ring, point)).toBe(1);
    },
  );

  fc.assert(property, {seed: 1, numRuns: 3000});
});

test("segments skip a ring's interior", () => {
  const ring = {origin: PUNE, innerKm: 9, outerKm: 9.1};

  expect(countCoveringSegments(ring, {lat: PUNE.lat, lng: PUNE.lng + 0.08})).toBe(0);
});

test('each search ring starts where the previous one ends', () => {
  const rings = listSearchRings(PUNE, 0, 3);

  expect(rings.map(ring => [ring.innerKm, ring.outerKm])).toEqual([
    [-0.0005, 0.5],
    [0.5, 1.5],
    [1.5, 3],
  ]);
});

test('there is no search ring when minKm exceeds maxKm', () => {
  expect(listSearchRings(PUNE, 5, 3)).toEqual([]);
});
