import type {DeletionPreview} from '@gallihaat/models/deletion';
import {DEFAULT_PAGE_SIZE} from '@gallihaat/models/limits';
import type {Order} from '@gallihaat/models/order';
import type {Language} from '@gallihaat/models/language';
import type {ServiceContext} from '../../context';
import {getBuyerBalanceSummary, getStoreBalanceSummary} from '../ledger/balances.service';
import {listUnsettledOrders} from '../orders/orderList.service';

/** The account, the store, or both. */
export interface DeletionScope {
  buyerId: string | null;
  storeId: string | null;
}

export async function listBlockingOrders(
  context: Pick<ServiceContext, 'database' | 'settings'>,
  {buyerId, storeId}: DeletionScope,
  language: Language,
): Promise<Order[]> {
  const options = {language, limit: DEFAULT_PAGE_SIZE};
  return [
    ...(buyerId ? await listUnsettledOrders(context, {buyerId}, options) : []),
    ...(storeId ? await listUnsettledOrders(context, {storeId}, options) : []),
  ];
}

export async function getDeletionPreview(
  context: ServiceContext,
  scope: DeletionScope,
  language: Language,
): Promise<DeletionPreview> {
  const {buyerId, storeId} = scope;
  return {
    blockingOrders: await listBlockingOrders(context, scope, language),
    buyerBalances: buyerId ? await getBuyerBalanceSummary(context.database, buyerId) : null,
    storeBalances: storeId ? await getStoreBalanceSummary(context.database, storeId) : null,
  };
}
