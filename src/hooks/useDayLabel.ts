import {addCalendarDays, getCalendarDate} from '@gallihaat/models/calendar';
import type {Timestamp} from '@gallihaat/models/primitives';
import {useTranslation} from 'react-i18next';
import {useFormatters} from './useFormatters';

/** `Today`, `Yesterday`, `8 Mar`, or `8 Mar 2026` for another year. */
export function useDayLabel(timestamp: Timestamp): {dayLabel: string; isToday: boolean} {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const date = getCalendarDate(timestamp);
  const today = getCalendarDate(new Date().toISOString());

  if (date === today) {
    return {dayLabel: t('today'), isToday: true};
  }
  if (date === addCalendarDays(today, -1)) {
    return {dayLabel: t('yesterday'), isToday: false};
  }
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return {dayLabel: formatDate(timestamp, isCurrentYear ? 'dayMonth' : 'date'), isToday: false};
}
