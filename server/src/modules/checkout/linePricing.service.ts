import type {Timestamp} from '@gallihaat/models/primitives';
import {calculateLineTotal, isQuantityValidForUnit} from '@gallihaat/models/quantity';
import type {LineInput, QuoteInput, QuoteLine, UnavailableReason} from '@gallihaat/models/quote';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import type {Caller} from '../../http/httpApp';
import {getLocalizedName, type LocalizedNames} from '../../locales/localizedName';
import {loadPricedItems, type PricedItem} from '../items/itemPrices.service';
import {findProductsByIds} from '../products/products.service';

/** A quote line with its name in every language, as an order stores it. */
export type PricedLine = Omit<QuoteLine, 'photoUrl'> & LocalizedNames & {photoId: string | null};

const REMOVED_ITEM_NAMES: LocalizedNames = {name: '', nameHi: null, nameMr: null};

function buildUnpricedLine(line: LineInput, {name, nameHi, nameMr}: LocalizedNames): PricedLine {
  return {
    storeItemId: line.storeItemId ?? null,
    globalProductId: line.globalProductId ?? null,
    requestText: line.requestText ?? null,
    name,
    nameHi,
    nameMr,
    category: 'other',
    photoId: null,
    qty: line.qty,
    unit: line.unit ?? 'piece',
    note: line.note ?? '',
    unitPriceMinor: null,
    lineTotalMinor: null,
    listPriceMinor: null,
    priceSource: null,
    priceExpiresAt: null,
    isUnavailable: false,
    unavailableReason: null,
  };
}

function markUnavailable(line: PricedLine, unavailableReason: UnavailableReason): PricedLine {
  return {...line, isUnavailable: true, unavailableReason};
}

function buildItemLine(line: LineInput, item: PricedItem, caller: Caller): PricedLine {
  const unit = line.unit ?? item.unit;
  const unpricedLine = {
    ...buildUnpricedLine({...line, unit}, item),
    category: item.category,
    photoId: item.photoId,
  };
  if (!item.inStock) {
    return markUnavailable(unpricedLine, 'out_of_stock');
  }
  if (unit !== item.unit) {
    return markUnavailable(unpricedLine, 'unit_changed');
  }
  if (!isQuantityValidForUnit(line.qty, unit)) {
    throw new ApiError(
      'ITEM_QUANTITY_NOT_WHOLE',
      `Item ${item.id}: qty ${line.qty} is fractional for unit "${unit}"`,
      {values: {name: getLocalizedName(item, caller.language)}},
    );
  }
  return {
    ...unpricedLine,
    globalProductId: item.globalProductId,
    unitPriceMinor: item.resolvedPriceMinor,
    lineTotalMinor: calculateLineTotal(line.qty, item.resolvedPriceMinor),
    listPriceMinor: item.priceMinor,
    priceSource: item.priceSource,
    priceExpiresAt: item.priceExpiresAt,
  };
}

/** Prices `lines` for the caller. An item of another store is reported like a deleted one. */
export async function priceLines(
  database: Database,
  caller: Caller,
  {storeId, lines}: QuoteInput,
  timestamp: Timestamp,
): Promise<PricedLine[]> {
  const itemIds = lines.flatMap(line => line.storeItemId ?? []);
  const productIds = lines.flatMap(line => line.globalProductId ?? []);
  const items = await loadPricedItems(database, {
    storeId,
    buyerId: caller.userId,
    itemIds,
    timestamp,
  });
  const products = await findProductsByIds(database, productIds);

  return lines.map(line => {
    const item = line.storeItemId && items.get(line.storeItemId);
    if (item) {
      return buildItemLine(line, item, caller);
    }
    const product = line.globalProductId && products.get(line.globalProductId);
    if (product) {
      return buildUnpricedLine(line, product);
    }
    if (line.requestText) {
      return buildUnpricedLine(line, {name: line.requestText, nameHi: null, nameMr: null});
    }
    return markUnavailable(buildUnpricedLine(line, REMOVED_ITEM_NAMES), 'removed');
  });
}
