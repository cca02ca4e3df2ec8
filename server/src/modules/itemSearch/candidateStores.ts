import {sql} from 'kysely';
import type {Database} from '../../database/database';
import type {Ring} from '../../geo/ringSegments';
import {buildSegmentStores} from '../stores/ringStores';
import type {ResultTier} from './resultTiers';

export const MAX_AREA_MATCH_COUNT = 500;

/**
 * The stores with an in-stock match in the areas of `ring`, found by one index lookup per area.
 * Undefined when matches are so common that reading the nearest stores fills a page sooner.
 */
export async function findCandidateStoreIds(
  database: Database,
  ring: Ring,
  {areaFilter}: ResultTier,
): Promise<string[] | undefined> {
  const rowCount = MAX_AREA_MATCH_COUNT + 1;
  const {rows} = await sql<{storeId: string}>`
    SELECT items.store_id
    FROM (SELECT DISTINCT get_area(lat, lng) AS area FROM ${buildSegmentStores(ring)}) AS areas
    CROSS JOIN LATERAL (
      SELECT store_id FROM store_items WHERE ${areaFilter} AND in_stock LIMIT ${rowCount}
    ) AS items
    LIMIT ${rowCount}
  `.execute(database);
  return rows.length > MAX_AREA_MATCH_COUNT ? undefined : rows.map(row => row.storeId);
}
