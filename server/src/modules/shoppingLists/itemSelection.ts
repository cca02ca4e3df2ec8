import {parseListEntry, type ListEntry} from '@gallihaat/models/shoppingList/entryParser';
import {
  convertEntryQuantity,
  type ConvertedQuantity,
} from '@gallihaat/models/shoppingList/quantityConversion';
import {tokenizeText} from '@gallihaat/models/shoppingList/tokens';
import {LARGE_WORDS, SMALL_WORDS} from '@gallihaat/models/shoppingList/vocabulary';
import {isFractionalUnit} from '@gallihaat/models/units';
import {buildSearchKey} from '../../search/searchKey';
import type {PricedItem} from '../items/itemPrices.service';
import type {NameLookup} from './nameLookup.service';
import {buildNameRanker, NAME_RANKS} from './nameRanking';

export interface ItemSelection extends ConvertedQuantity {
  item: PricedItem;
  /** True when the item's name may lack something that the buyer asked for. */
  isPartialName: boolean;
}

type RankedSelection = ConvertedQuantity & {item: PricedItem; nameRank: number; sizeRank: number};

/** Sorts the largest pack first for "bada packet", and the smallest first for "small". */
function rankPackSize(entry: ListEntry, item: PricedItem): number {
  const words = tokenizeText(entry.productName).map(token => token.word);
  const isLarge = words.some(word => LARGE_WORDS.has(word));
  if (!isLarge && !words.some(word => SMALL_WORDS.has(word))) {
    return 0;
  }
  const {packSize, qty} = parseListEntry(item.name);
  const size = packSize?.qty ?? qty ?? 0;
  return isLarge ? -size : size;
}

/** Prefers an item in stock, then the closest name, an exact quantity, the size and few packs. */
function compareSelections(first: RankedSelection, second: RankedSelection): number {
  return (
    Number(second.item.inStock) - Number(first.item.inStock) ||
    first.nameRank - second.nameRank ||
    Number(first.isAssumed) - Number(second.isAssumed) ||
    first.sizeRank - second.sizeRank ||
    first.qty - second.qty
  );
}

/** The candidate that `entry` most likely means, among those whose unit can express its quantity. */
export function selectItem(entry: ListEntry, lookup: NameLookup): ItemSelection | undefined {
  const rankName = buildNameRanker(entry, lookup);
  const textKey = buildSearchKey(entry.text);

  const [best, secondBest] = lookup.candidates
    .flatMap(item => {
      const nameRank = rankName(item);
      // When the whole entry is the item's name, as in "Classmate 172", its number is no quantity.
      const isWholeName = item.searchKey === textKey && !isFractionalUnit(item.unit);
      const quantity = isWholeName ? {qty: 1, isAssumed: false} : convertEntryQuantity(entry, item);
      return nameRank !== null && quantity
        ? {item, ...quantity, nameRank, sizeRank: rankPackSize(entry, item)}
        : [];
    })
    .sort(compareSelections);
  if (!best) {
    return undefined;
  }
  const isTie = secondBest !== undefined && compareSelections(best, secondBest) === 0;
  // A note holds a price or a fraction, which the item may not satisfy.
  const isGuess = isTie || best.nameRank >= NAME_RANKS.brand || entry.note !== '';
  return {
    item: best.item,
    qty: best.qty,
    isAssumed: best.isAssumed || isGuess,
    isPartialName: best.nameRank >= NAME_RANKS.partial,
  };
}
