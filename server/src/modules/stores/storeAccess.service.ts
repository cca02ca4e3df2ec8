import type {Database, Row} from '../../database/database';
import {ApiError} from '../../http/apiError';

/** A store that is not hidden, which therefore has an owner. */
export type VisibleStore = Row<'stores'> & {ownerId: string};

export async function requireStore(database: Database, storeId: string): Promise<VisibleStore> {
  const store = await database
    .selectFrom('stores')
    .selectAll()
    .where('id', '=', storeId)
    .where('hiddenAt', 'is', null)
    .$narrowType<{ownerId: string}>()
    .executeTakeFirst();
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
