import {MAX_VALID_OFFER_COUNT, type CreateOfferInput, type Offer} from '@gallihaat/models/offer';
import type {Timestamp} from '@gallihaat/models/primitives';
import type {ExpressionOrFactory, SqlBool} from 'kysely';
import type {ServiceContext} from '../../context';
import type {Database, Tables} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {listValidOffers} from './offers.service';

/** Returns the new offer's id. The caller holds the lock on the store. */
export async function insertOffer(
  transaction: Database,
  storeId: string,
  input: CreateOfferInput,
  createdAt: Timestamp,
): Promise<string> {
  const expiresAt = new Date(input.expiresAt).toISOString();
  if (expiresAt <= createdAt) {
    throw new ApiError('OFFER_EXPIRY_IN_PAST', `expiresAt ${expiresAt} is not after ${createdAt}`);
  }
  const validOffers = await listValidOffers(transaction, [storeId], createdAt);
  if (validOffers.length >= MAX_VALID_OFFER_COUNT) {
    throw new ApiError('OFFER_LIMIT', `Store ${storeId} has ${validOffers.length} valid offers`, {
      values: {limit: MAX_VALID_OFFER_COUNT},
    });
  }
  const offer = await transaction
    .insertInto('offers')
    .values({...input, storeId, expiresAt, createdAt})
    .returning('id')
    .executeTakeFirstOrThrow();
  return offer.id;
}

// An ended offer keeps its first endedAt, which decides the orders that it still applies to.
async function endMatchingOffers(
  database: Database,
  filter: ExpressionOrFactory<Tables, 'offers', SqlBool>,
  endedAt: Timestamp,
): Promise<void> {
  await database
    .updateTable('offers')
    .set({endedAt})
    .where(filter)
    .where('endedAt', 'is', null)
    .execute();
}

export function endStoreOffers(
  database: Database,
  storeId: string,
  endedAt: Timestamp,
): Promise<void> {
  return endMatchingOffers(database, builder => builder('storeId', '=', storeId), endedAt);
}

/** Ends the offers of one post, or of every post of a group. */
export function endPostOffers(
  database: Database,
  postFilter: {id: string} | {groupId: string},
  endedAt: Timestamp,
): Promise<void> {
  const offerIds = database
    .selectFrom('posts')
    .select('offerId')
    .where(builder => builder.and(postFilter));
  return endMatchingOffers(database, builder => builder('id', 'in', offerIds), endedAt);
}

export async function endOwnOffer(
  {clock, database}: ServiceContext,
  userId: string,
  offerId: string,
): Promise<Offer> {
  const offer = await database
    .selectFrom('offers')
    .innerJoin('stores', 'stores.id', 'offers.storeId')
    .selectAll('offers')
    .select('stores.ownerId')
    .where('offers.id', '=', offerId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `Offer ${offerId} does not exist`));
  if (offer.ownerId !== userId) {
    throw new ApiError('FORBIDDEN', `User ${userId} does not own store ${offer.storeId}`);
  }
  await endMatchingOffers(database, builder => builder('id', '=', offerId), clock.getTimestamp());
  return {...offer, active: false};
}
