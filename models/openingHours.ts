import {addMinutes} from 'date-fns/addMinutes';
import {startOfMinute} from 'date-fns/startOfMinute';
import {z} from 'zod';
import {getTimeOfWeek, MINUTES_PER_DAY} from './calendar';
import type {Timestamp} from './primitives';
import {withMessage} from './validation';

/** In display order, from Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const MAX_PERIODS_PER_DAY = 4;
const MINUTES_PER_WEEK = WEEKDAYS.length * MINUTES_PER_DAY;

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, withMessage('invalidTime'));

/** Sunday is 0. A `closesAt` at or before `opensAt` is on the next day. */
const openingPeriodSchema = z.object({
  weekday: z.int().min(0).max(6),
  opensAt: timeOfDaySchema,
  closesAt: timeOfDaySchema,
});
type OpeningPeriod = z.infer<typeof openingPeriodSchema>;
export type TimeRange = Omit<OpeningPeriod, 'weekday'>;

export const openingHoursSchema = z
  .array(openingPeriodSchema)
  .max(WEEKDAYS.length * MAX_PERIODS_PER_DAY);
export type OpeningHours = z.infer<typeof openingHoursSchema>;

/** Converts `HH:mm` to minutes since midnight. */
export function getMinuteOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

function getDurationMinutes({opensAt, closesAt}: TimeRange): number {
  const difference = getMinuteOfDay(closesAt) - getMinuteOfDay(opensAt);
  return difference > 0 ? difference : difference + MINUTES_PER_DAY;
}

/** The minutes from the latest start of `period` to `timestamp`, which is less than a week. */
function getMinutesSinceOpening(period: OpeningPeriod, timestamp: Timestamp): number {
  const {weekday, minuteOfDay} = getTimeOfWeek(timestamp);
  const difference =
    (weekday - period.weekday) * MINUTES_PER_DAY + minuteOfDay - getMinuteOfDay(period.opensAt);
  return (difference + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
}

/** A period includes its `opensAt` and excludes its `closesAt`. */
export function isWithinHours(hours: OpeningHours, timestamp: Timestamp): boolean {
  return hours.some(
    period => getMinutesSinceOpening(period, timestamp) < getDurationMinutes(period),
  );
}

/** The start of the next period. Null when `timestamp` is within `hours`, or `hours` is empty. */
export function getNextOpeningTime(hours: OpeningHours, timestamp: Timestamp): Timestamp | null {
  if (hours.length === 0 || isWithinHours(hours, timestamp)) {
    return null;
  }
  const minutesUntilOpening = Math.min(
    ...hours.map(period => MINUTES_PER_WEEK - getMinutesSinceOpening(period, timestamp)),
  );
  return addMinutes(startOfMinute(timestamp), minutesUntilOpening).toISOString();
}

/** The periods that start on `weekday`, earliest first. */
export function listTimeRanges(hours: OpeningHours, weekday: Weekday): TimeRange[] {
  return hours
    .filter(period => period.weekday === weekday)
    .map(({opensAt, closesAt}) => ({opensAt, closesAt}))
    .sort((first, second) => getMinuteOfDay(first.opensAt) - getMinuteOfDay(second.opensAt));
}

/** True when one of a day's `ranges` starts inside another. */
export function hasOverlappingRanges(ranges: readonly TimeRange[]): boolean {
  return ranges.some((range, index) =>
    ranges.some((other, otherIndex) => {
      const startOffset = getMinuteOfDay(other.opensAt) - getMinuteOfDay(range.opensAt);
      return index !== otherIndex && startOffset >= 0 && startOffset < getDurationMinutes(range);
    }),
  );
}

/** Gives each of `weekdays` exactly `ranges`, and keeps the other days of `hours`. */
export function replaceTimeRanges(
  hours: OpeningHours,
  weekdays: readonly number[],
  ranges: readonly TimeRange[],
): OpeningHours {
  return WEEKDAYS.flatMap(weekday => {
    const dayRanges = weekdays.includes(weekday) ? ranges : listTimeRanges(hours, weekday);
    return dayRanges.map(range => ({weekday, ...range}));
  });
}
