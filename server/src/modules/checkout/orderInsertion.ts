import type {Insertable} from 'kysely';
import type {Database, Tables} from '../../database/database';
import type {PricedLine} from './linePricing.service';

type NewOrder = Omit<Insertable<Tables['orders']>, 'state' | 'updatedAt'>;

/** Writes the order, its lines and its first timeline event in one statement. */
export async function insertOrder(
  transaction: Database,
  order: NewOrder,
  lines: PricedLine[],
): Promise<void> {
  const lineRows = lines.map((line, lineIndex) => ({
    orderId: order.id,
    lineIndex,
    storeItemId: line.storeItemId,
    globalProductId: line.globalProductId,
    requestText: line.requestText,
    isRequest: line.storeItemId === null,
    name: line.name,
    nameHi: line.nameHi,
    nameMr: line.nameMr,
    qty: line.qty,
    unit: line.unit,
    unitPriceMinor: line.unitPriceMinor,
    lineTotalMinor: line.lineTotalMinor,
    note: line.note,
  }));

  await transaction
    .with('insertedOrder', database =>
      database
        .insertInto('orders')
        .values({...order, state: 'placed', updatedAt: order.createdAt})
        .returning('id'),
    )
    .with('insertedLines', database => database.insertInto('orderLines').values(lineRows))
    .insertInto('orderEvents')
    .values(builder => ({
      // Reading insertedOrder runs it first, so a duplicate id always violates orders_pkey.
      orderId: builder.selectFrom('insertedOrder').select('insertedOrder.id'),
      action: 'place',
      role: 'buyer',
      state: 'placed',
      amountMinor: order.totalMinor,
      createdAt: order.createdAt,
    }))
    .execute();
}
