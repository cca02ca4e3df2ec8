import {isPackagedGood, standardizeBrands} from '@gallihaat/models/shoppingList/packagedGoods';
import {tokenizeText} from '@gallihaat/models/shoppingList/tokens';
import {normalizeWord, QUALITY_WORDS} from '@gallihaat/models/shoppingList/vocabulary';
import {correctSpelling, type Vocabulary} from '../../search/spelling';

// "Of" is an ending in Marathi ("मेथीच्या जुड्या") and a word in Hindi ("urad ki dal").
const GENITIVE_MARKER = /(?:(?<=\S{4})(?:च्या|चा|ची|चे|चं|chya|ch[aie])| (?:का|की|के|k[aie]))(?= |$)/gi;

/** Splits "Tomato (ripe ones)" or "fresh methi" into the name to search for and the remark. */
export function splitRemark(name: string): {baseName: string; remark: string} {
  const [, outerText = name, bracketedText = ''] = /^([^(]+)\(([^)]*)\)$/.exec(name) ?? [];
  const words = outerText.trim().split(' ');
  const qualityWords = words.filter(word => QUALITY_WORDS.has(normalizeWord(word)));
  return {
    baseName: words.filter(word => !qualityWords.includes(word)).join(' '),
    remark: [...qualityWords, bracketedText].join(' ').trim(),
  };
}

/** Splits "tata namak" or "good day biscuit" after its brand. Null without a known brand. */
export function splitBrand(name: string): {brand: string; noun: string} | null {
  const words = name.split(' ');
  const splits = [1, 2].map(wordCount => ({
    brand: words.slice(0, wordCount).join(' '),
    noun: words.slice(wordCount).join(' '),
  }));
  return splits.find(({brand, noun}) => noun !== '' && isPackagedGood(tokenizeText(brand))) ?? null;
}

/** Removes genitive markers and corrects the spelling of the brand and the product. */
export function correctName(name: string, vocabulary: Vocabulary): string {
  const plainName = standardizeBrands(name.replace(GENITIVE_MARKER, ''));
  const brandParts = splitBrand(plainName);
  return brandParts
    ? `${brandParts.brand} ${correctSpelling(brandParts.noun, vocabulary)}`
    : correctSpelling(plainName, vocabulary);
}
