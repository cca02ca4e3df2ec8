import {parseListEntry, type ListEntry} from '@gallihaat/models/shoppingList/entryParser';
import {isPackagedGood} from '@gallihaat/models/shoppingList/packagedGoods';
import {
  convertEntryQuantity,
  type ConvertedQuantity,
} from '@gallihaat/models/shoppingList/quantityConversion';
import {tokenizeText} from '@gallihaat/models/shoppingList/tokens';
import {normalizeWord, QUALITY_WORDS} from '@gallihaat/models/shoppingList/vocabulary';
import {isFractionalUnit} from '@gallihaat/models/units';
import {buildKeyVariants, buildSearchKey, TERM_SEPARATOR} from '../../search/searchKey';
import type {PricedItem} from '../items/itemPrices.service';
import type {ProductRow} from '../products/products.service';

export interface ItemSelection extends ConvertedQuantity {
  item: PricedItem;
}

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

function sortWords(key: string): string {
  return key.split(' ').sort().join(' ');
}

/** How closely an item's name fits an entry. A lower rank is closer. */
const NAME_RANKS = {
  /** "Basmati rice" for "rice (basmati)". */
  asWritten: 0,
  /** "Onion" for "kanda (small)". */
  sameProduct: 1,
  /** "Tata Salt" for "salt". */
  brand: 2,
};

/** Returns a function that gives an item's rank, or null when the item is something else. */
function buildNameRanker(
  entry: ListEntry,
  product: ProductRow | undefined,
): (item: PricedItem) => number | null {
  const writtenKeys = [entry.text, entry.name, entry.productName].flatMap(buildKeyVariants);
  const productKeys = [
    ...buildKeyVariants(splitRemark(entry.productName).baseName),
    ...(product?.searchTerms.split(TERM_SEPARATOR) ?? []),
  ];
  const isBrandName = isPackagedGood(tokenizeText(entry.productName));

  return item => {
    const unsizedKeys = buildKeyVariants(parseListEntry(item.name).productName);
    const itemKeys = [...item.searchTerms.split(TERM_SEPARATOR), ...unsizedKeys].map(sortWords);
    if (writtenKeys.some(key => itemKeys.includes(sortWords(key)))) {
      return NAME_RANKS.asWritten;
    }
    if (productKeys.some(key => itemKeys.includes(sortWords(key)))) {
      return NAME_RANKS.sameProduct;
    }
    // "Sweet potato" is a default product of its own, and "Dairy Milk" is not in milk's category.
    const isOtherCategory = product && ![product.category, 'other'].includes(item.category);
    if (item.nameHi !== null || isOtherCategory) {
      return null;
    }
    const isBrandMatch = unsizedKeys.some(itemKey =>
      productKeys.some(
        key => itemKey.endsWith(` ${key}`) || (isBrandName && itemKey.startsWith(`${key} `)),
      ),
    );
    return isBrandMatch ? NAME_RANKS.brand : null;
  };
}

type RankedSelection = ItemSelection & {nameRank: number};

/** Prefers an item in stock, then the closest name, an exact quantity and the fewest packs. */
function compareSelections(first: RankedSelection, second: RankedSelection): number {
  return (
    Number(second.item.inStock) - Number(first.item.inStock) ||
    first.nameRank - second.nameRank ||
    Number(first.isAssumed) - Number(second.isAssumed) ||
    first.qty - second.qty
  );
}

/** The candidate that `entry` most likely means, among those whose unit can express its quantity. */
export function selectItem(
  entry: ListEntry,
  product: ProductRow | undefined,
  candidates: PricedItem[],
): ItemSelection | undefined {
  const rankName = buildNameRanker(entry, product);
  const textKey = buildSearchKey(entry.text);

  const [best, secondBest] = candidates
    .flatMap(item => {
      const nameRank = rankName(item);
      // When the whole entry is the item's name, as in "Classmate 172", its number is no quantity.
      const isWholeName = item.searchKey === textKey && !isFractionalUnit(item.unit);
      const quantity = isWholeName ? {qty: 1, isAssumed: false} : convertEntryQuantity(entry, item);
      return nameRank !== null && quantity ? {item, ...quantity, nameRank} : [];
    })
    .sort(compareSelections);
  if (!best) {
    return undefined;
  }
  const isTie = secondBest !== undefined && compareSelections(best, secondBest) === 0;
  // A note holds a price or a fraction, which the item may not satisfy.
  const isGuess = isTie || best.nameRank === NAME_RANKS.brand || entry.note !== '';
  return {item: best.item, qty: best.qty, isAssumed: best.isAssumed || isGuess};
}
