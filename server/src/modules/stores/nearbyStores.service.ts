import type {Page} from '@gallihaat/models/pagination';
import {idSchema} from '@gallihaat/models/primitives';
import {
  isWithinDeliveryRadius,
  MAX_RADIUS_KM,
  type NearbyStore,
  type NearbyStoreQuery,
} from '@gallihaat/models/store';
import {sql, type AliasedRawBuilder, type SqlBool} from 'kysely';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {buildDistanceKm} from '../../geo/distance';
import {
  BANDS_PER_DEGREE,
  listRingSegments,
  type BandSegment,
  type Ring,
} from '../../geo/ringSegments';
import {listSearchRings} from '../../geo/searchRings';
import {buildPage, decodeCursor} from '../../http/pagination';
import {buildTextFilter} from '../../search/textMatch';
import {listValidOffers} from '../offers/offers.service';
import type {VisibleStore} from './storeAccess.service';
import {buildPublicStore} from './storeResponse';

const sortKeySchema = z.tuple([z.number().min(0).max(MAX_RADIUS_KM), idSchema]);

type NearbyStoreRow = VisibleStore & {distanceKm: number};

interface StoreFilter extends Pick<NearbyStoreQuery, 'category' | 'query'> {
  viewerId: string;
  cursorKey: z.infer<typeof sortKeySchema> | undefined;
}

function buildSegmentTable(ring: Ring): AliasedRawBuilder<BandSegment, 'segments'> {
  const segments = listRingSegments(ring);
  return sql<BandSegment>`unnest(
    ${segments.map(segment => segment.band)}::float8[],
    ${segments.map(segment => segment.minLng)}::float8[],
    ${segments.map(segment => segment.maxLng)}::float8[]
  )`.as<'segments'>(sql`segments (band, min_lng, max_lng)`);
}

/** The inner query reads only the index; the table is read for the selected stores alone. */
function selectStoresInRing(
  database: Database,
  ring: Ring,
  {category, query, viewerId, cursorKey}: StoreFilter,
  rowCount: number,
): Promise<NearbyStoreRow[]> {
  const distanceKm = buildDistanceKm('stores', ring.origin);
  const blockedUserIds = database
    .selectFrom('userBlocks')
    .select('blockedId')
    .where('blockerId', '=', viewerId);
  let nearestStores = database
    .selectFrom(buildSegmentTable(ring))
    .innerJoin('stores', join =>
      join
        .onRef(sql`floor(stores.lat * ${sql.lit(BANDS_PER_DEGREE)})`, '=', 'segments.band')
        .onRef('stores.lng', '>=', 'segments.minLng')
        .onRef('stores.lng', '<=', 'segments.maxLng'),
    )
    .select(['stores.id', distanceKm.as('distanceKm')])
    .where('stores.hiddenAt', 'is', null)
    .where('stores.ownerId', 'not in', blockedUserIds)
    .where(distanceKm, '>', ring.innerKm)
    .where(distanceKm, '<=', ring.outerKm)
    .orderBy('distanceKm')
    .orderBy('stores.id')
    .limit(rowCount);
  if (category) {
    nearestStores = nearestStores.where('stores.category', '=', category);
  }
  if (query) {
    nearestStores = nearestStores.where(buildTextFilter('stores.searchKey', query));
  }
  if (cursorKey) {
    nearestStores = nearestStores.where(
      sql<SqlBool>`(${distanceKm}, stores.id) > (${sql.join(cursorKey)})`,
    );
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
  for (const ring of listSearchRings({lat, lng}, cursorKey?.[0] ?? 0, radiusKm)) {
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
