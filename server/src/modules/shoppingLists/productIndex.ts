import {BRAND_NAMES} from '@gallihaat/models/shoppingList/packagedGoods';
import type {Database} from '../../database/database';
import {buildKeyVariants, buildSearchKey, TERM_SEPARATOR} from '../../search/searchKey';
import {buildVocabulary, correctSpelling, type Vocabulary} from '../../search/spelling';
import {applyReplacements, type Replacement} from '../../search/transliteration';
import type {ProductRow} from '../products/products.service';
import {buildWordMatcher, isDescriptor, isDescriptorOf, POWDER_WORDS} from './descriptors';

const MAX_DESCRIPTOR_COUNT = 2;
const MAX_DESCRIBED_WORD_COUNT = 5;

export type IndexedProduct = Pick<ProductRow, 'name' | 'category'>;

export interface ProductIndex {
  productsByKey: Map<string, IndexedProduct>;
  /** The words of the default products, followed by those of the known brands. */
  vocabulary: Vocabulary;
}

// Applied to search keys: genitive markers, synonyms across the languages, then English plurals.
const KEY_FOLDS: Replacement[] = [
  [/ k[aie](?= )|(?<=\w{3})ch(?:ia|an|[aie])(?= )/g, ''],
  [/\b(?:ata|pit)\b/g, 'flour'],
  [/\b(?:tel|oial)\b/g, 'oil'],
  [/\b(?:chaval|tandul|rais)\b/g, 'rice'],
  [/\b(?:gahu|gavha|gehun?)\b/g, buildSearchKey('wheat')],
  [/\bleaves\b/g, 'leaf'],
  [/(?<=ks|o)es\b|(?<=\w\w[^k ])s\b/g, ''],
];

const isPowderWord = buildWordMatcher(POWDER_WORDS);

/** `searchKey`, a key that ignores the spaces between its words, and one that ignores their order. */
function listIndexKeys(searchKey: string): string[] {
  const words = applyReplacements(searchKey, KEY_FOLDS).split(' ');
  const sortedWords = words.map(word => (isPowderWord(word) ? 'powder' : word)).sort();
  return [searchKey, words.join('').replace(/(.)\1/g, '$1'), sortedWords.join(' ')];
}

// Default products change only at start-up.
const indexes = new WeakMap<Database, ProductIndex>();

export async function loadProductIndex(database: Database): Promise<ProductIndex> {
  let index = indexes.get(database);
  if (!index) {
    const products = await database
      .selectFrom('globalProducts')
      .select(['name', 'category', 'searchTerms'])
      .where('isDefault', '=', true)
      .orderBy('position')
      .execute();
    const entries = products.flatMap(product =>
      product.searchTerms
        .split(TERM_SEPARATOR)
        .flatMap(listIndexKeys)
        .map(key => [key, product] as const),
    );
    const searchTerms = products.map(product => product.searchTerms);
    index = {
      // Reversed, so that the earlier product keeps a key that two share.
      productsByKey: new Map(entries.reverse()),
      vocabulary: buildVocabulary([...searchTerms, ...BRAND_NAMES.map(buildSearchKey)]),
    };
    indexes.set(database, index);
  }
  return index;
}

/** The default product named `name`, whatever its spacing, word order and inflection. */
export function findIndexedProduct(name: string, index: ProductIndex): IndexedProduct | undefined {
  return buildKeyVariants(name)
    .flatMap(listIndexKeys)
    .map(key => index.productsByKey.get(key))
    .find(Boolean);
}

/** `findIndexedProduct`, retried with typing errors corrected. */
export function findMisspelledProduct(
  name: string,
  index: ProductIndex,
): IndexedProduct | undefined {
  return (
    findIndexedProduct(name, index) ??
    findIndexedProduct(correctSpelling(name, index.vocabulary), index)
  );
}

/** The product that remains of `name` without its descriptors: Onion for "lal pyaz". */
export function findDescribedProduct(
  name: string,
  index: ProductIndex,
  maxDescriptorCount = MAX_DESCRIPTOR_COUNT,
): IndexedProduct | undefined {
  const words = name.split(' ');
  if (words.length > MAX_DESCRIBED_WORD_COUNT || maxDescriptorCount === 0) {
    return undefined;
  }
  for (const descriptor of new Set(words.filter(isDescriptor))) {
    const rest = words.filter(word => word !== descriptor).join(' ');
    const product =
      findMisspelledProduct(rest, index) ??
      findDescribedProduct(rest, index, maxDescriptorCount - 1);
    if (product && isDescriptorOf(descriptor, product)) {
      return product;
    }
  }
  return undefined;
}
