import {itemCategorySchema} from '@gallihaat/models/categories';
import {idSchema} from '@gallihaat/models/primitives';
import type {CategoryCount, ItemQuery, StoreItem} from '@gallihaat/models/storeItem';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import type {Caller} from '../../http/httpApp';
import {decodeCursor} from '../../http/pagination';
import {isEmptyPage, readSerializedPage, type SerializedPage} from '../../http/serializedPage';
import {buildKeyVariants} from '../../search/searchKey';
import {listWordPrefixes, textRankSchema} from '../../search/textMatch';
import {getMediaUrlTemplate} from '../media/media.service';
import {requireStore} from '../stores/storeAccess.service';
import {loadItemPage} from './itemPageQuery';
import {buildItemResponse, loadPricedItems} from './itemPrices.service';
import {buildWordTemplate, searchKeySchema} from './itemTextFilter';

const categoryCursorSchema = z.tuple([itemCategorySchema, searchKeySchema, idSchema]);
const rankCursorSchema = z.tuple([textRankSchema, searchKeySchema, idSchema]);

/** Lists by category and name, or by relevance with `query`. A non-empty page is one statement. */
export async function listItems(
  {database, clock, settings}: ServiceContext,
  caller: Caller,
  storeId: string,
  {query, cursor, limit, ...columnFilters}: ItemQuery,
): Promise<SerializedPage> {
  const cursorKey = query
    ? decodeCursor(cursor, rankCursorSchema)
    : decodeCursor(cursor, categoryCursorSchema);
  const [cursorGroup, cursorSearchKey, cursorId] = cursorKey ?? [];
  const rows = await loadItemPage(database, {
    storeId,
    buyerId: caller.userId,
    timestamp: clock.getTimestamp(),
    cursorGroup,
    cursorSearchKey,
    cursorId,
    limit,
    language: caller.language,
    mediaUrlTemplate: getMediaUrlTemplate(settings),
    ...columnFilters,
    ...(query && {
      wordTemplate: buildWordTemplate(listWordPrefixes(query)),
      queryKeys: buildKeyVariants(query),
    }),
  });

  const page = readSerializedPage(rows);
  if (isEmptyPage(page)) {
    await requireStore(database, storeId);
  }
  return page;
}

/** Those of `itemIds` that `storeId` has, in that order, as `caller` sees them. */
export async function findItems(
  {database, clock, settings}: ServiceContext,
  caller: Caller,
  storeId: string,
  itemIds: string[],
): Promise<StoreItem[]> {
  const itemsById = await loadPricedItems(database, {
    storeId,
    buyerId: caller.userId,
    itemIds,
    timestamp: clock.getTimestamp(),
  });
  return itemIds
    .flatMap(itemId => itemsById.get(itemId) ?? [])
    .map(item => buildItemResponse(settings, item, caller.language));
}

export async function getItem(
  context: ServiceContext,
  caller: Caller,
  storeId: string,
  itemId: string,
): Promise<StoreItem> {
  const [item] = await findItems(context, caller, storeId, [itemId]);
  if (!item) {
    throw new ApiError('NOT_FOUND', `Item ${itemId} does not exist in store ${storeId}`);
  }
  return item;
}

/** The categories in which `storeId` has items, in catalog order. */
export function listCategoryCounts(database: Database, storeId: string): Promise<CategoryCount[]> {
  return database
    .selectFrom('storeItems')
    .select(({fn}) => [
      'category',
      fn.countAll<number>().as('itemCount'),
      fn.countAll<number>().filterWhere('inStock', '=', false).as('outOfStockCount'),
      fn.countAll<number>().filterWhere('autoAdded', '=', true).as('autoAddedCount'),
    ])
    .where('storeId', '=', storeId)
    .groupBy('category')
    .orderBy('category')
    .execute();
}
