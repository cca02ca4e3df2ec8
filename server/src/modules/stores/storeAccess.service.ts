import type {Database, Row} from '../../database/database';
import {prepareQuery, type Operands} from '../../database/preparedQuery';
import {ApiError} from '../../http/apiError';

/** A store that is not hidden, which therefore has an owner. */
export type VisibleStore = Row<'stores'> & {ownerId: string};

/** For prepared queries, which cannot select `*`. */
export const STORE_COLUMNS = [
  'stores.id',
  'stores.ownerId',
  'stores.name',
  'stores.searchKey',
  'stores.category',
  'stores.photoId',
  'stores.lat',
  'stores.lng',
  'stores.deliveryRadiusKm',
  'stores.upiId',
  'stores.hours',
  'stores.creditAllowed',
  'stores.shipsByCourier',
  'stores.isOpen',
  'stores.createdAt',
  'stores.hiddenAt',
] as const;

const findVisibleStores = prepareQuery((database, {storeId}: Operands<{storeId: string}>) =>
  database
    .selectFrom('stores')
    .select(STORE_COLUMNS)
    .where('id', '=', storeId)
    .where('hiddenAt', 'is', null)
    .$narrowType<{ownerId: string}>(),
);

export async function requireStore(database: Database, storeId: string): Promise<VisibleStore> {
  const [store] = await findVisibleStores(database, {storeId});
  if (!store) {
    throw new ApiError('NOT_FOUND', `Store ${storeId} does not exist`);
  }
  return store;
}

export async function requireOwnedStore(
  database: Database,
  storeId: string,
  userId: string,
): Promise<VisibleStore> {
  const store = await requireStore(database, storeId);
  if (store.ownerId !== userId) {
    throw new ApiError('FORBIDDEN', `User ${userId} does not own store ${storeId}`);
  }
  return store;
}
