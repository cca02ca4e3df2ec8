import {
  BRAND_NAMES,
  isManufacturer,
  isPackagedGood,
  isProductBrand,
  standardizeBrands,
} from '@gallihaat/models/shoppingList/packagedGoods';
import {tokenizeText} from '@gallihaat/models/shoppingList/tokens';
import {normalizeWord, QUALITY_WORDS} from '@gallihaat/models/shoppingList/vocabulary';
import {buildSearchKey} from '../../search/searchKey';
import {completeWords, correctSpelling} from '../../search/spelling';
import {
  findDescribedProduct,
  findIndexedProduct,
  findMisspelledProduct,
  type IndexedProduct,
  type ProductIndex,
} from './productIndex';

// "Of" is an ending in Marathi ("मेथीच्या जुड्या") and a word in Hindi ("urad ki dal").
const GENITIVE_MARKER =
  /(?:(?<=\S{4})(?:च्या|चा|ची|चे|चं|chya|ch[aie])| (?:का|की|के|k[aie]|वाला|वाली|वाले|[vw]al[aie]))(?= |$)/gi;

// "Tomato for salad", "salad ke liye tamatar" and "सांबारसाठी कांदा".
const PURPOSE = / for .+$|^\S+ (?:ke liye|के लिए) |^\S+? ?(?:sathi|साठी) /;

// "Hing ki dibbi" and "हिंगाची डबी".
const CONTAINER =
  /(?<=ch[aie]|चा|ची|चे| k[aie]| का| की) (?:d[ai]bb?[aie]|bottle|botal|batli|डबा|डबी|डिब्बा|डिब्बी|बोतल|बाटली)$/;

const BRANDS_BY_KEY = new Map(BRAND_NAMES.map(brand => [buildSearchKey(brand), brand]));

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

/** Splits "namak tata" before its brand. Null without a known brand. */
function splitTrailingBrand(name: string): {brand: string; noun: string} | null {
  const [, noun, brand] = /^(.+) (\S+)$/.exec(name) ?? [];
  return noun && brand && BRAND_NAMES.includes(brand) ? {brand, noun} : null;
}

/** The name to search for. A quality word stays when it is part of a product: "badi elaichi". */
export function getSearchName(productName: string, index: ProductIndex): string {
  const isProduct = findIndexedProduct(productName, index) !== undefined;
  return (isProduct ? productName : splitRemark(productName).baseName).toLowerCase();
}

interface CorrectedName {
  name: string;
  /** True when `name` omits a word that the seller should read. */
  isPartial: boolean;
}

/** Only produce: a purpose turns other goods into another product, as in "oil for hair". */
function findProduceWithPurpose(name: string, index: ProductIndex): IndexedProduct | undefined {
  const product = findMisspelledProduct(name.replace(PURPOSE, ''), index);
  return product?.category === 'vegetables' || product?.category === 'fruits' ? product : undefined;
}

function findProductName(name: string, index: ProductIndex): CorrectedName | undefined {
  const namedProduct = findMisspelledProduct(name, index);
  const product =
    namedProduct ?? findDescribedProduct(name, index) ?? findProduceWithPurpose(name, index);
  return product && {name: product.name.toLowerCase(), isPartial: !namedProduct};
}

function correctNoun(noun: string, index: ProductIndex): CorrectedName {
  return (
    findProductName(noun, index) ?? {
      name: correctSpelling(noun, index.vocabulary),
      isPartial: false,
    }
  );
}

/** Rewrites `name` as a catalog would: the brand as on its packs, then the product in English. */
export function correctName(name: string, index: ProductIndex): CorrectedName {
  const bareName = name.replace(CONTAINER, ' ').replace(GENITIVE_MARKER, '');
  const plainName = standardizeBrands(completeWords(bareName, index.vocabulary)).replace(
    /\S+/g,
    word => BRANDS_BY_KEY.get(buildSearchKey(word)) ?? word,
  );
  const brandParts = splitBrand(plainName) ?? splitTrailingBrand(plainName);
  if (!brandParts) {
    const isBrand = isPackagedGood(tokenizeText(plainName)) && !findIndexedProduct(name, index);
    return isBrand
      ? {name: correctSpelling(plainName, index.vocabulary), isPartial: false}
      : (findProductName(name, index) ?? correctNoun(plainName, index));
  }
  const {brand, noun} = brandParts;
  if (isManufacturer(brand) && isProductBrand(splitBrand(noun)?.brand ?? noun)) {
    return {name: noun, isPartial: true};
  }
  const correctedNoun = correctNoun(noun, index);
  return {...correctedNoun, name: `${brand} ${correctedNoun.name}`};
}
