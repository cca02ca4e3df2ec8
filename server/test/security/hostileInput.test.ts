import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {connectSocket, waitForSocketEvent} from '../socketFixtures';
import {TEST_START_TIME} from '../testServer';
import {getRouteName, REQUEST_NAMES} from './accessMatrix';
import {getFuzzParameters} from './fuzzParameters';
import {
  getReplacementArbitrary,
  HOSTILE_DATES,
  HOSTILE_NUMBERS,
  HOSTILE_TEXTS,
  WRONG_TYPE_VALUES,
} from './hostileValues';
import {buildRequest, sendRequest} from './requests';
import {setUpScenario} from './scenario';

const scenario = setUpScenario();

const RUNS_PER_FIELD = 2;

const HOSTILE_HEADERS = [
  ...['*', 'xx', 'mr;q=NaN, ;;', '*;q=0', '__proto__'].map(value => ({'accept-language': value})),
  ...['br', '*;q=0', ';;'].map(value => ({'accept-encoding': value})),
  ...[
    '',
    'text/plain',
    'application/json',
    'application/json; charset=utf-16',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
  ].map(value => ({'content-type': value})),
  ...['', 'Bearer', 'Bearer ..', 'Bearer bnVsbA.bnVsbA.a'].map(value => ({authorization: value})),
  {'content-encoding': 'gzip'},
  {'content-length': '1'},
  {'x-forwarded-for': 'a'.repeat(300), 'x-request-id': '%s\u00ff'.repeat(300), host: '[:'},
];

/** Every object, array and primitive inside `container`, with the keys that lead to it. */
function listFields(container, parentPath = []) {
  return Object.entries(container).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{path, value}, ...(typeof value === 'object' ? listFields(value, path) : [])];
  });
}

function replaceField(container, [key, ...childPath], value) {
  const child = childPath.length > 0 ? replaceField(container[key], childPath, value) : value;
  return Array.isArray(container) ? container.with(key, child) : {...container, [key]: child};
}

/** Sends the valid request with one field or header replaced, and undoes its effect. */
async function getMutatedStatus(requestName, {path, value, headers}) {
  const request = buildRequest(scenario, requestName);
  const input = path ? replaceField(request.input, path, value) : request.input;
  const {status} = await sendRequest(scenario, {...request, input, headers});
  if (status < 300 && request.method !== 'GET') {
    await scenario.restore();
  }
  return status;
}

async function findServerErrors(requestName, mutations) {
  const failures = [];
  for (const mutation of mutations) {
    if ((await getMutatedStatus(requestName, mutation)) >= 500) {
      failures.push({requestName, ...mutation});
    }
  }
  return failures;
}

test.each(REQUEST_NAMES)('%s answers a mutated request without a 5xx', async requestName => {
  // A URL and a form always have named parts, whereas a body can be any JSON value.
  const fields = listFields(buildRequest(scenario, requestName).input).filter(
    ({path}) => path.length > 1 || path[0] === 'body',
  );
  const mutations = [
    fc.record({headers: fc.constantFrom(...HOSTILE_HEADERS)}),
    ...fields.map(({path, value}) =>
      fc.record({path: fc.constant(path), value: getReplacementArbitrary(value)}),
    ),
  ];
  const {seed, numRuns} = getFuzzParameters(RUNS_PER_FIELD * mutations.length);

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.oneof(...mutations)), async mutation => {
      expect(await getMutatedStatus(requestName, mutation)).toBeLessThan(500);
    }),
    {seed: seed * 1000 + REQUEST_NAMES.indexOf(requestName), numRuns},
  );
});

// A search key is derived from these texts, and goes into an index or a text search query.
test.each([
  ['PATCH /stores/:storeId', 'body.name'],
  ['POST /stores/:storeId/items/batch', 'body.items.0.name'],
  ['POST /stores/:storeId/customers', 'body.name'],
  ['POST /stores/:storeId/shopping-list-matches', 'body.text'],
  ['GET /stores', 'query.query'],
  ['GET /stores/:storeId/items (search)', 'query.query'],
  ['GET /items', 'query.query'],
  ['GET /products', 'query.query'],
])('%s answers each hostile text in %s without a 5xx', async (requestName, fieldPath) => {
  const mutations = HOSTILE_TEXTS.map(value => ({path: fieldPath.split('.'), value}));

  expect(await findServerErrors(requestName, mutations)).toEqual([]);
});

