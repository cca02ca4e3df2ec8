import Sanscript from '@indic-transliteration/sanscript';

export type Replacement = readonly [pattern: RegExp, replacement: string];

const DEVANAGARI_WORD = /[\u0900-\u0963\u0972]+/g;

// Sanscript targets Sanskrit, which has neither the nukta nor the vowels of English loanwords.
const MODERN_LETTERS: Replacement[] = [
  [/\u093C/g, ''],
  [/ॐ/g, 'ओम'],
  [/ॲ|ऍ|अ\u0945/g, 'आ'],
  [/\u0945/g, 'ा'],
  [/ऑ/g, 'ओ'],
  [/\u0949/g, 'ो'],
];

// The patterns below read Harvard-Kyoto, in which "a" is the inherent vowel and "A" is the long one.
const VOWEL = '[aAiIuUeoR]';
const CONSONANT = '[^aAiIuUeoRM]h?';

// Spoken after some conjuncts: राजेंद्र is "rajendra".
const SILENT_FINAL_VOWEL = new RegExp(`(?<=.)(?<!${CONSONANT}[ryvN])a$`);

// Silent between two syllables: देशमुख is "deshmukh".
const SILENT_MEDIAL_VOWEL = `(?<=${VOWEL}M?${CONSONANT})a(?=${CONSONANT}${VOWEL})`;

// Of two such vowels in a row only one is silent, and the spelling does not say which.
const SILENT_VOWELS = {
  /** Drops only the final inherent vowel, so a half-typed word is a prefix of the whole word. */
  written: [[/(?<=.)a$/, '']],
  /** अहमदनगर is "ahmadnagar". */
  spoken: [
    [SILENT_FINAL_VOWEL, ''],
    [new RegExp(`${SILENT_MEDIAL_VOWEL}(${CONSONANT}${VOWEL})`, 'g'), '$1'],
  ],
  /** सफरचंद is "safarchand". */
  spokenAlternative: [
    [SILENT_FINAL_VOWEL, ''],
    [new RegExp(`${SILENT_MEDIAL_VOWEL}(?!${CONSONANT}${SILENT_MEDIAL_VOWEL})`, 'g'), ''],
  ],
} satisfies Record<string, Replacement[]>;

const COMMON_SPELLINGS: Replacement[] = [
  [/jJ/g, 'dny'],
  [/c/g, 'ch'],
  [/[zS]/g, 'sh'],
  [/R/g, 'ri'],
  [/M(?=[pb])/g, 'm'],
  [/[MGJ~]/g, 'n'],
];

export type TransliterationStyle = keyof typeof SILENT_VOWELS;

export function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

export function hasDevanagari(text: string): boolean {
  return /\p{Script=Devanagari}/u.test(text);
}

/** Rewrites the Devanagari words of `text` in lower-case Latin letters. */
export function transliterateDevanagari(text: string, style: TransliterationStyle): string {
  return text.replace(DEVANAGARI_WORD, word => {
    const harvardKyoto = Sanscript.t(applyReplacements(word, MODERN_LETTERS), 'devanagari', 'hk');
    const pronounced = applyReplacements(harvardKyoto, SILENT_VOWELS[style]);
    return applyReplacements(pronounced, COMMON_SPELLINGS).toLowerCase();
  });
}
