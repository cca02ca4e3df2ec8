import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import type {DatePickerProps} from './platformServices';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The system pickers work in the phone's time zone, so each date becomes its local midnight. */
export function parsePickerDates({value, minimumDate, maximumDate}: DatePickerProps): PickerDates {
  return {
    value: parseISO(value),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

export function formatPickerDate(date: Date): string {
  return formatISO(date, {representation: 'date'});
}
