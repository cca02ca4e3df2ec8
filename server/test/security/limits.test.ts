import {afterEach, describe, expect, test} from 'vitest';
import {createTestImage} from '../imageFixtures';
import {insertNumberedItems} from '../itemFixtures';
import {buildNumberedCsv} from '../priceListFixtures';
import {buildRequest, sendRequest} from './requests';
import {setUpScenario} from './scenario';
import {
  buildSizedCsv,
  buildSizedJpeg,
  buildSizedMessage,
  buildSizedWorkbook,
  KB,
  MB,
  padJson,
} from './sizedInputs';

const scenario = setUpScenario();

const ITEMS = '/stores/:storeId/items';
const CUSTOMER = '/stores/:storeId/customers/:customerId';
const SET_PRICES = 'POST /orders/:orderId/transitions (set_prices)';
const AMOUNT_LIMIT = {limit: 1_00_00_000_00, limitText: '₹1,00,00,000', status: 400};

/** The valid request named `requestName`, with `fields` in its query or body. */
function buildWithFields(requestName, fields) {
  const request = buildRequest(scenario, requestName);
  const part = request.method === 'GET' ? 'query' : 'body';
  return {...request, input: {...request.input, [part]: {...request.input[part], ...fields}}};
}

function buildUpload(requestName, file) {
  return {...buildRequest(scenario, requestName), file};
}

function buildOrder(lines) {
  return buildWithFields('POST /orders', {lines, expectedTotalMinor: 0});
}

function buildRequestLine(fields) {
  return {requestText: 'Ghee', qty: 1, unit: 'kg', ...fields};
}

async function buildOrderWithSubtotal(subtotalMinor) {
  const {database} = scenario.server;
  await database.deleteFrom('customPrices').execute();
  await database.updateTable('offers').set({endedAt: '2027-01-01T00:00:00Z'}).execute();
  const {itemId, customPricedItemId} = scenario.store.ids;
  await database
    .updateTable('storeItems')
    .set({priceMinor: subtotalMinor - 10_000})
    .where('id', '=', itemId)
    .execute();
  const lines = [itemId, customPricedItemId].map(storeItemId => ({storeItemId, qty: 1}));
  return buildWithFields('POST /orders', {lines, expectedTotalMinor: AMOUNT_LIMIT.limit});
}

async function buildItemNumber(itemNumber) {
  const existingItemCount = 3;
  await insertNumberedItems(
    scenario.server,
    scenario.store.ids.storeId,
    itemNumber - 1 - existingItemCount,
  );
  return buildRequest(scenario, `POST ${ITEMS}`);
}

