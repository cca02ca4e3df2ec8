import {z} from 'zod';
import {convertToLatinDigits} from './text';
import {withMessage} from './validation';

// Contact apps wrap a copied number in bidirectional control characters.
const SEPARATORS = /[\s().\u200E\u200F\u2010-\u2015\u202A-\u202E-]/g;
const INDIAN_MOBILE_NUMBER = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/;

function normalizePhone(text: string): string {
  return convertToLatinDigits(text).replace(SEPARATORS, '').replace(INDIAN_MOBILE_NUMBER, '+91$1');
}

/** Accepts an Indian mobile number in any common spelling and outputs E.164. */
export const phoneSchema = z
  .string()
  .overwrite(normalizePhone)
  .regex(/^\+91[6-9]\d{9}$/, withMessage('invalidPhone'));

export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
