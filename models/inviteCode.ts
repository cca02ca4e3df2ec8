import {z} from 'zod';
import {convertToLatinDigits} from './text';
import {withMessage} from './validation';

export const INVITE_CODE_LENGTH = 8;
/** Excludes 0, O, 1 and I, which readers confuse. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const MAX_INVITE_TEXT_LENGTH = 2000;

const CODE_IN_LINK = /\/g\/([a-z0-9]{8})\b/i;
const CODE_IN_MESSAGE = /\b[A-HJ-NP-Z2-9]{8}\b/g;
const BARE_CODE = /^[a-z0-9]{8}$/i;
// Text copied from WhatsApp can contain "*" for bold and invisible direction marks.
const CODE_SEPARATORS = /[\s*\u200B-\u200F\u202A-\u202E-]/g;

/** Reads the code from a typed code, an invite link or an invite message. Null if there is none. */
export function parseInviteCode(text: string): string | null {
  const linkCode = CODE_IN_LINK.exec(text)?.[1];
  if (linkCode) {
    return linkCode.toUpperCase();
  }
  const compactText = convertToLatinDigits(text).replace(CODE_SEPARATORS, '');
  if (BARE_CODE.test(compactText)) {
    return compactText.toUpperCase();
  }
  const candidates = text.match(CODE_IN_MESSAGE);
  return candidates?.length === 1 ? candidates[0] : null;
}

export const inviteCodeSchema = z
  .string()
  .max(MAX_INVITE_TEXT_LENGTH)
  .transform(parseInviteCode)
  .pipe(z.string(withMessage('invalidInviteCode')));
