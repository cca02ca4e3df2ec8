import {addCalendarDays, type CalendarDate} from '@gallihaat/models/calendar';

export const STATEMENT_PERIODS = ['thisMonth', 'lastMonth', 'last90Days'] as const;
type StatementPeriod = (typeof STATEMENT_PERIODS)[number];

interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

function getMonthToDate(endDate: CalendarDate): DateRange {
  return {startDate: endDate.replace(/\d{2}$/, '01'), endDate};
}

export function getPeriodRange(period: StatementPeriod, today: CalendarDate): DateRange {
  switch (period) {
    case 'thisMonth':
      return getMonthToDate(today);
    case 'lastMonth':
      return getMonthToDate(addCalendarDays(getMonthToDate(today).startDate, -1));
    case 'last90Days':
      return {startDate: addCalendarDays(today, -89), endDate: today};
  }
}
