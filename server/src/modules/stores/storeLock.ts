import type {Database} from '../../database/database';
import {prepareQuery, type Operands} from '../../database/preparedQuery';
import {ApiError} from '../../http/apiError';

const lockOwnerAndStore = prepareQuery((transaction, {storeId}: Operands<{storeId: string}>) =>
  transaction
    // Rows are locked in the order of these tables, which is also the order of account deletion.
    .selectFrom('users')
    .innerJoin('stores', 'stores.ownerId', 'users.id')
    .select('stores.id')
    .where('stores.id', '=', storeId)
    .where('stores.hiddenAt', 'is', null)
    .forKeyShare(),
);

/**
 * Makes the deletion of `storeId`, or of its owner's account, wait for `transaction`. Take it before
 * any lock on the store's data. It does not conflict with checkouts or with edits of the store.
 */
export async function lockStoreAgainstDeletion(
  transaction: Database,
  storeId: string,
): Promise<void> {
  const [store] = await lockOwnerAndStore(transaction, {storeId});
  if (!store) {
    throw new ApiError('NOT_FOUND', `Store ${storeId} does not exist`);
  }
}
