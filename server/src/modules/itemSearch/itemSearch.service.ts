import type {NearbyItem, NearbyItemQuery} from '@gallihaat/models/itemSearch';
import {isWithinHours} from '@gallihaat/models/openingHours';
import type {Page} from '@gallihaat/models/pagination';
import {idSchema} from '@gallihaat/models/primitives';
import {MAX_RADIUS_KM} from '@gallihaat/models/store';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {listSearchRings} from '../../geo/searchRings';
import type {Caller} from '../../http/httpApp';
import {buildPage, decodeCursor} from '../../http/pagination';
import {textRankSchema} from '../../search/textMatch';
import {buildItemResponse} from '../items/itemPrices.service';
import {buildItemTextFilter, searchKeySchema} from '../items/itemTextFilter';
import {findProductsByNames} from '../products/products.service';
import {listRingMatches, type MatchedItem} from './ringMatches';

const cursorSchema = z.tuple([
  z.int().min(0).max(1),
  z.number().min(0).max(MAX_RADIUS_KM),
  idSchema,
  textRankSchema,
  searchKeySchema,
  idSchema,
]);

/**
 * One filter per tier of results. When `query` names a product, every store's items of that product
 * come first, so that the nearest store's milk biscuits do not precede the next store's milk.
 */
async function listTierFilters(database: Database, query: string): Promise<RawBuilder<SqlBool>[]> {
  const textFilter = buildItemTextFilter(sql.ref('nearby.id'), query);
  const product = (await findProductsByNames(database, [query])).get(query);
  if (!product) {
    return [textFilter];
  }
  return [
    sql`store_id = nearby.id AND global_product_id = ${product.id}`,
    sql`${textFilter} AND global_product_id IS DISTINCT FROM ${product.id}`,
  ];
}

/** In-stock items of the stores in the radius, by tier and then by distance. */
export async function searchNearbyItems(
  {database, clock, settings}: ServiceContext,
  caller: Caller,
  {lat, lng, radiusKm, query, cursor, limit}: NearbyItemQuery,
): Promise<Page<NearbyItem>> {
  const timestamp = clock.getTimestamp();
  const cursorKey = decodeCursor(cursor, cursorSchema);
  const firstTier = cursorKey?.[0] ?? 0;
  const searches = (await listTierFilters(database, query)).flatMap((itemFilter, tier) => {
    const tierCursorKey = tier === firstTier ? cursorKey : undefined;
    const rings =
      tier < firstTier ? [] : listSearchRings({lat, lng}, tierCursorKey?.[1] ?? 0, radiusKm);
    return rings.map(ring => ({tier, ring, itemFilter, cursorKey: tierCursorKey?.slice(1)}));
  });

  const rows: (MatchedItem & {tier: number})[] = [];
  for (const {tier, ...search} of searches) {
    const rowCount = limit + 1 - rows.length;
    const matches = await listRingMatches(database, {
      ...search,
      buyerId: caller.userId,
      timestamp,
      query,
      rowCount,
    });
    rows.push(...matches.map(match => ({...match, tier})));
    if (rows.length > limit) {
      break;
    }
  }

  return buildPage(
    rows,
    limit,
    row => [row.tier, row.distanceKm, row.storeId, row.textRank, row.searchKey, row.id],
    row => ({
      ...buildItemResponse(settings, row, caller.language),
      storeName: row.storeName,
      isStoreOpenNow: row.isOpen && isWithinHours(row.hours, timestamp),
      distanceKm: row.distanceKm,
    }),
  );
}
