import {convertToLatinDigits} from '@gallihaat/models/text';
import {
  applyReplacements,
  hasDevanagari,
  transliterateDevanagari,
  type Replacement,
  type TransliterationStyle,
} from './transliteration';

export const TERM_SEPARATOR = ' | ';

// Keeps a key inside the size limits of a btree entry and of a page cursor.
const MAX_KEY_LENGTH = 600;

// Latin accents, apostrophes, and invisible characters such as the zero-width joiner.
const IGNORED_CHARACTERS = /[\u0300-\u036F]|['’]|\p{Default_Ignorable_Code_Point}/gu;
const NUMBER_OR_WORD = /\p{N}+(?:\.\p{N}+)*|[\p{L}\p{M}]+/gu;

// Collapsing repeated letters would make AA and AAA, or XL and XXL, one item.
const SIZE_CODE = /^(a+|x+[sl]?)$/;

const SPELLING_FOLDS: Replacement[] = [
  [/oo/g, 'u'],
  [/ee|y/g, 'i'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/x/g, 'ks'],
  [/ck|q/g, 'k'],
  [/ph/g, 'f'],
  [/chch/g, 'ch'],
  [/([jst])h+/g, '$1'],
  // People rarely omit these aspirates at the start of a word: bhindi is not bindi.
  [/(?<=.)([bdgk])h+/g, '$1'],
  [/([a-z])\1+/g, '$1'],
];

// Folding replaces every "q", so the escape sequence cannot collide with a Latin word.
function escapeCharacter(character: string): string {
  return `q${character.codePointAt(0)?.toString(36).padStart(4, '0')}`;
}

function foldWord(word: string): string {
  if (SIZE_CODE.test(word)) {
    return word;
  }
  return applyReplacements(word, SPELLING_FOLDS).replace(/\P{ASCII}/gu, escapeCharacter);
}

// An import folds the same few thousand words hundreds of thousands of times.
const MAX_CACHED_WORD_COUNT = 5000;
const foldedWordCache = new Map<string, string>();

function getFoldedWord(word: string): string {
  let foldedWord = foldedWordCache.get(word);
  if (foldedWord === undefined) {
    if (foldedWordCache.size >= MAX_CACHED_WORD_COUNT) {
      foldedWordCache.clear();
    }
    foldedWord = foldWord(word);
    foldedWordCache.set(word, foldedWord);
  }
  return foldedWord;
}

function buildKey(text: string, style: TransliterationStyle): string {
  const plainText = text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
  const latinText = transliterateDevanagari(convertToLatinDigits(plainText), style);
  const words = latinText.match(NUMBER_OR_WORD);
  const key = words
    ? words.map(getFoldedWord).join(' ')
    : text.replace(/\s/g, '').replace(/./gu, escapeCharacter);
  return key.slice(0, MAX_KEY_LENGTH).trimEnd();
}

/**
 * Reduces `text` to ASCII words that are equal across case, script and common spellings.
 * The key has no LIKE wildcard, and is empty only when `text` is blank.
 */
export function buildSearchKey(text: string): string {
  return buildKey(text, 'written');
}

/** The key of `text`, followed by the keys of its pronunciations where they differ. */
export function buildKeyVariants(text: string): string[] {
  const styles: TransliterationStyle[] = hasDevanagari(text)
    ? ['written', 'spoken', 'spokenAlternative']
    : ['written'];
  return [...new Set(styles.map(style => buildKey(text, style)))];
}

/** The value of a `search_terms` column: the keys of a name, its translations and its aliases. */
export function buildSearchTerms(names: string[]): string {
  const keys = [...new Set(names)].flatMap(buildKeyVariants).filter(key => key !== '');
  return [...new Set(keys)].join(TERM_SEPARATOR);
}
