import type {Language} from '@gallihaat/models/language';
import {isWithinHours, type OpeningHours} from '@gallihaat/models/openingHours';
import type {Timestamp} from '@gallihaat/models/primitives';
import {subMinutes} from 'date-fns/subMinutes';
import {sql} from 'kysely';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {reportError} from '../../http/errorResponse';
import {getTranslator} from '../../locales/translator';
import type {Settings} from '../../settings';
import {sendSms} from '../sms/sms.service';

const STALL_THRESHOLD_MINUTES = 2;
const THROTTLE_MINUTES = 15;
// Opening hours repeat weekly, so an alert that is held for longer belongs to a closed store.
const MAX_HOLD_MINUTES = 8 * 24 * 60;
const SMS_CONCURRENCY = 10;

interface StalledOrder {
  orderId: string;
  orderNumber: number;
  state: 'placed' | 'priced';
  /** The user who must act next. */
  userId: string;
  phone: string;
  language: Language;
}

/** The stalled orders of one user, oldest first. */
type UserOrders = [StalledOrder, ...StalledOrder[]];

function subtractMinutes(timestamp: Timestamp, minuteCount: number): Timestamp {
  return subMinutes(timestamp, minuteCount).toISOString();
}

/** The orders at open stores that have waited too long and have had no alert in their state. */
async function findStalledOrders(
  database: Database,
  timestamp: Timestamp,
): Promise<StalledOrder[]> {
  const nextActorId = sql<string>`
    CASE orders.state WHEN 'placed' THEN stores.owner_id ELSE orders.buyer_id END`;
  const orders = await database
    .selectFrom('orders')
    .innerJoin('stores', 'stores.id', 'orders.storeId')
    .innerJoin('users', join => join.on('users.id', '=', nextActorId))
    .leftJoin('orderAlerts', join =>
      join
        .onRef('orderAlerts.orderId', '=', 'orders.id')
        .onRef('orderAlerts.state', '=', 'orders.state'),
    )
    .select(['orders.id as orderId', 'orders.number as orderNumber', 'orders.state'])
    .select(['stores.hours', 'users.id as userId', 'users.phone', 'users.language'])
    .where('orders.state', 'in', ['placed', 'priced'])
    .where('orders.updatedAt', '<=', subtractMinutes(timestamp, STALL_THRESHOLD_MINUTES))
    .where('orders.updatedAt', '>', subtractMinutes(timestamp, MAX_HOLD_MINUTES))
    .where('orderAlerts.orderId', 'is', null)
    .where('stores.isOpen', '=', true)
    .where('stores.hiddenAt', 'is', null)
    .where('users.isSmsAlertEnabled', '=', true)
    .where('users.suspendedAt', 'is', null)
    .orderBy('orders.number')
    .$narrowType<{state: StalledOrder['state']; hours: OpeningHours}>()
    .execute();
  return orders.filter(order => isWithinHours(order.hours, timestamp));
}

function groupOrdersByUser(orders: StalledOrder[]): UserOrders[] {
  const ordersByUserId = new Map<string, UserOrders>();
  for (const order of orders) {
    const userOrders = ordersByUserId.get(order.userId);
    if (userOrders) {
      userOrders.push(order);
    } else {
      ordersByUserId.set(order.userId, [order]);
    }
  }
  return [...ordersByUserId.values()];
}

/** Starts the user's throttle interval. False if one is running, also from a concurrent scan. */
async function acquireThrottle(
  {clock, database}: ServiceContext,
  userId: string,
): Promise<boolean> {
  const attemptedAt = clock.getTimestamp();
  const intervalStart = subtractMinutes(attemptedAt, THROTTLE_MINUTES);
  const throttle = await database
    .insertInto('orderAlertThrottles')
    .values({userId, attemptedAt})
    .onConflict(conflict =>
      conflict
        .column('userId')
        .doUpdateSet({attemptedAt})
        .where('orderAlertThrottles.attemptedAt', '<=', intervalStart),
    )
    .returning('userId')
    .executeTakeFirst();
  return throttle !== undefined;
}

function buildAlertText(settings: Settings, orders: UserOrders): string {
  const [{orderNumber, state, language}] = orders;
  if (settings.SMS_ORDER_ALERT_TEMPLATE) {
    return settings.SMS_ORDER_ALERT_TEMPLATE.replace('{orderNumber}', String(orderNumber));
  }
  const translate = getTranslator(language, 'alerts');
  return orders.length === 1
    ? translate(`sms.${state}`, {orderNumber})
    : translate('sms.several', {orderCount: orders.length});
}

// A failed send keeps the throttle, because a gateway that timed out may still have delivered.
async function alertUser(context: ServiceContext, orders: UserOrders): Promise<void> {
  const [{userId, phone}] = orders;
  if (!(await acquireThrottle(context, userId))) {
    return;
  }
  await sendSms(context, phone, buildAlertText(context.settings, orders));
  await context.database
    .insertInto('orderAlerts')
    .values(orders.map(({orderId, state}) => ({orderId, state})))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Sends one SMS to each user for whom orders are waiting. One failure does not stop the others. */
export async function alertStalledOrders(context: ServiceContext): Promise<void> {
  const {clock, database, logger} = context;
  const groups = groupOrdersByUser(await findStalledOrders(database, clock.getTimestamp()));
  for (let startIndex = 0; startIndex < groups.length; startIndex += SMS_CONCURRENCY) {
    const batch = groups.slice(startIndex, startIndex + SMS_CONCURRENCY);
    await Promise.all(
      batch.map(orders =>
        alertUser(context, orders).catch(error => reportError(error, 'en', logger)),
      ),
    );
  }
}
