import {sql} from 'kysely';
import Papa from 'papaparse';
import {describe, expect, test, vi} from 'vitest';
import {createTestCart, placeTestOrder} from '../../../test/checkoutFixtures';
import {
  addRegisteredCustomer,
  addUnregisteredCustomer,
  createTestLedger,
  insertCredits,
} from '../../../test/ledgerFixtures';
import {createTestItem, createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createCsvStream} from './csvStream';

const server = setUpTestServer();

const DATASETS = ['customers', 'ledger', 'orders', 'items'];

async function readExport(seller, store, dataset) {
  const response = await seller.get(`/stores/${store.id}/exports/${dataset}`);
  expect(response.status).toBe(200);
  return Papa.parse(response.body, {header: true, skipEmptyLines: true}).data;
}

describe('customers', () => {
  test.each([
    ['=1+1', "'=1+1"],
    ['=1+1\nRamesh', "'=1+1\nRamesh"],
    ['+91 Store', "'+91 Store"],
    ['-2+3', "'-2+3"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['007', "'007"],
    ['Patil, "Kaka"', 'Patil, "Kaka"'],
    ['रमेश पाटील', 'रमेश पाटील'],
  ])('the name %j is exported as %j', async (name, expectedCell) => {
    const {seller, store} = await createTestStore(server);
    await addUnregisteredCustomer(seller, store.id, {name});

    expect(await readExport(seller, store, 'customers')).toMatchObject([{Customer: expectedCell}]);
  });

  test('a phone is text, an advance is a negative number and times are in Asia/Kolkata', async () => {
    const {seller, store} = await createTestStore(server);
    await addUnregisteredCustomer(seller, store.id, {
      phone: '9876543210',
      openingBalanceMinor: -1999,
    });

    expect(await readExport(seller, store, 'customers')).toMatchObject([
      {'Mobile number': '98765 43210', Balance: '-19.99', 'Last activity': '2027-03-10 12:00'},
    ]);
  });

  test('a buyer who only chatted has no phone', async () => {
    const {seller, store} = await createTestStore(server);
    await addRegisteredCustomer(server, seller, store.id, false);

    expect(await readExport(seller, store, 'customers')).toMatchObject([{'Mobile number': ''}]);
  });

  test("the file starts with a byte order mark and headers in the caller's language", async () => {
    const {seller, store} = await createTestStore(server);

    const response = await seller.withLanguage('mr').get(`/stores/${store.id}/exports/customers`);

    expect(response.rawBody.toString()).toMatch(/^\uFEFFग्राहक,मोबाइल नंबर,.*\r\n$/);
  });
});

describe('ledger', () => {
  test('has one row for each entry, oldest first', async () => {
    const {seller, store, ledger} = await createTestLedger(server);
    await ledger.addEntry('credit', 30_050, {note: 'Rice'});
    await ledger.addEntry('payment', 20_000);

    expect(await readExport(seller, store, 'ledger')).toMatchObject([
      {Entry: 'Credit given', Credit: '300.5', Received: '', Balance: '300.5', Note: 'Rice'},
      {Entry: 'Payment received', Credit: '', Received: '200', Balance: '100.5'},
    ]);
  });

  test('neither skips nor repeats an entry across batches and customers', async () => {
    const {seller, store} = await createTestStore(server);
    for (const [name, entryCount] of Object.entries({First: 1100, Second: 500, Third: 3})) {
      const {customerId} = await addUnregisteredCustomer(seller, store.id, {name});
      await insertCredits(server, customerId, entryCount);
    }

    const rows = await readExport(seller, store, 'ledger');

    expect(rows).toHaveLength(1603);
    expect(new Set(rows.map(row => `${row.Customer} ${row.Balance}`)).size).toBe(1603);
  });
});

test('an order is one row with its lines and totals', async () => {
  const {seller, store, buyer, item} = await createTestCart(server);
  const order = await placeTestOrder(buyer, store.id, [{storeItemId: item.id, qty: 0.5}]);

  expect(await readExport(seller, store, 'orders')).toMatchObject([
    {
      'Order number': String(order.number),
      Customer: 'Test User',
      Items: 'Test item 500 g (₹50)',
      Total: '50',
      'Payment method': 'Cash',
    },
  ]);
});

test('equal quantities in different units keep their own unit', async () => {
  const {seller, store, buyer, item} = await createTestCart(server);
  const eggs = await createTestItem(server, store.id, {name: 'Eggs', unit: 'dozen'});
  await placeTestOrder(
    buyer,
    store.id,
    [item, eggs].map(({id}) => ({storeItemId: id, qty: 0.5})),
  );

  expect(await readExport(seller, store, 'orders')).toMatchObject([
    {Items: 'Test item 500 g (₹50); Eggs 0.5 dozen (₹50)'},
  ]);
});

describe('items', () => {
  test('have the same plain columns in every language', async () => {
    const {seller, store} = await createTestStore(server);
    await createTestItem(server, store.id, {name: 'Onion', nameMr: 'कांदा', priceMinor: 3250});

    expect(await readExport(seller.withLanguage('mr'), store, 'items')).toEqual([
      {name: 'Onion', price: '32.5', unit: 'kg'},
    ]);
  });

  test('with equal sort keys are all exported across batches', async () => {
    const {seller, store} = await createTestStore(server);
    await sql`
      INSERT INTO store_items (store_id, name, search_key, search_terms, category, price_minor, unit)
      SELECT ${store.id}, 'Item ' || number, 'item', 'item', 'other', 100, 'kg'
      FROM generate_series(1, 600) AS number
    `.execute(server.database);

    const rows = await readExport(seller, store, 'items');

    expect(new Set(rows.map(row => row.name)).size).toBe(600);
  });
});

test.each(DATASETS)('%s are refused to anyone but the owner', async dataset => {
  const {buyer, store} = await createTestLedger(server);

  expect((await buyer.get(`/stores/${store.id}/exports/${dataset}`)).status).toBe(403);
});

test('a stream stops reading batches while its consumer is stalled', async () => {
  const readBatch = vi.fn(async () => Array(500).fill('x'.repeat(200)));
  const stream = await createCsvStream({columns: {text: row => row}, readBatch});

  stream.read(0);
  await vi.waitUntil(() => stream.readableLength > stream.readableHighWaterMark, {timeout: 60_000});

  expect(readBatch).toHaveBeenCalledTimes(1);
});
