import type {Timestamp} from '@gallihaat/models/primitives';
import type {ItemFilters} from '@gallihaat/models/storeItem';
import {sql, type Expression} from 'kysely';
import type {Database} from '../../database/database';
import {prepareListQuery} from '../../database/preparedListQuery';
import type {Operands} from '../../database/preparedQuery';
import {buildKeyRank} from '../../search/textMatch';
import {selectPricedItems, type PricedItem} from './itemPrices.service';
import {buildItemWordFilter} from './itemTextFilter';

interface ItemPageRequest extends Omit<ItemFilters, 'query'> {
  storeId: string;
  buyerId: string;
  timestamp: Timestamp;
  /** Both are set for a search. */
  wordTemplate?: string;
  queryKeys?: string[];
  /** The sort key of the previous page's last item. */
  cursorGroup?: string | number;
  cursorSearchKey?: string;
  cursorId?: string;
  rowCount: number;
}

/** Sorts by `sortGroup`, which is the category or a search's text rank, and then by name. */
function selectItemPage(
  database: Database,
  request: Operands<ItemPageRequest>,
): Expression<PricedItem & {sortGroup: string | number}> {
  const {storeId, category, inStock, autoAdded, wordTemplate, queryKeys} = request;
  const {cursorGroup, cursorSearchKey, cursorId} = request;
  const sortGroup = queryKeys
    ? buildKeyRank('storeItems.searchTerms', queryKeys)
    : sql`store_items.category`;
  const tiebreaker = sql`store_items.search_key, store_items.id`;

  return selectPricedItems(database, request.buyerId, request.timestamp)
    .select(sql<string | number>`${sortGroup}`.as('sortGroup'))
    .where(sql<boolean>`EXISTS (SELECT FROM stores WHERE id = ${storeId} AND hidden_at IS NULL)`)
    .where(eb =>
      wordTemplate
        ? buildItemWordFilter(storeId, wordTemplate)
        : eb('storeItems.storeId', '=', storeId),
    )
    .where(eb => eb.and({category, inStock, autoAdded}))
    .$if(cursorId !== undefined, query =>
      query.where(
        sql<boolean>`(${sortGroup}, ${tiebreaker}) > (${cursorGroup}, ${cursorSearchKey}, ${cursorId})`,
      ),
    )
    .orderBy(sql`sort_group, ${tiebreaker}`)
    .limit(request.rowCount);
}

export const loadItemPage = prepareListQuery(selectItemPage, [
  'id',
  'storeId',
  'globalProductId',
  'name',
  'nameHi',
  'nameMr',
  'searchKey',
  'category',
  'priceMinor',
  'unit',
  'photoId',
  'inStock',
  'autoAdded',
  'resolvedPriceMinor',
  'priceSource',
  'priceExpiresAt',
  'sortGroup',
]);
