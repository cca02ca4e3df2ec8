import {getCalendarDateTime} from '@gallihaat/models/calendar';
import {formatPhone} from '@gallihaat/models/phone';
import type {Timestamp} from '@gallihaat/models/primitives';

/** A number, so that a spreadsheet can sum it and a minus sign is not escaped as a formula. */
export function convertToRupees(amountMinor: number | null): number | null {
  return amountMinor === null ? null : amountMinor / 100;
}

/** `2027-03-10 14:05` in Asia/Kolkata, which Excel reads as a date in every locale. */
export function formatTimeCell(timestamp: Timestamp | null): string | null {
  return timestamp && getCalendarDateTime(timestamp).replace('T', ' ');
}

/** `98765 43210`. Excel would show the E.164 form as 9.19877E+11. */
export function formatPhoneCell(phone: string | null): string | null {
  return phone && formatPhone(phone).replace('+91 ', '');
}
