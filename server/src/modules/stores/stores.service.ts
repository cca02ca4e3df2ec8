import type {Timestamp} from '@gallihaat/models/primitives';
import type {CreateStoreInput, Store, UpdateStoreInput} from '@gallihaat/models/store';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {buildSearchTerms} from '../../search/searchKey';
import {resolvePhotoId} from '../media/media.service';
import {listValidOffers} from '../offers/offers.service';
import {requireOwnedStore, requireStore, type VisibleStore} from './storeAccess.service';
import {buildPublicStore} from './storeResponse';

async function buildStoreForViewer(
  {clock, database, settings}: ServiceContext,
  store: VisibleStore,
  viewerId: string | null,
): Promise<Store> {
  const timestamp = clock.getTimestamp();
  const offers = await listValidOffers(database, [store.id], timestamp);
  const publicStore = buildPublicStore(settings, store, offers, timestamp);
  return viewerId === store.ownerId ? {...publicStore, upiId: store.upiId} : publicStore;
}

/** `viewerId` is null for a visitor who is not signed in. */
export async function getStore(
  context: ServiceContext,
  storeId: string,
  viewerId: string | null,
): Promise<Store> {
  return buildStoreForViewer(context, await requireStore(context.database, storeId), viewerId);
}

/** Serializes with account deletion and suspension, neither of which may miss a new store. */
async function lockActiveUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('suspendedAt', 'is', null)
    .forShare()
    .executeTakeFirstOrThrow(
      () => new ApiError('UNAUTHENTICATED', `User ${userId} is deleted or suspended`),
    );
}

export async function createStore(
  context: ServiceContext,
  ownerId: string,
  {photoUrl, hours, ...fields}: CreateStoreInput,
): Promise<Store> {
  const photoId = await resolvePhotoId(context, ownerId, photoUrl);
  const store = await context.database.transaction().execute(async transaction => {
    await lockActiveUser(transaction, ownerId);
    return transaction
      .insertInto('stores')
      .values({
        ...fields,
        ownerId,
        photoId,
        searchKey: buildSearchTerms([fields.name]),
        hours: JSON.stringify(hours),
        createdAt: context.clock.getTimestamp(),
      })
      .onConflict(conflict => conflict.column('ownerId').doNothing())
      .returningAll()
      .$narrowType<{ownerId: string}>()
      .executeTakeFirst();
  });
  if (!store) {
    throw new ApiError('STORE_ALREADY_EXISTS', `User ${ownerId} already owns a store`);
  }
  return buildStoreForViewer(context, store, ownerId);
}

export async function updateStore(
  context: ServiceContext,
  storeId: string,
  userId: string,
  input: UpdateStoreInput,
): Promise<Store> {
  await requireOwnedStore(context.database, storeId, userId);
  if (Object.keys(input).length > 0) {
    const {photoUrl, hours, ...fields} = input;
    await context.database
      .updateTable('stores')
      .set({
        ...fields,
        searchKey: fields.name && buildSearchTerms([fields.name]),
        photoId: await resolvePhotoId(context, userId, photoUrl),
        hours: hours && JSON.stringify(hours),
      })
      .where('id', '=', storeId)
      // A concurrent deletion erases personal data, which this update must not write back.
      .where('hiddenAt', 'is', null)
      .execute();
  }
  return getStore(context, storeId, userId);
}

/** Hides the store and erases its owner's data. The name stays for its buyers' past orders. */
export async function markStoreDeleted(
  transaction: Database,
  storeId: string,
  timestamp: Timestamp,
): Promise<void> {
  await transaction
    .updateTable('stores')
    // The pin of a home business is a home address.
    .set({ownerId: null, upiId: null, photoId: null, lat: 0, lng: 0, hiddenAt: timestamp})
    .where('id', '=', storeId)
    .execute();
}

/** Hides the store of `ownerId`, if there is one, or shows it again when `hiddenAt` is null. */
export async function setOwnedStoreHiddenAt(
  transaction: Database,
  ownerId: string,
  hiddenAt: Timestamp | null,
): Promise<void> {
  // FOR UPDATE waits for checkouts, whose FOR KEY SHARE lock does not block a plain UPDATE.
  await transaction
    .selectFrom('stores')
    .select('id')
    .where('ownerId', '=', ownerId)
    .forUpdate()
    .execute();
  await transaction.updateTable('stores').set({hiddenAt}).where('ownerId', '=', ownerId).execute();
}
