import {addMinutes} from 'date-fns/addMinutes';
import {z} from 'zod';
import {getLocaleTag, type Language} from './language';
import type {Timestamp} from './primitives';
import {convertToLatinDigits} from './text';
import {withMessage} from './validation';

// Asia/Kolkata has no daylight saving time, so a fixed offset is exact.
const IST_OFFSET_MINUTES = 330;
export const MINUTES_PER_DAY = 1440;

/** A day in Asia/Kolkata, `YYYY-MM-DD`. */
export type CalendarDate = string;
export const calendarDateSchema = z.iso
  .date(withMessage('invalidDate'))
  .refine(date => date >= '2000-01-01' && date < '2100-01-01', withMessage('invalidDate'));

/** `YYYY-MM-DDTHH:mm` in Asia/Kolkata. */
export function getCalendarDateTime(timestamp: Timestamp): string {
  return addMinutes(timestamp, IST_OFFSET_MINUTES).toISOString().slice(0, 16);
}

export function getCalendarDate(timestamp: Timestamp): CalendarDate {
  return getCalendarDateTime(timestamp).slice(0, 10);
}

/** The weekday (Sunday is 0) and the minutes since midnight in Asia/Kolkata. */
export function getTimeOfWeek(timestamp: Timestamp): {weekday: number; minuteOfDay: number} {
  const wallClock = addMinutes(timestamp, IST_OFFSET_MINUTES);
  return {
    weekday: wallClock.getUTCDay(),
    minuteOfDay: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes(),
  };
}

export function getStartOfDay(date: CalendarDate): Timestamp {
  return new Date(`${date}T00:00:00.000+05:30`).toISOString();
}

export function getEndOfDay(date: CalendarDate): Timestamp {
  return new Date(`${date}T23:59:59.999+05:30`).toISOString();
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(addMinutes(getStartOfDay(date), dayCount * MINUTES_PER_DAY).toISOString());
}

const DATE_STYLES = {
  time: {hour: 'numeric', minute: '2-digit', hour12: true},
  weekday: {weekday: 'short'},
  dayMonth: {day: 'numeric', month: 'short'},
  date: {day: 'numeric', month: 'short', year: 'numeric'},
  dayMonthTime: {day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit', hour12: true},
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

// Constructing an Intl.DateTimeFormat takes milliseconds on Hermes.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Formats in Asia/Kolkata with Latin digits, whatever the device's time zone. */
export function formatTimestamp(
  timestamp: Timestamp,
  style: DateStyle,
  language: Language,
): string {
  const cacheKey = `${language}:${style}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(getLocaleTag(language), {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    formatterCache.set(cacheKey, formatter);
  }
  // Hermes on iOS can reject the zone name Asia/Kolkata, and ignores the numberingSystem option.
  return convertToLatinDigits(formatter.format(addMinutes(timestamp, IST_OFFSET_MINUTES)));
}
