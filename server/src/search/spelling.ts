import {buildKeyVariants, buildSearchKey} from './searchKey';

// Too many shorter words are one edit away from each other.
const CORRECTABLE_KEY = /^[a-z]{4,}$/;

/** The words of search keys, grouped by first letter. An earlier word wins a tie. */
export type Vocabulary = Map<string, string[]>;

export function buildVocabulary(searchTerms: string[]): Vocabulary {
  const vocabulary: Vocabulary = new Map();
  for (const word of new Set(searchTerms.join(' ').match(/[a-z]+/g))) {
    const words = vocabulary.get(word.charAt(0)) ?? [];
    words.push(word);
    vocabulary.set(word.charAt(0), words);
  }
  return vocabulary;
}

/** True for one substituted, inserted or deleted letter, or two transposed letters. */
function isOneEditApart(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index += 1;
  }
  const [firstRest, secondRest] = [first.slice(index), second.slice(index)];
  return (
    firstRest.slice(1) === secondRest.slice(1) ||
    firstRest.slice(1) === secondRest ||
    firstRest === secondRest.slice(1) ||
    firstRest === secondRest.charAt(1) + secondRest.charAt(0) + secondRest.slice(2)
  );
}

function correctWord(word: string, vocabulary: Vocabulary): string {
  const key = buildSearchKey(word);
  const knownWords = vocabulary.get(key.charAt(0)) ?? [];
  const isKnown = (variant: string): boolean => knownWords.some(known => known.startsWith(variant));
  if (!CORRECTABLE_KEY.test(key) || buildKeyVariants(word).some(isKnown)) {
    return word;
  }
  const candidates = knownWords.filter(knownWord => isOneEditApart(key, knownWord));
  // A wrong vowel, as in "paner" for "panir", is likelier than an extra or a missing letter.
  return candidates.find(({length}) => length === key.length) ?? candidates[0] ?? word;
}

/** Replaces each word of `text` that starts no word of `vocabulary` with one that is an edit away. */
export function correctSpelling(text: string, vocabulary: Vocabulary): string {
  return text.replace(/[\p{L}\p{M}]+/gu, word => correctWord(word, vocabulary));
}

/** Adds the missing last letter to each long word of `text`: "colgat" becomes "colgate". */
export function completeWords(text: string, vocabulary: Vocabulary): string {
  return text.replace(/[a-z]{5,}/gi, word => {
    const key = buildSearchKey(word);
    const knownWords = vocabulary.get(key.charAt(0)) ?? [];
    const completion = knownWords.find(knownWord => knownWord.slice(0, -1) === key);
    return completion && !knownWords.includes(key) ? completion : word;
  });
}
