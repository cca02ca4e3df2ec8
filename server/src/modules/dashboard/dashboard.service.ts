import {getCalendarDate} from '@gallihaat/models/calendar';
import type {SalesTotals, StoreDashboard} from '@gallihaat/models/dashboard';
import type {Language} from '@gallihaat/models/language';
import {OPEN_ORDER_STATES} from '@gallihaat/models/order';
import {sql} from 'kysely';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {getStoreBalanceSummary} from '../ledger/balances.service';
import {listDailySales, listTopItems} from './sales.service';

type StoreActivity = Pick<
  StoreDashboard,
  | 'pendingOrderCount'
  | 'placedOrderCount'
  | 'claimedPaymentCount'
  | 'refundDueCount'
  | 'hasItems'
  | 'hasOrders'
  | 'hasSales'
>;

function getStoreActivity(database: Database, storeId: string): Promise<StoreActivity> {
  const items = database.selectFrom('storeItems').where('storeId', '=', storeId);
  const orders = database.selectFrom('orders').where('storeId', '=', storeId);
  const orderCount = orders.select(builder => builder.fn.countAll().as('count'));
  return database
    .selectNoFrom(({exists}) => [
      orderCount.where('state', 'in', OPEN_ORDER_STATES).as('pendingOrderCount'),
      orderCount.where('state', '=', 'placed').as('placedOrderCount'),
      orderCount.where('paymentStatus', '=', 'claimed').as('claimedPaymentCount'),
      orderCount.where('isRefundDue', '=', true).as('refundDueCount'),
      exists(items.select('id')).as('hasItems'),
      // max() reads one index entry. For a large store, EXISTS is planned as a table scan.
      orders.select(sql`max(number) IS NOT NULL`.as('value')).as('hasOrders'),
      orders.select(sql`max(completed_at) IS NOT NULL`.as('value')).as('hasSales'),
    ])
    .$castTo<StoreActivity>()
    .executeTakeFirstOrThrow();
}

function sumSales(days: SalesTotals[]): SalesTotals {
  return {
    salesMinor: days.reduce((total, day) => total + day.salesMinor, 0),
    orderCount: days.reduce((total, day) => total + day.orderCount, 0),
  };
}

export async function getDashboard(
  {clock, database}: ServiceContext,
  storeId: string,
  language: Language,
): Promise<StoreDashboard> {
  const today = getCalendarDate(clock.getTimestamp());
  const [dailySales, topItems, activity, {dueMinor}] = await Promise.all([
    listDailySales(database, storeId, today),
    listTopItems(database, storeId, today, language),
    getStoreActivity(database, storeId),
    getStoreBalanceSummary(database, storeId),
  ]);
  return {
    today: sumSales(dailySales.slice(-1)),
    last7Days: sumSales(dailySales.slice(-7)),
    last30Days: sumSales(dailySales),
    dailySales,
    topItems,
    dueMinor,
    ...activity,
  };
}
