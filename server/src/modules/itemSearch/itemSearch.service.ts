import type {NearbyItem, NearbyItemQuery} from '@gallihaat/models/itemSearch';
import {isWithinHours} from '@gallihaat/models/openingHours';
import type {Page} from '@gallihaat/models/pagination';
import {idSchema} from '@gallihaat/models/primitives';
import {MAX_RADIUS_KM} from '@gallihaat/models/store';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import {listSearchRings} from '../../geo/searchRings';
import type {Caller} from '../../http/httpApp';
import {buildPage, decodeCursor} from '../../http/pagination';
import {textRankSchema} from '../../search/textMatch';
import {buildItemResponse} from '../items/itemPrices.service';
import {searchKeySchema} from '../items/itemTextFilter';
import {findCandidateStoreIds} from './candidateStores';
import {listResultTiers} from './resultTiers';
import {listRingMatches, type MatchedItem} from './ringMatches';

const cursorSchema = z.tuple([
  z.int().min(0).max(1),
  z.number().min(0).max(MAX_RADIUS_KM),
  idSchema,
  textRankSchema,
  searchKeySchema,
  idSchema,
]);

/** In-stock items of the stores in the radius, by tier and then by distance. */
export async function searchNearbyItems(
  {database, clock, settings}: ServiceContext,
  caller: Caller,
  {lat, lng, radiusKm, query, cursor, limit}: NearbyItemQuery,
): Promise<Page<NearbyItem>> {
  const timestamp = clock.getTimestamp();
  const cursorKey = decodeCursor(cursor, cursorSchema);
  const firstTierIndex = cursorKey?.[0] ?? 0;
  const searches = (await listResultTiers(database, query)).flatMap((tier, tierIndex) => {
    const tierCursorKey = tierIndex === firstTierIndex ? cursorKey : undefined;
    const minKm = tierCursorKey?.[1] ?? 0;
    const rings = tierIndex < firstTierIndex ? [] : listSearchRings({lat, lng}, minKm, radiusKm);
    return rings.map((ring, ringIndex) => ({
      tier,
      tierIndex,
      ring,
      ringIndex,
      cursorKey: tierCursorKey?.slice(1),
    }));
  });

  const rows: (MatchedItem & {tierIndex: number})[] = [];
  for (const {tierIndex, ringIndex, ...search} of searches) {
    // The first ring has few stores, and they fill the page unless the item is rare.
    const candidateStoreIds =
      ringIndex === 0 ? undefined : await findCandidateStoreIds(database, search.ring, search.tier);
    if (candidateStoreIds?.length === 0) {
      continue;
    }
    const matches = await listRingMatches(database, {
      ...search,
      candidateStoreIds,
      buyerId: caller.userId,
      timestamp,
      query,
      rowCount: limit + 1 - rows.length,
    });
    rows.push(...matches.map(match => ({...match, tierIndex})));
    if (rows.length > limit) {
      break;
    }
  }

  return buildPage(
    rows,
    limit,
    row => [row.tierIndex, row.distanceKm, row.storeId, row.textRank, row.searchKey, row.id],
    row => ({
      ...buildItemResponse(settings, row, caller.language),
      storeName: row.storeName,
      isStoreOpenNow: row.isOpen && isWithinHours(row.hours, timestamp),
      distanceKm: row.distanceKm,
    }),
  );
}