describe('cursors', () => {
  const id = randomUUID();
  const VALID_SORT_KEYS = [
    [1],
    [1, id],
    [TEST_START_TIME, id],
    [1, 1, 1],
    [1, 'a', id],
    ['other', 'a', id],
    [1, 1, 1, 'a'],
    [1, 1, id, 1, 'a', id],
  ];

  function buildCursorMutation(sortKey) {
    const value = Buffer.from(JSON.stringify(sortKey)).toString('base64url');
    return {path: ['query', 'cursor'], value, sortKey};
  }

  function listPaginatedRequestNames() {
    const routeNames = scenario.server.routes
      .filter(route => route.schema?.querystring?.shape.cursor)
      .map(route => `${route.method} ${route.url}`);
    return REQUEST_NAMES.filter(name => routeNames.includes(getRouteName(name)));
  }

  async function findAcceptedSortKey(requestName) {
    for (const sortKey of VALID_SORT_KEYS) {
      if ((await getMutatedStatus(requestName, buildCursorMutation(sortKey))) === 200) {
        return sortKey;
      }
    }
    throw new Error(`VALID_SORT_KEYS has no sort key that ${requestName} accepts`);
  }

  function listHostileKeyParts(validPart) {
    if (typeof validPart === 'number') {
      return HOSTILE_NUMBERS;
    }
    return validPart === TEST_START_TIME ? HOSTILE_DATES : ['', '\0', '\uD800', "'", null];
  }

  test('every list answers a well-formed cursor with one hostile part without a 5xx', async () => {
    const failures = [];
    for (const requestName of listPaginatedRequestNames()) {
      const sortKey = await findAcceptedSortKey(requestName);
      const mutations = sortKey.flatMap((validPart, index) =>
        listHostileKeyParts(validPart).map(part => buildCursorMutation(sortKey.with(index, part))),
      );
      failures.push(...(await findServerErrors(requestName, mutations)));
    }

    expect(failures).toEqual([]);
  });

  test.each(
    ['', '%%%', 'bnVsbA', 'W10', 'a'.repeat(5000)].map(value => [value.slice(0, 9), value]),
  )('every list refuses the cursor "%s"', async (_, value) => {
    for (const requestName of listPaginatedRequestNames()) {
      const status = await getMutatedStatus(requestName, {path: ['query', 'cursor'], value});

      expect(status, requestName).toBe(requestName === 'GET /s/:storeId' ? 404 : 400);
    }
  });
});

test.each([
  ['truncated JSON', '{"name":'],
  ['an infinite number', '{"lat":1e999,"lng":1}'],
  ['50,000 nested arrays', `{"name":${'['.repeat(50_000)}${']'.repeat(50_000)}}`],
  ['bytes that are not UTF-8', Buffer.from([0x7b, 0xff, 0xfe, 0x7d])],
])('a body of %s returns 400', async (_, payload) => {
  const headers = {'content-type': 'application/json'};

  const {status} = await scenario.callers.buyer.sendRequest('PATCH', '/me', {payload, headers});

  expect(status).toBe(400);
});

test.each(['/stores/%', '/stores/%ED%A0%80', '/media/..%2Fa.jpg'])(
  'the path %s returns 400',
  async url => {
    expect((await scenario.callers.buyer.get(url)).status).toBe(400);
  },
);

describe('sockets', () => {
  const connectBuyer = () =>
    connectSocket(scenario.server.url, {token: scenario.callers.buyer.getAccessToken()});

  test('a handshake with values of the wrong type is refused as unauthenticated', async () => {
    for (const value of WRONG_TYPE_VALUES) {
      const connection = connectSocket(scenario.server.url, {token: value, language: value});

      await expect(connection).rejects.toThrow('UNAUTHENTICATED');
    }
  });

  test('a payload of 40,000 nested arrays is acknowledged as invalid', async () => {
    const {engine} = (await connectBuyer()).io;

    engine.write(`20["message:send",${'['.repeat(40_000)}${']'.repeat(40_000)}]`);

    expect(await waitForSocketEvent(engine, 'message')).toMatch(/INVALID_INPUT|PAYLOAD_TOO_LARGE/);
  });

  test.each([
    '2["error"]',
    '2["disconnect"]',
    '2[{"toString":1}]',
    '2["message:send"]',
    '2["message:send"',
    '3999[]',
    '5999999-["message:send",{"_placeholder":true,"num":"splice"}]',
    '0/other,[]',
    '9',
  ])('the server still handles events after the raw packet %s', async packet => {
    const socket = await connectBuyer();
    socket.io.engine.write(packet);
    // The server either ignores the packet and handles the next one, or closes the connection.
    await Promise.any([
      socket.emitWithAck('message:send'),
      waitForSocketEvent(socket, 'disconnect'),
    ]);

    expect(await getMutatedStatus('EVENT message:send (text)', {})).toBe(200);
  });
});
