import {expect, test} from 'vitest';
import {
  addCalendarDays,
  formatTimestamp,
  getCalendarDate,
  getEndOfDay,
  getStartOfDay,
  getTimeOfWeek,
} from './calendar';

test.each([
  ['2027-01-07T18:29:59.999Z', '2027-01-07'],
  ['2027-01-07T18:30:00.000Z', '2027-01-08'],
])('%s is on %s in Asia/Kolkata', (timestamp, expectedDate) => {
  expect(getCalendarDate(timestamp)).toBe(expectedDate);
});

test('getStartOfDay returns midnight in Asia/Kolkata', () => {
  expect(getStartOfDay('2027-01-08')).toBe('2027-01-07T18:30:00.000Z');
});

test('getEndOfDay returns the last millisecond in Asia/Kolkata', () => {
  expect(getEndOfDay('2027-01-08')).toBe('2027-01-08T18:29:59.999Z');
});

test('getTimeOfWeek uses the weekday in Asia/Kolkata', () => {
  expect(getTimeOfWeek('2027-01-09T18:35:00.000Z')).toEqual({weekday: 0, minuteOfDay: 5});
});

test('addCalendarDays crosses a year boundary', () => {
  expect(addCalendarDays('2027-01-07', -29)).toBe('2026-12-09');
});

test('formatTimestamp uses Marathi month names with Latin digits', () => {
  expect(formatTimestamp('2027-03-07T20:00:00.000Z', 'dayMonth', 'mr')).toBe('8 मार्च');
});
