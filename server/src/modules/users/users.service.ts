import type {Language} from '@gallihaat/models/language';
import type {Timestamp} from '@gallihaat/models/primitives';
import type {UpdateUserInput, User} from '@gallihaat/models/user';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';

export async function getUser(database: Database, userId: string): Promise<User> {
  const user = await database
    .selectFrom('users')
    .leftJoin('stores', 'stores.ownerId', 'users.id')
    .selectAll('users')
    .select(['stores.id as storeId', 'stores.name as storeName'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  if (!user) {
    throw new ApiError('UNAUTHENTICATED', `User ${userId} does not exist`);
  }
  return user;
}

export async function findOrCreateActiveUser(
  {clock, database, settings}: ServiceContext,
  phone: string,
  language: Language,
): Promise<User> {
  const {id, suspendedAt} = await database
    .insertInto('users')
    .values({phone, language, createdAt: clock.getTimestamp()})
    // DO NOTHING would return no row for an existing user.
    .onConflict(conflict => conflict.column('phone').doUpdateSet({phone}))
    .returning(['id', 'suspendedAt'])
    .executeTakeFirstOrThrow();
  if (suspendedAt) {
    throw new ApiError('ACCOUNT_SUSPENDED', `User ${id} was suspended at ${suspendedAt}`, {
      values: {supportEmail: settings.SUPPORT_EMAIL},
    });
  }
  return getUser(database, id);
}

export async function updateUserProfile(
  database: Database,
  userId: string,
  input: UpdateUserInput,
): Promise<User> {
  if (Object.keys(input).length > 0) {
    await database.updateTable('users').set(input).where('id', '=', userId).execute();
  }
  return getUser(database, userId);
}

/** Foreign keys cascade to the user's sessions, messages, posts and comments. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}

/** A null `suspendedAt` restores the user. */
export async function setUserSuspendedAt(
  database: Database,
  userId: string,
  suspendedAt: Timestamp | null,
): Promise<void> {
  await database
    .updateTable('users')
    .set({suspendedAt, pushToken: null})
    .where('id', '=', userId)
    .execute();
}
