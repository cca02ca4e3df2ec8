import {expect, test} from 'vitest';
import {
  getNextOpeningTime,
  hasOverlappingRanges,
  isWithinHours,
  replaceTimeRanges,
} from './openingHours';

const SPLIT_WEDNESDAY = [
  {weekday: 3, opensAt: '09:00', closesAt: '13:00'},
  {weekday: 3, opensAt: '16:00', closesAt: '21:00'},
];

// 10 March 2027 is a Wednesday.
function buildTimestamp(dayAndTime) {
  return new Date(`2027-03-${dayAndTime}+05:30`).toISOString();
}

test.each([
  ['10T08:59:59', false],
  ['10T09:00:00', true],
  ['10T12:59:59', true],
  ['10T13:00:00', false],
  ['10T16:00:00', true],
  ['11T10:00:00', false],
])('split hours at %s are open: %s', (time, expected) => {
  expect(isWithinHours(SPLIT_WEDNESDAY, buildTimestamp(time))).toBe(expected);
});

test.each([
  ['13T01:00:00', false],
  ['13T23:00:00', true],
  ['14T01:59:00', true],
  ['14T02:00:00', false],
])('a period from Saturday evening into Sunday at %s is open: %s', (time, expected) => {
  const hours = [{weekday: 6, opensAt: '18:00', closesAt: '02:00'}];

  expect(isWithinHours(hours, buildTimestamp(time))).toBe(expected);
});

test.each([
  ['11T05:59:00', true],
  ['11T06:00:00', false],
])('equal opensAt and closesAt last 24 hours, so %s is open: %s', (time, expected) => {
  const hours = [{weekday: 3, opensAt: '06:00', closesAt: '06:00'}];

  expect(isWithinHours(hours, buildTimestamp(time))).toBe(expected);
});

test.each([
  ['10T08:59:30', '10T09:00:00'],
  ['10T13:00:00', '10T16:00:00'],
  ['10T21:00:00', '17T09:00:00'],
])('the next opening after %s is %s', (time, expectedTime) => {
  expect(getNextOpeningTime(SPLIT_WEDNESDAY, buildTimestamp(time))).toBe(
    buildTimestamp(expectedTime),
  );
});

test('there is no next opening within the hours', () => {
  expect(getNextOpeningTime(SPLIT_WEDNESDAY, buildTimestamp('10T10:00:00'))).toBeNull();
});

test('there is no next opening without hours', () => {
  expect(getNextOpeningTime([], buildTimestamp('10T10:00:00'))).toBeNull();
});

test('replaceTimeRanges keeps the other days', () => {
  const hours = replaceTimeRanges(SPLIT_WEDNESDAY, [0], [{opensAt: '10:00', closesAt: '14:00'}]);

  expect(hours).toEqual([...SPLIT_WEDNESDAY, {weekday: 0, opensAt: '10:00', closesAt: '14:00'}]);
});

test.each([
  ['09:00-13:00 13:00-21:00', false],
  ['09:00-21:00 16:00-21:00', true],
  ['18:00-02:00 23:00-23:30', true],
  ['18:00-02:00 01:00-05:00', false],
])('the ranges %s overlap: %s', (text, expected) => {
  const ranges = text
    .split(' ')
    .map(range => ({opensAt: range.slice(0, 5), closesAt: range.slice(6)}));

  expect(hasOverlappingRanges(ranges)).toBe(expected);
});
