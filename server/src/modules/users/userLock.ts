import type {Database} from '../../database/database';
import {prepareQuery, type Operands} from '../../database/preparedQuery';
import {ApiError} from '../../http/apiError';

const lockUser = prepareQuery((transaction, {userId}: Operands<{userId: string}>) =>
  transaction.selectFrom('users').select('id').where('id', '=', userId).forKeyShare(),
);

/** Makes the deletion of `userId` wait for `transaction`. Take it before any other lock. */
export async function lockUserAgainstDeletion(
  transaction: Database,
  userId: string,
): Promise<void> {
  const [user] = await lockUser(transaction, {userId});
  if (!user) {
    throw new ApiError('NOT_FOUND', `User ${userId} does not exist`);
  }
}
