import assert from 'node:assert/strict';
import type {Database} from '../../server/src/database/database';
import {findLedgerMismatches} from '../../server/src/modules/ledger/verification.service';
import type {WorkloadCustomer} from './workload';

function assertIds(rows: {id: string}[], expectedIds: string[]): void {
  assert.deepEqual(
    rows.map(row => row.id),
    expectedIds,
  );
}

/** A missing or repeated line, accept event or credit shows as a wrong or repeated row. */
async function checkOrders(database: Database, customer: WorkloadCustomer): Promise<void> {
  const rows = await database
    .selectFrom('customers')
    .innerJoin('orders', 'orders.buyerId', 'customers.buyerId')
    .leftJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .leftJoin('ledgerEntries', 'ledgerEntries.orderId', 'orders.id')
    .leftJoin('orderEvents', join =>
      join.onRef('orderEvents.orderId', '=', 'orders.id').on('orderEvents.action', '=', 'accept'),
    )
    .select(['orders.id', 'totalMinor', 'lineTotalMinor', 'ledgerEntries.amountMinor', 'action'])
    .where('customers.id', '=', customer.customerId)
    .orderBy('orders.number')
    .execute();

  assertIds(rows, customer.orderIds);
  for (const row of rows) {
    const {totalMinor} = row;
    assert.deepEqual(row, {
      ...row,
      lineTotalMinor: totalMinor,
      amountMinor: totalMinor,
      action: 'accept',
    });
  }
}

async function checkLedger(database: Database, customer: WorkloadCustomer): Promise<void> {
  const payments = await database
    .selectFrom('ledgerEntries')
    .select('id')
    .where('customerId', '=', customer.customerId)
    .where('orderId', 'is', null)
    .orderBy('sequenceNumber')
    .execute();
  assertIds(payments, customer.paymentIds);

  const {balanceMinor} = await database
    .selectFrom('customers')
    .select('balanceMinor')
    .where('id', '=', customer.customerId)
    .executeTakeFirstOrThrow();
  assert.equal(balanceMinor, customer.balanceMinor);
}

async function checkMessages(database: Database, customer: WorkloadCustomer): Promise<void> {
  const messages = await database
    .selectFrom('messages')
    .select('id')
    .where('threadId', '=', customer.threadId)
    .orderBy('sequenceNumber')
    .execute();
  assertIds(messages, customer.messageIds);
}

/** Checks that the database holds the acknowledged writes, once and in order, and no others. */
export async function checkStoredData(
  database: Database,
  customers: WorkloadCustomer[],
): Promise<void> {
  for (const customer of customers) {
    await checkOrders(database, customer);
    await checkLedger(database, customer);
    await checkMessages(database, customer);
  }
  assert.deepEqual(await findLedgerMismatches(database), []);
}
