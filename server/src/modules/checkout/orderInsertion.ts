import {sql, type Insertable} from 'kysely';
import type {Database, Tables} from '../../database/database';
import {prepareQuery, type Operands} from '../../database/preparedQuery';
import type {PricedLine} from './linePricing.service';

type NewOrder = Omit<Insertable<Tables['orders']>, 'state' | 'updatedAt'>;

// The lines are one JSON parameter, so that every cart size has the same statement.
const insertOrderRows = prepareQuery(
  (transaction, {linesJson, ...order}: Operands<NewOrder & {linesJson: string}>) =>
    transaction
      .with('insertedOrder', database =>
        database
          .insertInto('orders')
          .values({...order, state: 'placed', updatedAt: order.createdAt})
          .returning('id'),
      )
      .with(
        'insertedLines',
        () => sql`(
          INSERT INTO order_lines (
            order_id, is_request, line_index, store_item_id, global_product_id, request_text,
            name, name_hi, name_mr, qty, unit, unit_price_minor, line_total_minor, note
          )
          SELECT ${order.id}, "storeItemId" IS NULL, line.*
          FROM json_to_recordset(${linesJson}) AS line (
            "lineIndex" integer, "storeItemId" uuid, "globalProductId" uuid, "requestText" text,
            name text, "nameHi" text, "nameMr" text, qty numeric, unit unit,
            "unitPriceMinor" bigint, "lineTotalMinor" bigint, note text
          )
        )`,
      )
      .insertInto('orderEvents')
      .values(builder => ({
        // Reading insertedOrder runs it first, so a duplicate id always violates orders_pkey.
        orderId: builder.selectFrom('insertedOrder').select('insertedOrder.id'),
        action: 'place',
        role: 'buyer',
        state: 'placed',
        amountMinor: order.totalMinor,
        createdAt: order.createdAt,
      })),
);

/** Writes the order, its lines and its first timeline event in one statement. */
export async function insertOrder(
  transaction: Database,
  order: NewOrder,
  lines: PricedLine[],
): Promise<void> {
  const linesJson = JSON.stringify(lines.map((line, lineIndex) => ({...line, lineIndex})));
  await insertOrderRows(transaction, {...order, linesJson});
}
