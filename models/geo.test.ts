import {expect, test} from 'vitest';
import {calculateDistanceKm} from './geo';

test.each([
  [{lat: 18, lng: 73}, {lat: 18, lng: 73}, 0],
  [{lat: 18, lng: 73}, {lat: 19, lng: 73}, 111.195],
  [{lat: 0, lng: 0}, {lat: 0, lng: 180}, 20_015.114],
])('the distance from %o to %o is %d km', (origin, destination, expectedKm) => {
  expect(calculateDistanceKm(origin, destination)).toBe(expectedKm);
});
