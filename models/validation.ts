import type {z} from 'zod';
import messages from './locales/en/validation.json';

type ValidationKey = keyof typeof messages;

interface ValidationMessage {
  key: ValidationKey;
  limit?: string;
}

/** The options of a zod check whose failure shows the `validation.json` message under `key`. */
export function withMessage(key: ValidationKey): {error: ValidationKey} {
  return {error: key};
}

function isValidationKey(text: string): text is ValidationKey {
  return Object.hasOwn(messages, text);
}

function formatLimit(limit: number | bigint): string {
  return Number(limit).toLocaleString('en-IN');
}

/** Maps a zod issue to a translatable message. Forms and the server's error handler share it. */
export function describeIssue(issue: z.core.$ZodIssue): ValidationMessage {
  if (isValidationKey(issue.message)) {
    return {key: issue.message};
  }
  if (issue.code === 'too_small') {
    const limit = formatLimit(issue.minimum);
    if (issue.origin === 'string') {
      return issue.minimum === 1 ? {key: 'required'} : {key: 'textTooShort', limit};
    }
    return {key: issue.origin === 'array' ? 'listTooShort' : 'numberTooSmall', limit};
  }
  if (issue.code === 'too_big') {
    const limit = formatLimit(issue.maximum);
    if (issue.origin === 'string') {
      return {key: 'textTooLong', limit};
    }
    return {key: issue.origin === 'array' ? 'listTooLong' : 'numberTooLarge', limit};
  }
  return {key: 'invalid'};
}
