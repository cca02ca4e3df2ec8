import {z} from 'zod';
import {MAX_NOTE_LENGTH, MAX_SEARCH_QUERY_LENGTH} from './limits';
import {withMessage} from './validation';

const DEVANAGARI_DIGITS = '०१२३४५६७८९';

// PostgreSQL cannot store NUL, and a lone surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

export function convertToLatinDigits(text: string): string {
  return text.replace(/[०-९]/g, digit => String(DEVANAGARI_DIGITS.indexOf(digit)));
}

/** User-entered text, trimmed and NFC-normalized. Every free-text input uses this schema. */
export function buildTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .min(minLength)
    .max(maxLength)
    .refine(text => !UNSTORABLE_CHARACTER.test(text), withMessage('invalidCharacter'));
}

export const noteSchema = buildTextSchema(0, MAX_NOTE_LENGTH);
export const searchQuerySchema = buildTextSchema(0, MAX_SEARCH_QUERY_LENGTH);
