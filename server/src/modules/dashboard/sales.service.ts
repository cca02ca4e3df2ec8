import {
  addCalendarDays,
  getEndOfDay,
  getStartOfDay,
  type CalendarDate,
} from '@gallihaat/models/calendar';
import {TOP_ITEMS_ORDER_LIMIT, type DaySales, type TopItem} from '@gallihaat/models/dashboard';
import type {Language} from '@gallihaat/models/language';
import type {Timestamp} from '@gallihaat/models/primitives';
import {sql} from 'kysely';
import type {Database} from '../../database/database';
import {getLocalizedName} from '../../locales/localizedName';

const DAY_COUNT = 30;
const TOP_ITEM_COUNT = 5;

function getFirstDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, 1 - DAY_COUNT);
}

/** One index-only range scan per day, so no order's timestamp is converted to a date. */
export function listDailySales(
  database: Database,
  storeId: string,
  today: CalendarDate,
): Promise<DaySales[]> {
  const firstDate = getFirstDate(today);
  const dates = Array.from({length: DAY_COUNT}, (_, index) => addCalendarDays(firstDate, index));
  const days = sql<{date: CalendarDate; startsAt: Timestamp; endsAt: Timestamp}>`unnest(
    ${dates}::date[],
    ${dates.map(getStartOfDay)}::timestamptz[],
    ${dates.map(getEndOfDay)}::timestamptz[]
  )`.as<'days'>(sql`days (date, starts_at, ends_at)`);

  return database
    .selectFrom(days)
    .crossJoinLateral(builder =>
      builder
        .selectFrom('orders')
        .select([
          sql<number>`coalesce(sum(total_minor), 0)`.as('salesMinor'),
          sql<number>`count(*)`.as('orderCount'),
        ])
        .where('storeId', '=', storeId)
        .whereRef('completedAt', '>=', 'days.startsAt')
        .whereRef('completedAt', '<=', 'days.endsAt')
        .as('totals'),
    )
    .select(['days.date', 'totals.salesMinor', 'totals.orderCount'])
    .orderBy('days.date')
    .execute();
}

/** The best-selling items of the most recent sales, each under the name of its latest line. */
export async function listTopItems(
  database: Database,
  storeId: string,
  today: CalendarDate,
  language: Language,
): Promise<TopItem[]> {
  const recentSales = database
    .selectFrom('orders')
    .select(['id', 'completedAt'])
    .where('storeId', '=', storeId)
    .where('completedAt', '>=', getStartOfDay(getFirstDate(today)))
    .orderBy('completedAt', 'desc')
    .limit(TOP_ITEMS_ORDER_LIMIT);
  // A request line that was kept out of the catalog is identified by its name.
  const itemKey = sql`coalesce(store_item_id::text, order_lines.name) COLLATE "C", unit`;
  const itemTotals = database
    .selectFrom(recentSales.as('sales'))
    .innerJoin('orderLines', 'orderLines.orderId', 'sales.id')
    .distinctOn(itemKey)
    .select([
      'name',
      'nameHi',
      'nameMr',
      'unit',
      sql<number>`sum(qty) OVER (PARTITION BY ${itemKey})`.as('qty'),
      sql<number>`sum(line_total_minor) OVER (PARTITION BY ${itemKey})`.as('salesMinor'),
    ])
    .where('isUnavailable', '=', false)
    .orderBy(itemKey)
    .orderBy('sales.completedAt', 'desc');
  const rows = await database
    .selectFrom(itemTotals.as('itemTotals'))
    .selectAll()
    .orderBy('salesMinor', 'desc')
    .orderBy('name')
    .limit(TOP_ITEM_COUNT)
    .execute();
  return rows.map(row => ({
    name: getLocalizedName(row, language),
    unit: row.unit,
    qty: row.qty,
    salesMinor: row.salesMinor,
  }));
}