// `buildSizedRequest` returns a request of the given size.
const LIMITS = [
  {
    name: 'the bytes of a JSON body',
    limit: 100 * KB,
    limitText: '100 KB',
    status: 413,
    buildSizedRequest: size => ({
      ...buildRequest(scenario, 'PATCH /me'),
      input: {body: padJson({name: 'Asha'}, size)},
    }),
  },
  {
    name: 'the bytes of a socket payload',
    limit: 16 * KB,
    limitText: '16 KB',
    status: 413,
    buildSizedRequest: size =>
      buildWithFields(
        'EVENT message:send (text)',
        buildSizedMessage(scenario.store.ids.threadId, size),
      ),
  },
  {
    name: 'the bytes of an image',
    limit: 500 * KB,
    limitText: '500 KB',
    status: 413,
    buildSizedRequest: async size => buildUpload('POST /media', await buildSizedJpeg(size)),
  },
  {
    name: 'the height of an image',
    limit: 1280,
    limitText: '1280 pixels',
    status: 413,
    buildSizedRequest: async size =>
      buildUpload('POST /media', await createTestImage(8, size).png().toBuffer()),
  },
  {
    name: "an item's price",
    ...AMOUNT_LIMIT,
    buildSizedRequest: priceMinor => buildWithFields(`POST ${ITEMS}`, {priceMinor}),
  },
  {
    name: 'a custom price',
    ...AMOUNT_LIMIT,
    buildSizedRequest: priceMinor =>
      buildWithFields(`PUT ${CUSTOMER}/prices/:itemId`, {priceMinor}),
  },
  {
    name: 'a proposed price',
    ...AMOUNT_LIMIT,
    buildSizedRequest: size =>
      buildWithFields('EVENT message:send (proposal)', {proposedPriceMinor: size}),
  },
  {
    name: 'a ledger amount',
    ...AMOUNT_LIMIT,
    buildSizedRequest: amountMinor =>
      buildWithFields(`POST ${CUSTOMER}/ledger-entries`, {amountMinor}),
  },
  {name: 'the total of a new order', ...AMOUNT_LIMIT, buildSizedRequest: buildOrderWithSubtotal},
  {
    name: 'the subtotal of a repriced order',
    ...AMOUNT_LIMIT,
    buildSizedRequest: size =>
      buildWithFields(SET_PRICES, {
        lines: [{id: scenario.store.ids.lineId, unitPriceMinor: size - 10_000}],
      }),
  },
  {
    name: 'the lines of an order',
    limit: 100,
    limitText: 'at most 100',
    status: 400,
    buildSizedRequest: size => buildOrder(Array(size).fill(buildRequestLine())),
  },
  {
    name: 'a quantity',
    limit: 10_000,
    limitText: '10,000',
    status: 400,
    buildSizedRequest: qty => buildOrder([buildRequestLine({qty})]),
  },
  {
    name: 'the length of a message',
    limit: 2000,
    limitText: '2,000 characters',
    status: 400,
    buildSizedRequest: size =>
      buildWithFields('EVENT message:send (text)', {body: 'क'.repeat(size)}),
  },
  {
    name: 'the length of a comment',
    limit: 1000,
    limitText: '1,000 characters',
    status: 400,
    buildSizedRequest: size =>
      buildWithFields('POST /posts/:postId/comments', {text: 'क'.repeat(size)}),
  },
  {
    name: "the length of an entry's note",
    limit: 200,
    limitText: '200 characters',
    status: 400,
    buildSizedRequest: size =>
      buildWithFields(`POST ${CUSTOMER}/ledger-entries`, {note: 'क'.repeat(size)}),
  },
  {
    name: "the length of a line's note",
    limit: 200,
    limitText: '200 characters',
    status: 400,
    buildSizedRequest: size => buildOrder([buildRequestLine({note: 'क'.repeat(size)})]),
  },
  {
    name: 'the bytes of a price list',
    limit: 5 * MB,
    limitText: '5 MB',
    status: 413,
    buildSizedRequest: size => buildUpload(`POST ${ITEMS}/import`, buildSizedCsv(size)),
  },
  {
    name: 'the unpacked bytes of a price list',
    limit: 50 * MB,
    limitText: '50 MB',
    status: 413,
    buildSizedRequest: size => buildUpload(`POST ${ITEMS}/import`, buildSizedWorkbook(size)),
  },
  {
    name: 'the rows of a price list',
    limit: 20_000,
    limitText: '20,000 rows',
    status: 413,
    buildSizedRequest: size => buildUpload(`POST ${ITEMS}/import-preview`, buildNumberedCsv(size)),
  },
  {
    name: 'the size of a page',
    limit: 100,
    limitText: '100',
    status: 400,
    buildSizedRequest: limit => buildWithFields(`GET ${ITEMS}`, {limit}),
  },
  {
    name: 'the items of a store',
    limit: 20_000,
    limitText: '20,000 items',
    status: 409,
    buildSizedRequest: buildItemNumber,
  },
];

afterEach(() => scenario.restore());

describe.each(LIMITS)('$name', ({limit, limitText, status, buildSizedRequest}) => {
  test(`can be ${limit}`, async () => {
    const response = await sendRequest(scenario, await buildSizedRequest(limit));

    expect(response.status).toBeLessThan(300);
  });

  test(`cannot be ${limit + 1}: the error names the limit and nothing is written`, async () => {
    const request = await buildSizedRequest(limit + 1);

    const {body, ...response} = await scenario.trackWrites(() => sendRequest(scenario, request));

    expect(response).toMatchObject({status, writtenTables: []});
    expect((body.error ?? body).message).toContain(limitText);
  });
});

test('a page has 20 rows by default', async () => {
  await insertNumberedItems(scenario.server, scenario.store.ids.storeId, 21);

  const {body} = await sendRequest(scenario, buildRequest(scenario, `GET ${ITEMS}`));

  expect(body.items).toHaveLength(20);
});
