import type {Language} from '@gallihaat/models/language';
import type {Timestamp} from '@gallihaat/models/primitives';
import type {PriceSource, StoreItem} from '@gallihaat/models/storeItem';
import {sql, type SelectQueryBuilder} from 'kysely';
import type {Database, Tables} from '../../database/database';
import {prepareQuery, type Operand, type Operands} from '../../database/preparedQuery';
import {getLocalizedName} from '../../locales/localizedName';
import type {Settings} from '../../settings';
import {getMediaUrl} from '../media/media.service';
import type {ItemRow} from './itemWrites';

/** An item with the price that one buyer pays. */
export type PricedItem = ItemRow &
  Pick<StoreItem, 'resolvedPriceMinor' | 'priceSource' | 'priceExpiresAt'>;

type PricedItemQuery = SelectQueryBuilder<Tables, 'storeItems', PricedItem>;

interface PricedItemsRequest {
  storeId: string;
  buyerId: string;
  itemIds: string[];
  timestamp: Timestamp;
}

/**
 * Selects items with the price for `buyerId` at `timestamp`: an accepted proposal that has not
 * expired, else the customer's custom price, else the list price.
 */
export function selectPricedItems(
  database: Database,
  buyerId: Operand<string>,
  timestamp: Operand<Timestamp>,
): PricedItemQuery {
  return database
    .selectFrom('storeItems')
    .leftJoin('proposalPrices', join =>
      join
        .onRef('proposalPrices.storeItemId', '=', 'storeItems.id')
        .on('proposalPrices.buyerId', '=', buyerId)
        .on('proposalPrices.expiresAt', '>', timestamp),
    )
    .leftJoin('customers', join =>
      join
        .onRef('customers.storeId', '=', 'storeItems.storeId')
        .on('customers.buyerId', '=', buyerId),
    )
    .leftJoin('customPrices', join =>
      join
        .onRef('customPrices.customerId', '=', 'customers.id')
        .onRef('customPrices.storeItemId', '=', 'storeItems.id'),
    )
    .select([
      'storeItems.id',
      'storeItems.storeId',
      'storeItems.globalProductId',
      'storeItems.name',
      'storeItems.nameHi',
      'storeItems.nameMr',
      'storeItems.searchKey',
      'storeItems.searchTerms',
      'storeItems.category',
      'storeItems.priceMinor',
      'storeItems.unit',
      'storeItems.photoId',
      'storeItems.inStock',
      'storeItems.autoAdded',
      sql<number>`coalesce(
        proposal_prices.price_minor, custom_prices.price_minor, store_items.price_minor
      )`.as('resolvedPriceMinor'),
      sql<PriceSource>`CASE
        WHEN proposal_prices.price_minor IS NOT NULL THEN 'proposal'
        WHEN custom_prices.price_minor IS NOT NULL THEN 'custom'
        ELSE 'list'
      END`.as('priceSource'),
      'proposalPrices.expiresAt as priceExpiresAt',
    ]) as PricedItemQuery;
}

const findPricedItems = prepareQuery(
  (database, {storeId, buyerId, itemIds, timestamp}: Operands<PricedItemsRequest>) =>
    selectPricedItems(database, buyerId, timestamp)
      .where('storeItems.storeId', '=', storeId)
      .where('storeItems.id', '=', sql<string>`ANY (${itemIds})`),
);

/** Maps each of `itemIds` that `storeId` has to the item, priced for `buyerId`. */
export async function loadPricedItems(
  database: Database,
  request: PricedItemsRequest,
): Promise<Map<string, PricedItem>> {
  const items = request.itemIds.length > 0 ? await findPricedItems(database, request) : [];
  return new Map(items.map(item => [item.id, item]));
}

export function buildItemResponse(
  settings: Settings,
  item: PricedItem,
  language: Language,
): StoreItem {
  return {
    id: item.id,
    storeId: item.storeId,
    globalProductId: item.globalProductId,
    name: getLocalizedName(item, language),
    category: item.category,
    priceMinor: item.priceMinor,
    unit: item.unit,
    photoUrl: getMediaUrl(settings, item.photoId),
    inStock: item.inStock,
    autoAdded: item.autoAdded,
    resolvedPriceMinor: item.resolvedPriceMinor,
    priceSource: item.priceSource,
    priceExpiresAt: item.priceExpiresAt,
  };
}
