import type {ItemCategory} from '../categories';
import {isQuantityValidForUnit, qtySchema, roundQuantity} from '../quantity';
import {convertToLatinDigits} from '../text';
import {isFractionalUnit, type Unit} from '../units';
import {parseListEntry, type ListEntry, type Size} from './entryParser';

/** A store item, or a global product with its default unit. */
interface ConversionTarget {
  name: string;
  unit: Unit;
  category: ItemCategory;
}

export interface ConvertedQuantity {
  qty: number;
  /** True when the entry could mean another quantity, so the buyer should check it. */
  isAssumed: boolean;
}

// For goods sold by weight, "jeera 100" means grams and "6 apples" means pieces.
const MIN_BARE_GRAM_COUNT = 50;
const MIN_BARE_PRODUCE_COUNT = 4;

const PIECES_PER_PACK = /(?<=\bof )\d+|\d+(?= ?(?:pcs?|pieces|नग))/i;

function isSizeUnit(unit: Unit | null): unit is Size['unit'] {
  return unit === 'kg' || unit === 'l';
}

function getTotalSize({packSize, qty, unit}: ListEntry): Size | null {
  if (packSize) {
    const packCount = (qty ?? 1) * (unit === 'dozen' ? 12 : 1);
    return {qty: packSize.qty * packCount, unit: packSize.unit};
  }
  return qty !== null && isSizeUnit(unit) ? {qty, unit} : null;
}

// People ask for oil and milk by the kilogram too, so kg and l convert one to one.
function convertSize(
  entry: ListEntry,
  size: Size,
  target: ConversionTarget,
): ConvertedQuantity | null {
  if (isSizeUnit(target.unit)) {
    return {qty: size.qty, isAssumed: size.unit !== target.unit};
  }
  if (isFractionalUnit(target.unit)) {
    return null;
  }
  const targetSize = getTotalSize(parseListEntry(target.name));
  if (targetSize) {
    const isOtherPackSize = entry.packSize !== null && entry.packSize.qty !== targetSize.qty;
    return {
      qty: size.qty / targetSize.qty,
      isAssumed: isOtherPackSize || size.unit !== targetSize.unit,
    };
  }
  return entry.packSize && {qty: size.qty / entry.packSize.qty, isAssumed: true};
}

function convertBareNumber(qty: number, target: ConversionTarget): ConvertedQuantity | null {
  if (target.unit === 'dozen') {
    const isPieceCount = Number.isInteger(qty) && qty > 1;
    return {qty: isPieceCount ? qty / 12 : qty, isAssumed: qty % 6 !== 0};
  }
  if (!isSizeUnit(target.unit)) {
    return {qty, isAssumed: false};
  }
  if (qty >= MIN_BARE_GRAM_COUNT) {
    return {qty: qty / 1000, isAssumed: true};
  }
  const isProduce = target.category === 'vegetables' || target.category === 'fruits';
  return isProduce && qty >= MIN_BARE_PRODUCE_COUNT ? null : {qty, isAssumed: true};
}

function convertCount(qty: number, unit: Unit, targetUnit: Unit): ConvertedQuantity | null {
  if (unit === targetUnit) {
    return {qty, isAssumed: false};
  }
  if (unit === 'dozen' && targetUnit === 'piece') {
    return {qty: qty * 12, isAssumed: false};
  }
  if (unit === 'piece' && targetUnit === 'dozen') {
    return {qty: qty / 12, isAssumed: false};
  }
  return isFractionalUnit(unit) || isFractionalUnit(targetUnit) ? null : {qty, isAssumed: true};
}

/** "12 eggs" is 2 of "Eggs (6 pcs)". A bare number that does not divide counts the packs. */
function convertToMultipacks(
  qty: number,
  unit: Unit | null,
  piecesPerPack: number,
): ConvertedQuantity {
  const packCount = (unit === 'dozen' ? qty * 12 : qty) / piecesPerPack;
  const isPackCount = unit === null && !Number.isInteger(packCount);
  return {qty: isPackCount ? qty : packCount, isAssumed: unit === null};
}

function calculateQuantity(entry: ListEntry, target: ConversionTarget): ConvertedQuantity | null {
  const size = getTotalSize(entry);
  if (size) {
    return convertSize(entry, size, target);
  }
  if (entry.qty === null) {
    return {qty: 1, isAssumed: isFractionalUnit(target.unit)};
  }
  const piecesPerPack = PIECES_PER_PACK.exec(convertToLatinDigits(target.name))?.[0];
  if (piecesPerPack && !isFractionalUnit(target.unit) && entry.unit !== 'pack') {
    return convertToMultipacks(entry.qty, entry.unit, Number(piecesPerPack));
  }
  return entry.unit === null
    ? convertBareNumber(entry.qty, target)
    : convertCount(entry.qty, entry.unit, target.unit);
}

/** The quantity of `entry` in the unit of `target`. Null when that unit cannot express it. */
export function convertEntryQuantity(
  entry: ListEntry,
  target: ConversionTarget,
): ConvertedQuantity | null {
  const quantity = calculateQuantity(entry, target);
  if (!quantity) {
    return null;
  }
  const qty = roundQuantity(quantity.qty);
  const isValid = qtySchema.safeParse(qty).success && isQuantityValidForUnit(qty, target.unit);
  return isValid ? {...quantity, qty} : null;
}

/** The quantity of a request line. `product` supplies the unit that the entry leaves out. */
export function getRequestQuantity(
  entry: ListEntry,
  product?: Omit<ConversionTarget, 'unit'> & {defaultUnit: Unit},
): ConvertedQuantity & {unit: Unit} {
  const qty = entry.qty ?? 1;
  if (entry.unit) {
    return {qty, unit: entry.unit, isAssumed: false};
  }
  const quantity = product && convertEntryQuantity(entry, {...product, unit: product.defaultUnit});
  if (quantity) {
    return {...quantity, unit: product.defaultUnit};
  }
  const isWhole = Number.isInteger(qty);
  return {qty, unit: isWhole ? 'piece' : 'kg', isAssumed: !isWhole};
}
