import {convertToLatinDigits} from '../text';
import {
  AMBIGUOUS_UNIT_WORDS,
  FILLER_WORDS,
  HUNDRED_WORDS,
  normalizeWord,
  NUMBER_OFFSETS,
  NUMBER_WORDS,
  UNIT_WORDS,
} from './vocabulary';

export interface Token {
  /** Normalized for vocabulary lookups. */
  word: string;
  /** Offsets in the source text. */
  start: number;
  end: number;
  /** The value of a numeral or number word. */
  value?: number;
  isNumeral: boolean;
  isFiller: boolean;
}

// Latin, Arabic and Indic letters and marks, without the danda and Devanagari digits.
const LETTER =
  '[a-z\\u00C0-\\u00D6\\u00D8-\\u024F\\u0620-\\u06D3\\u0900-\\u0963\\u0971-\\u0DFF\\u200C\\u200D]';

/** Each is one token, so that a number, unit or conjunction inside it has no effect. */
const FIXED_PHRASES = [
  '(?:pav|pao|पाव) (?:bhaji|भाजी)',
  '(?:[vw]ada|misal|ladi|bun|वडा|वड\\u093Cा|मिसळ|लादी|बन) (?:pav|pao|पाव)',
  '(?:head|fair|glow|hide|johnson|fruit|hot|sweet|cream) (?:and|&) ' +
    '(?:shoulders?|lovely|handsome|seek|johnson|nut|sweet|sour|onion)',
  'half (?:pant|sleeve|shirt)s?',
  'uncle chipp?s|अंकल चिप्स',
  'cup (?:cakes?|noodles)|mtr (?:sambar|rasam|rava|idli|dosa|upma|poha|gulab|badam)',
  'and (?:a )?half',
  'char magaz|चार मगज|panch phoron|sat isabgol',
  '50[ -]50|20-20|\\d[ -]in[ -]1',
  '[a-wyz]\\d{1,2}',
  'k\\.g|कि\\.(?:ग्रा|ग्रॅ|लो)|मि\\.ल[िी]',
];

// In "bhej do" (send it), "do" is not the number 2. In "bhaiya ji", "ji" is not the G of Parle-G.
const FILLER_PHRASES = [
  '(?:can|could|will) (?:you|u)|thank you|would like|if (?:available|possible)|(?:ho|hai) toh?|हो तो',
  'gheun ya|घेऊन या|ghar (?:pe|par)|घर (?:पे|पर)',
  '(?:bhej|bhij[vw]a|de|la|kar|rakh|भेज|भिजवा|दे|ला|कर|रख) ?(?:do|dena|दो|देना)',
  '(?:bhaiy?ya|uncle|aunty|sir|भैया|अंकल|आंटी) ?(?:ji|जी)',
];

const NUMERALS = [
  '(?:\\d{1,2} )?[1-3]/[248](?!\\d)',
  '(?:\\d{1,2} ?)?[¼½¾]',
  '\\d{1,2}(?:,\\d{3}|॥)',
  '\\d+(?:\\.\\d+)?',
  '(?<!\\S)\\.\\d+',
];

const WORDS = [
  '(?:ml|gm?|kg|l)(?=x ?\\d)',
  `${LETTER}+(?:['’]s)?`,
  '[₹@×%]|/-',
  '(?<=\\s)[&+](?=\\s)',
];

const TOKEN_PATTERN = new RegExp(
  `(?:${FIXED_PHRASES.join('|')}|(${FILLER_PHRASES.join('|')}))(?!${LETTER}|\\d)` +
    `|(${NUMERALS.join('|')})|${WORDS.join('|')}`,
  'gi',
);

const MAX_COMPOUND_LENGTH = 16;

/** Reads `1.5`, `1 1/2`, `1½`, `1,000`, and the traditional `1॥` for 1.5. */
function parseNumeral(numeral: string): number {
  // NFKD writes ½ as 1, a fraction slash and 2.
  const terms = numeral
    .replace(',', '')
    .replace('॥', '½')
    .replace(/[¼½¾]/, ' $&')
    .normalize('NFKD')
    .split(' ');
  return terms.reduce((sum, term) => {
    const [numerator, denominator = 1] = term.split(/[/⁄]/);
    return sum + Number(numerator) / Number(denominator);
  }, 0);
}

function isCompound(prefix: string, suffix: string): boolean {
  const isUnit = UNIT_WORDS.has(suffix) || AMBIGUOUS_UNIT_WORDS.get(suffix)?.unit === 'kg';
  return (
    (NUMBER_WORDS.has(prefix) && (HUNDRED_WORDS.has(suffix) || (isUnit && suffix.length > 1))) ||
    (NUMBER_OFFSETS.has(prefix) && NUMBER_WORDS.has(suffix)) ||
    (UNIT_WORDS.has(prefix) && ['bhar', 'भर'].includes(suffix))
  );
}

/** Marathi joins the words of a quantity: पावकिलो, साडेतीन, दोनशे, डझनभर. */
function splitCompound(text: string): string[] {
  for (let index = 1; index < text.length && text.length <= MAX_COMPOUND_LENGTH; index += 1) {
    const [prefix, suffix] = [text.slice(0, index), text.slice(index)];
    if (isCompound(normalizeWord(prefix), normalizeWord(suffix))) {
      return [prefix, suffix];
    }
  }
  return [text];
}

/** Splits NFC `text` into words and numbers. Punctuation and emoji produce no token. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const match of convertToLatinDigits(text).matchAll(TOKEN_PATTERN)) {
    const [matchedText, fillerPhrase, numeral] = match;
    let start = match.index;
    for (const part of splitCompound(matchedText)) {
      const word = normalizeWord(part);
      tokens.push({
        word,
        start,
        end: start + part.length,
        value: numeral ? parseNumeral(numeral) : NUMBER_WORDS.get(word),
        isNumeral: numeral !== undefined,
        isFiller: fillerPhrase !== undefined || FILLER_WORDS.has(word),
      });
      start += part.length;
    }
  }
  return tokens;
}

export function trimFillers(tokens: Token[]): Token[] {
  const fillerFlags = tokens.map(token => token.isFiller);
  return tokens.slice(Math.max(fillerFlags.indexOf(false), 0), fillerFlags.lastIndexOf(false) + 1);
}

/** The part of `text` from the first to the last of `tokens`, as it was written. */
export function getSourceText(text: string, tokens: Token[]): string {
  return text.slice(tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0);
}
