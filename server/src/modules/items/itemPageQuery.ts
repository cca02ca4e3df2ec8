import type {Language} from '@gallihaat/models/language';
import type {Timestamp} from '@gallihaat/models/primitives';
import {storeItemSchema, type ItemFilters} from '@gallihaat/models/storeItem';
import {sql, type Expression} from 'kysely';
import type {Database} from '../../database/database';
import {prepareQuery, type Operands} from '../../database/preparedQuery';
import {buildRowLimit, selectSerializedPage} from '../../http/serializedPage';
import {buildLocalizedName} from '../../locales/localizedName';
import {buildKeyRank} from '../../search/textMatch';
import {buildMediaUrl} from '../media/media.service';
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
  limit: number;
  language: Language;
  mediaUrlTemplate: string;
}

/** Sorts by `sortGroup`, which is the category or a search's text rank, and then by name. */
function selectPageRows(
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
    .limit(buildRowLimit(request.limit));
}

export const loadItemPage = prepareQuery((database, request: Operands<ItemPageRequest>) =>
  selectSerializedPage(database, {
    itemSchema: storeItemSchema,
    rows: selectPageRows(database, request),
    computedFields: {
      name: buildLocalizedName(request.language),
      photoUrl: buildMediaUrl(request.mediaUrlTemplate, 'photoId'),
    },
    sortColumns: ['sortGroup', 'searchKey', 'id'],
    limit: request.limit,
  }),
);
