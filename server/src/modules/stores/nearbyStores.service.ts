import type {Page} from '@gallihaat/models/pagination';
import {idSchema} from '@gallihaat/models/primitives';
import {
  isWithinDeliveryRadius,
  MAX_RADIUS_KM,
  type NearbyStore,
  type NearbyStoreQuery,
} from '@gallihaat/models/store';
import {sql, type SqlBool} from 'kysely';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import type {Ring} from '../../geo/ringSegments';
import {listSearchRings} from '../../geo/searchRings';
import {buildPage, decodeCursor} from '../../http/pagination';
import {buildTextFilter} from '../../search/textMatch';
import {listValidOffers} from '../offers/offers.service';
import {buildRingStores} from './ringStores';
import type {VisibleStore} from './storeAccess.service';
import {buildPublicStore} from './storeResponse';

const sortKeySchema = z.tuple([z.number().min(0).max(MAX_RADIUS_KM), idSchema]);

// Few stores match a name, so smaller rings would only add queries.
const NAME_SEARCH_RADII_KM = [2.5];

type NearbyStoreRow = VisibleStore & {distanceKm: number};

interface StoreFilter extends Pick<NearbyStoreQuery, 'category' | 'query'> {
  viewerId: string;
  cursorKey: z.infer<typeof sortKeySchema> | undefined;
}

/** The inner query reads only the index; the table is read for the selected stores alone. */
function selectStoresInRing(
  database: Database,
  ring: Ring,
  {category, query, viewerId, cursorKey}: StoreFilter,
  rowCount: number,
): Promise<NearbyStoreRow[]> {
  const categoryFilter = category ? sql`stores.category = ${category}` : sql`true`;
  const nameFilter = query ? buildTextFilter('stores.searchKey', query) : sql`true`;
  const ringStores = buildRingStores(ring, viewerId, sql`${categoryFilter} AND ${nameFilter}`);
  let nearestStores = database
    .selectFrom(ringStores.as('ringStores'))
    .select(['id', 'distanceKm'])
    .orderBy('distanceKm')
    .orderBy('id')
    .limit(rowCount);
  if (cursorKey) {
    nearestStores = nearestStores.where(sql<SqlBool>`(distance_km, id) > (${sql.join(cursorKey)})`);
  }
  return database
    .selectFrom(nearestStores.as('nearest'))
    .innerJoin('stores', 'stores.id', 'nearest.id')
    .selectAll('stores')
    .select('nearest.distanceKm')
    .orderBy('nearest.distanceKm')
    .orderBy('nearest.id')
    .$narrowType<{ownerId: string}>()
    .execute();
}

/** Stores by distance, without those of users whom `viewerId` has blocked. */
export async function listNearbyStores(
  {clock, database, settings}: ServiceContext,
  viewerId: string,
  {lat, lng, radiusKm, category, query, cursor, limit}: NearbyStoreQuery,
): Promise<Page<NearbyStore>> {
  const cursorKey = decodeCursor(cursor, sortKeySchema);
  const filter = {category, query, viewerId, cursorKey};
  const rows: NearbyStoreRow[] = [];
  const radiiKm = query ? NAME_SEARCH_RADII_KM : undefined;
  for (const ring of listSearchRings({lat, lng}, cursorKey?.[0] ?? 0, radiusKm, radiiKm)) {
    rows.push(...(await selectStoresInRing(database, ring, filter, limit + 1 - rows.length)));
    if (rows.length > limit) {
      break;
    }
  }

  const timestamp = clock.getTimestamp();
  const storeIds = rows.map(row => row.id);
  const offers = await listValidOffers(database, storeIds, timestamp);
  return buildPage(
    rows,
    limit,
    row => [row.distanceKm, row.id],
    row => {
      const storeOffers = offers.filter(offer => offer.storeId === row.id);
      return {
        ...buildPublicStore(settings, row, storeOffers, timestamp),
        distanceKm: row.distanceKm,
        isDeliveryAvailable: isWithinDeliveryRadius(row, row.distanceKm),
      };
    },
  );
}
