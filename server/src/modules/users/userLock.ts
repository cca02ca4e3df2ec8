import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';

/** Makes the deletion of `userId` wait for `transaction`. Take it before any other lock. */
export async function lockUserAgainstDeletion(
  transaction: Database,
  userId: string,
): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `User ${userId} does not exist`));
}
