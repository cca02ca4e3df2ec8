import type {TFunction} from 'i18next';
import {formatTimestamp} from './calendar';
import type {Language} from './language';
import {
  listTimeRanges,
  WEEKDAYS,
  type OpeningHours,
  type TimeRange,
  type Weekday,
} from './openingHours';

interface WeekdayGroup {
  firstWeekday: Weekday;
  lastWeekday: Weekday;
  ranges: TimeRange[];
}

export interface HoursLabels {
  closed: string;
  allDay: string;
}

interface WeeklyHoursRow {
  /** `Mon – Sat` */
  days: string;
  /** One entry per period, such as `9:00 am – 1:00 pm`, or one of the labels. */
  times: string[];
}

export function areTimeRangesEqual(
  first: readonly TimeRange[],
  second: readonly TimeRange[],
): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({opensAt, closesAt}, index) =>
        opensAt === second[index]?.opensAt && closesAt === second[index].closesAt,
    )
  );
}

/** Groups consecutive days that have the same periods, from Monday. */
export function groupWeekdays(hours: OpeningHours): WeekdayGroup[] {
  const groups: WeekdayGroup[] = [];
  for (const weekday of WEEKDAYS) {
    const ranges = listTimeRanges(hours, weekday);
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && areTimeRangesEqual(lastGroup.ranges, ranges)) {
      lastGroup.lastWeekday = weekday;
    } else {
      groups.push({firstWeekday: weekday, lastWeekday: weekday, ranges});
    }
  }
  return groups;
}

/** Formats `21:00` as `9:00 pm`. */
export function formatTimeOfDay(timeOfDay: string, language: Language): string {
  return formatTimestamp(`2000-01-01T${timeOfDay}:00+05:30`, 'time', language);
}

export function formatTimeRanges(
  ranges: readonly TimeRange[],
  language: Language,
  labels: HoursLabels,
): string[] {
  if (ranges.length === 0) {
    return [labels.closed];
  }
  return ranges.map(({opensAt, closesAt}) =>
    opensAt === '00:00' && closesAt === '00:00'
      ? labels.allDay
      : `${formatTimeOfDay(opensAt, language)} – ${formatTimeOfDay(closesAt, language)}`,
  );
}

/** The rows of a store's timetable, which the app and the public store page share. */
export function formatWeeklyHours(
  hours: OpeningHours,
  t: TFunction<'terms'>,
  language: Language,
  labels: HoursLabels,
): WeeklyHoursRow[] {
  return groupWeekdays(hours).map(({firstWeekday, lastWeekday, ranges}) => ({
    days:
      firstWeekday === lastWeekday
        ? t(`weekdays.${firstWeekday}`)
        : `${t(`weekdays.${firstWeekday}`)} – ${t(`weekdays.${lastWeekday}`)}`,
    times: formatTimeRanges(ranges, language, labels),
  }));
}
