import {parseListEntry, type ListEntry} from '@gallihaat/models/shoppingList/entryParser';
import {
  isPackagedGood,
  isProductBrand,
  listProductBrands,
} from '@gallihaat/models/shoppingList/packagedGoods';
import {tokenizeText} from '@gallihaat/models/shoppingList/tokens';
import {buildKeyVariants, buildSearchKey, TERM_SEPARATOR} from '../../search/searchKey';
import type {PricedItem} from '../items/itemPrices.service';
import {buildWordMatcher} from './descriptors';
import {splitBrand} from './entryName';
import type {NameLookup} from './nameLookup.service';

function sortWords(key: string): string {
  return key.split(' ').sort().join(' ');
}

/** How closely an item's name fits an entry. A lower rank is closer. */
export const NAME_RANKS = {
  /** "Basmati rice" for "rice (basmati)". */
  asWritten: 0,
  /** "Onion" for "kanda (small)". */
  sameProduct: 1,
  /** "Tata Salt" for "salt". */
  brand: 2,
  /** "Fortune Sunflower Oil" for "fortune tel". */
  partial: 3,
  /** "Britannia Marie Gold" for "marie biscuit". */
  brandOnly: 4,
};

// One brand sells these as separate products: "Surf Excel bar" is not "Surf Excel 1kg".
const isFormWord = buildWordMatcher('bar soap sabun saban tikiya liquid gel spray refill');
const LIQUID_KEY = buildSearchKey('liquid');
const isSoapWord = buildWordMatcher('soap soaps sabun saban bar bars tikiya tikki vadi');

function hasAllWords(item: PricedItem, key: string): boolean {
  const itemWords = item.searchTerms.split(' ');
  return key.split(' ').every(word => itemWords.includes(word) || itemWords.includes(`${word}s`));
}

/** The keys of `name`, and of its brand with each other name of the product: "tata salt". */
function listPhraseKeys({name, brandedProduct}: NameLookup, brand: string): string[] {
  const brandKeys = buildKeyVariants(brand);
  const nounKeys = brandedProduct?.searchTerms.split(TERM_SEPARATOR) ?? [];
  if (splitBrand(name)?.noun.split(' ').some(isSoapWord)) {
    nounKeys.push('bar', 'soap');
  }
  return [
    ...buildKeyVariants(name).filter(key => key.includes(' ')),
    ...brandKeys.flatMap(brandKey => nounKeys.map(nounKey => `${brandKey} ${nounKey}`)),
  ];
}

/** Returns a function that gives an item's rank, or null when the item is something else. */
export function buildNameRanker(
  entry: ListEntry,
  lookup: NameLookup,
): (item: PricedItem) => number | null {
  const {name, product} = lookup;
  const writtenNames = new Set([entry.text, entry.name, entry.productName]);
  const sortedWrittenKeys = new Set([...writtenNames].flatMap(buildKeyVariants).map(sortWords));
  const productKeys = [
    ...buildKeyVariants(name),
    ...(product?.searchTerms.split(TERM_SEPARATOR) ?? []),
  ];
  const sortedProductKeys = new Set(productKeys.map(sortWords));
  const nameKey = buildSearchKey(name);
  const brand = splitBrand(name)?.brand ?? name;
  const phraseKeys = listPhraseKeys(lookup, brand);
  const isBrandName = [entry.productName, name].map(tokenizeText).some(isPackagedGood);
  const productBrandKeys = listProductBrands(product?.name ?? '').map(buildSearchKey);
  const formWords = nameKey.split(' ').filter(isFormWord);

  return item => {
    const {productName, packSize} = parseListEntry(item.name);
    const unsizedKeys = buildKeyVariants(productName);
    const itemKeys = [...item.searchTerms.split(TERM_SEPARATOR), ...unsizedKeys].map(sortWords);
    if (itemKeys.some(key => sortedWrittenKeys.has(key))) {
      return NAME_RANKS.asWritten;
    }
    if (itemKeys.some(key => sortedProductKeys.has(key))) {
      return NAME_RANKS.sameProduct;
    }
    // "Sweet potato" is a default product of its own, and "Dairy Milk" is not in milk's category.
    const isDefaultProduct = item.nameHi !== null;
    if (product && (isDefaultProduct || ![product.category, 'other'].includes(item.category))) {
      return null;
    }
    const isBrandMatch = unsizedKeys.some(itemKey =>
      productKeys.some(
        key => itemKey.endsWith(` ${key}`) || (isBrandName && itemKey.startsWith(`${key} `)),
      ),
    );
    if (isBrandMatch && !isDefaultProduct) {
      return NAME_RANKS.brand;
    }
    if (phraseKeys.some(key => hasAllWords(item, key))) {
      return NAME_RANKS.partial;
    }
    if (unsizedKeys.some(key => productBrandKeys.includes(key))) {
      return NAME_RANKS.brandOnly;
    }
    const hasForm = (word: string): boolean =>
      hasAllWords(item, word) || (word === LIQUID_KEY && packSize?.unit === 'l');
    if (!formWords.every(hasForm)) {
      return null;
    }
    const isShorterName =
      isBrandName && unsizedKeys.some(itemKey => nameKey.startsWith(`${itemKey} `));
    const hasProductBrand = isProductBrand(brand) && hasAllWords(item, buildSearchKey(brand));
    return isShorterName || hasProductBrand ? NAME_RANKS.brandOnly : null;
  };
}
