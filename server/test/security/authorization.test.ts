import {beforeAll, describe, expect, test} from 'vitest';
import {ACCESS_MATRIX, CALLER_NAMES, getRouteName, REQUEST_NAMES} from './accessMatrix';
import {findLeaks} from './privateValues';
import {buildRequest, listPlaceholders, observeRequest, sendRequest} from './requests';
import {setUpScenario} from './scenario';

const scenario = setUpScenario();

/** The placeholders that may name another store's resource. Every other one must be refused. */
const ACCEPTED_FOREIGN_IDS = {
  // The resource is open to every user, or to the holder of its code.
  'GET /media/:fileName': ['fileName'],
  'GET /s/:storeId': ['storeId'],
  'GET /g/:inviteCode': ['inviteCode'],
  'PUT /me/blocks/:userId': ['applicantId'],
  'DELETE /me/blocks/:userId': ['applicantId'],
  'GET /stores/:storeId': ['storeId'],
  'GET /stores/:storeId/item-categories': ['storeId'],
  'GET /stores/:storeId/items': ['storeId'],
  'GET /stores/:storeId/items (search)': ['storeId'],
  'POST /stores/:storeId/shopping-list-matches': ['storeId'],
  'POST /threads (as buyer)': ['storeId'],
  'POST /groups/join': ['inviteCode'],
  'GET /groups/:groupId': ['groupId'],
  'POST /groups/:groupId/join-requests': ['groupId'],
  'GET /stores/:storeId/posts': ['storeId'],
  'GET /posts/:postId (store)': ['storePostId'],
  'POST /reports (store)': ['storeId'],
  'POST /reports (group)': ['groupId'],
  // The id matches nothing: an unavailable line, an empty list, or no row to delete.
  'POST /orders/quote': ['storeId', 'itemId'],
  'GET /orders (buyer)': ['storeId'],
  'GET /orders (seller)': ['storeId'],
  'DELETE /groups/:groupId/members/:userId': ['buyerId'],
  'DELETE /groups/:groupId/join-requests/:userId': ['applicantId'],
};

test('the matrix has exactly the routes of the server', () => {
  const routeNames = scenario.server.routes
    // Fastify derives each HEAD route from a GET route, with the same hooks and handler.
    .filter(route => route.method !== 'HEAD')
    .map(route => `${route.method} ${route.url}`);

  const listedNames = REQUEST_NAMES.filter(name => !name.startsWith('EVENT')).map(getRouteName);

  expect([...new Set(listedNames)].sort()).toEqual(routeNames.sort());
});

test("the leak check reports a seller's order as unfit for a stranger", async () => {
  const {body} = await sendRequest(scenario, buildRequest(scenario, 'GET /orders/:orderId'));

  expect(findLeaks(scenario, scenario.callers.stranger, body)).toEqual([
    'phone',
    'upiId',
    'address',
  ]);
});

test('the write check reports an update', async () => {
  const {writtenTables} = await observeRequest(scenario, buildRequest(scenario, 'PATCH /me'));

  expect(writtenTables).toEqual(['users']);
});

describe.each(REQUEST_NAMES)('%s', requestName => {
  const outcomes = [];

  beforeAll(async () => {
    for (const callerName of CALLER_NAMES) {
      const request = buildRequest(scenario, requestName, {callerName});
      outcomes.push({callerName, ...(await observeRequest(scenario, request))});
    }
  });

  test('gives each caller the status in the matrix', () => {
    const statuses = outcomes.map(({callerName, status}) => [callerName, status]);

    expect(Object.fromEntries(statuses)).toEqual(ACCESS_MATRIX[requestName]);
  });

  // A refused sign-in still counts the attempt or uses up the code.
  if (requestName !== 'POST /auth/otp/verify') {
    test('writes nothing when it is refused', () => {
      const refusals = outcomes.filter(({status}) => status >= 400);

      expect(refusals.filter(({writtenTables}) => writtenTables.length > 0)).toEqual([]);
    });
  }

  test('shows no caller the private values of others', () => {
    expect(outcomes.filter(({leaks}) => leaks.length > 0)).toEqual([]);
  });
});

const UNOWNED_PLACEHOLDERS = ['newId', 'productId', 'phone', 'oneTimeCode', 'refreshToken'];

const FOREIGN_ID_CASES = REQUEST_NAMES.flatMap(requestName =>
  listPlaceholders(requestName)
    .filter(placeholder => !UNOWNED_PLACEHOLDERS.includes(placeholder))
    .map(placeholder => [requestName, placeholder]),
);

describe.each(FOREIGN_ID_CASES)("%s with another store's %s", (requestName, placeholder) => {
  let outcome;

  beforeAll(async () => {
    const {ids, owner} = scenario.otherStore;
    const overrides = {[placeholder]: ids[placeholder] ?? owner[placeholder]};
    outcome = await observeRequest(scenario, buildRequest(scenario, requestName, {overrides}));
  });

  if (ACCEPTED_FOREIGN_IDS[requestName]?.includes(placeholder)) {
    test('succeeds', () => {
      expect(outcome.status).toBeLessThan(300);
    });
  } else {
    test('is refused without a write', () => {
      expect(outcome).toMatchObject({
        status: expect.toBeOneOf([400, 403, 404, 409]),
        writtenTables: [],
      });
    });
  }

  test('shows no private value of that store', () => {
    expect(outcome.leaks).toEqual([]);
  });
});
