import type {Timestamp} from '@gallihaat/models/primitives';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {Database, Row} from '../../database/database';
import type {Ring} from '../../geo/ringSegments';
import type {CursorKey} from '../../http/pagination';
import {buildTextRank} from '../../search/textMatch';
import {selectPricedItems, type PricedItem} from '../items/itemPrices.service';
import {buildRingStores} from '../stores/ringStores';
import type {ResultTier} from './resultTiers';

interface Match {
  id: string;
  distanceKm: number;
  textRank: number;
}

export type MatchedItem = PricedItem &
  Match &
  Pick<Row<'stores'>, 'isOpen' | 'hours'> & {storeName: string};

interface RingSearch {
  ring: Ring;
  buyerId: string;
  timestamp: Timestamp;
  query: string;
  tier: ResultTier;
  /** When it is undefined, every store of `ring` is a candidate. */
  candidateStoreIds: string[] | undefined;
  /** Distance, store id, text rank, search key and item id of the last row of the previous page. */
  cursorKey: CursorKey | undefined;
  rowCount: number;
}

/**
 * The stores are sorted before their items are read, so the scan ends with the store that completes
 * `rowCount` matches. Sorting by item here would make PostgreSQL read every store of the ring.
 */
function buildMatchQuery({
  ring,
  buyerId,
  query,
  tier,
  candidateStoreIds,
  cursorKey,
  rowCount,
}: RingSearch): RawBuilder<Match> {
  const isCandidate = candidateStoreIds
    ? sql<SqlBool>`stores.id = ANY (${candidateStoreIds})`
    : sql<SqlBool>`true`;
  const textRank = buildTextRank('storeItems.searchTerms', query);
  const sortKey = sql`nearby.distance_km, nearby.id, ${textRank}, search_key, store_items.id`;
  const cursorFilter = cursorKey ? sql`(${sortKey}) > (${sql.join(cursorKey)})` : sql`true`;
  return sql`(
    SELECT items.id, nearby.distance_km, items.text_rank
    FROM (
      SELECT id, distance_km FROM ${buildRingStores(ring, buyerId, isCandidate)} AS stores
      ORDER BY distance_km, id
    ) AS nearby
    CROSS JOIN LATERAL (
      SELECT id, search_key, ${textRank} AS text_rank FROM store_items
      WHERE ${tier.storeFilter} AND in_stock AND ${cursorFilter}
      ORDER BY text_rank, search_key, id
      LIMIT ${rowCount}
    ) AS items
    ORDER BY nearby.distance_km, nearby.id
    FETCH FIRST ${rowCount} ROWS WITH TIES
  )`;
}

/** The nearest in-stock matches in a ring, priced for the buyer. */
export function listRingMatches(database: Database, search: RingSearch): Promise<MatchedItem[]> {
  return selectPricedItems(database, search.buyerId, search.timestamp)
    .innerJoin(buildMatchQuery(search).as('matches'), 'matches.id', 'storeItems.id')
    .innerJoin('stores', 'stores.id', 'storeItems.storeId')
    .select(['matches.distanceKm', 'matches.textRank'])
    .select(['stores.name as storeName', 'stores.isOpen', 'stores.hours'])
    .orderBy(sql`distance_km, stores.id, text_rank, store_items.search_key, store_items.id`)
    .limit(search.rowCount)
    .execute();
}
