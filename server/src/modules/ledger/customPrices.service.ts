import type {CustomerParams, CustomPrice, CustomPriceParams} from '@gallihaat/models/customer';
import type {Language} from '@gallihaat/models/language';
import type {Page, PageQuery} from '@gallihaat/models/pagination';
import {idSchema} from '@gallihaat/models/primitives';
import {sql, type SqlBool} from 'kysely';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import type {Database, Row} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {buildPage, decodeCursor} from '../../http/pagination';
import {getLocalizedName} from '../../locales/localizedName';
import type {Settings} from '../../settings';
import {searchKeySchema} from '../items/itemTextFilter';
import {getMediaUrl} from '../media/media.service';
import {
  assertNotArchived,
  lockCustomer,
  requireCustomer,
  type CustomerRow,
} from './customerAccess.service';

const itemCursorSchema = z.tuple([searchKeySchema, idSchema]);

function mapCustomPrice(
  settings: Settings,
  customer: CustomerRow,
  item: Row<'storeItems'> & {customPriceMinor: number},
  language: Language,
): CustomPrice {
  return {
    storeId: customer.storeId,
    buyerId: customer.buyerId,
    storeItemId: item.id,
    priceMinor: item.customPriceMinor,
    listPriceMinor: item.priceMinor,
    name: getLocalizedName(item, language),
    unit: item.unit,
    category: item.category,
    photoUrl: getMediaUrl(settings, item.photoId),
  };
}

export async function listCustomPrices(
  {database, settings}: ServiceContext,
  params: CustomerParams,
  {cursor, limit}: PageQuery,
  language: Language,
): Promise<Page<CustomPrice>> {
  const cursorKey = decodeCursor(cursor, itemCursorSchema);
  const customer = await requireCustomer(database, params);
  let query = database
    .selectFrom('customPrices')
    .innerJoin('storeItems', 'storeItems.id', 'customPrices.storeItemId')
    .selectAll('storeItems')
    .select('customPrices.priceMinor as customPriceMinor')
    .where('customerId', '=', customer.id)
    .orderBy('searchKey')
    .orderBy('id')
    .limit(limit + 1);
  if (cursorKey) {
    query = query.where(sql<SqlBool>`(search_key, id) > (${sql.join(cursorKey)})`);
  }
  return buildPage(
    await query.execute(),
    limit,
    item => [item.searchKey, item.id],
    item => mapCustomPrice(settings, customer, item, language),
  );
}

/** The lock holds off a deletion or a unit change, both of which clear the item's custom prices. */
async function lockItem(
  transaction: Database,
  {storeId, itemId}: CustomPriceParams,
): Promise<Row<'storeItems'>> {
  const item = await transaction
    .selectFrom('storeItems')
    .selectAll()
    .where('id', '=', itemId)
    .where('storeId', '=', storeId)
    .forShare()
    .executeTakeFirst();
  if (!item) {
    throw new ApiError('NOT_FOUND', `Store ${storeId} has no item ${itemId}`);
  }
  return item;
}

export function setCustomPrice(
  {database, settings}: ServiceContext,
  params: CustomPriceParams,
  priceMinor: number,
  language: Language,
): Promise<CustomPrice> {
  return database.transaction().execute(async transaction => {
    const customer = await lockCustomer(transaction, params);
    assertNotArchived(customer);
    if (!customer.buyerId) {
      throw new ApiError('CUSTOMER_NOT_REGISTERED', `Customer ${customer.id} has no buyerId`);
    }
    const item = await lockItem(transaction, params);
    await transaction
      .insertInto('customPrices')
      .values({customerId: customer.id, storeItemId: item.id, priceMinor})
      .onConflict(conflict =>
        conflict.columns(['customerId', 'storeItemId']).doUpdateSet({priceMinor}),
      )
      .execute();
    return mapCustomPrice(settings, customer, {...item, customPriceMinor: priceMinor}, language);
  });
}

/** Returns the price that applies afterwards, which is the list price. Repeating it is harmless. */
export function deleteCustomPrice(
  {database, settings}: ServiceContext,
  params: CustomPriceParams,
  language: Language,
): Promise<CustomPrice> {
  return database.transaction().execute(async transaction => {
    const customer = await lockCustomer(transaction, params);
    assertNotArchived(customer);
    const item = await lockItem(transaction, params);
    await transaction
      .deleteFrom('customPrices')
      .where('customerId', '=', customer.id)
      .where('storeItemId', '=', item.id)
      .execute();
    const customPriceMinor = item.priceMinor;
    return mapCustomPrice(settings, customer, {...item, customPriceMinor}, language);
  });
}
