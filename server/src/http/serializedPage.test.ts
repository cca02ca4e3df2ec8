import {orderSchema, orderSummarySchema} from '@gallihaat/models/order';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createTestCatalog, insertNumberedItems, insertProposalPrice} from '../../test/itemFixtures';
import {addTestOrder, createOrderParties} from '../../test/orderFixtures';
import {createTestItem} from '../../test/storeFixtures';
import {setUpTestServer, TEST_START_TIME} from '../../test/testServer';
import {createTestUser} from '../../test/userFixtures';

const TEXT_WITH_ESCAPES = 'श्री "Raju" \\ {mediaId}, 🥭';

const server = setUpTestServer();

async function insertPhoto() {
  const id = randomUUID();
  await server.database.insertInto('media').values({id, createdAt: TEST_START_TIME}).execute();
  return id;
}

// The route of a single item or order builds its response in Node and validates it.
describe('an entry of a page equals the response for that entry alone', () => {
  test.each(['en', 'hi', 'mr'])('for an item in language %s', async language => {
    const {store, itemsUrl} = await createTestCatalog(server);
    const item = await createTestItem(server, store.id, {
      name: TEXT_WITH_ESCAPES,
      nameMr: 'कांदा',
      photoId: await insertPhoto(),
    });
    const buyer = await createTestUser(server);
    await insertProposalPrice(server, buyer, item, 8500);
    const client = buyer.withLanguage(language);

    const {body: page} = await client.get(itemsUrl);

    const {body: expectedItem} = await client.get(`${itemsUrl}/${item.id}`);
    expect(page).toEqual({items: [expectedItem], nextCursor: null});
  });

  test.each([
    ['buyer', 'summary', orderSummarySchema],
    ['buyer', 'full', orderSchema],
    ['seller', 'summary', orderSummarySchema],
    ['seller', 'full', orderSchema],
  ])('for an order with role %s and view %s', async (role, view, schema) => {
    const parties = await createOrderParties(server, {photoId: await insertPhoto()});
    const {getOrder} = await addTestOrder(parties, {
      lines: [{requestText: TEXT_WITH_ESCAPES, qty: 1.25, unit: 'kg'}, ...parties.lines],
    });

    const {body: page} = await parties[role].get('/orders', {role, view});

    const expectedOrder = schema.parse(await getOrder(parties[role]));
    expect(page).toEqual({view, items: [expectedOrder], nextCursor: null});
  });
});

test.each([
  {itemCount: 0, expectedLength: 0, hasNextPage: false},
  {itemCount: 2, expectedLength: 2, hasNextPage: false},
  {itemCount: 3, expectedLength: 2, hasNextPage: true},
])(
  'with limit 2 and $itemCount items, hasNextPage is $hasNextPage',
  async ({itemCount, expectedLength, hasNextPage}) => {
    const {seller, store, itemsUrl} = await createTestCatalog(server);
    await insertNumberedItems(server, store.id, itemCount);

    const {body: page} = await seller.get(itemsUrl, {limit: 2});

    expect(page.items).toHaveLength(expectedLength);
    expect(page.nextCursor !== null).toBe(hasNextPage);
  },
);
