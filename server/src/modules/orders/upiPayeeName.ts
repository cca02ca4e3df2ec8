import {convertToLatinDigits} from '@gallihaat/models/text';
import {transliterateDevanagari} from '../../search/transliteration';

// The UPI linking specification limits "pn" to 99 characters.
const MAX_PAYEE_NAME_LENGTH = 99;

function transliterateWord(word: string): string {
  return transliterateDevanagari(word, 'spoken').replace(/^./, letter => letter.toUpperCase());
}

/** The store's name in ASCII, or `upiId` when the name is in a script without a transliteration. */
export function buildUpiPayeeName(storeName: string, upiId: string): string {
  const payeeName = convertToLatinDigits(storeName)
    .replace(/\p{Join_Control}/gu, '')
    .replace(/\p{Script=Devanagari}+/gu, transliterateWord)
    .normalize('NFKD')
    .replace(/[^\s!-~]/g, '')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_PAYEE_NAME_LENGTH)
    .trim();
  return /[a-z]/i.test(payeeName) ? payeeName : upiId;
}
