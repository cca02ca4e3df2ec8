import {PostgresAdapter} from '@socket.io/postgres-adapter';
import {readFile} from 'node:fs/promises';
import {afterEach, describe, expect, test, vi} from 'vitest';
import {connectSocket, waitForSocketEvent} from '../socketFixtures';
import {REQUEST_NAMES} from './accessMatrix';
import {findLeaks} from './privateValues';
import {buildRequest, sendRequest} from './requests';
import {setUpScenario} from './scenario';

const scenario = setUpScenario();

// The other callers of the access matrix are refused at the handshake.
const LISTENER_NAMES = ['stranger', 'buyer', 'otherSeller', 'owner', 'removedMember'];

/** An event, the request that causes it, and the callers who receive it. */
const EVENT_MATRIX = [
  ['message:new', 'EVENT message:send (photo)', ['buyer', 'owner']],
  ['message:new', 'POST /reminders', ['buyer', 'owner']],
  ['proposal:update', 'EVENT message:send (proposal)', ['buyer', 'owner']],
  ['proposal:update', 'POST /proposals/:messageId', ['buyer', 'owner']],
  ['thread:read', 'POST /threads/:threadId/read', ['buyer']],
  ['order:state', 'POST /orders', ['buyer', 'owner']],
  ['order:state', 'POST /orders/:orderId/transitions (cancel)', ['buyer', 'owner']],
  ['order:state', 'POST /orders/:orderId/payment (confirm)', ['buyer', 'owner']],
  [
    'balance:update',
    'POST /stores/:storeId/customers/:customerId/ledger-entries',
    ['buyer', 'owner'],
  ],
  ['dashboard:tick', 'POST /orders/:orderId/transitions (complete)', ['owner']],
];

afterEach(() => scenario.restore());

async function connectListener(callerName) {
  const caller = scenario.callers[callerName];
  const socket = await connectSocket(scenario.server.url, {token: caller.getAccessToken()});
  const events = [];
  socket.onAny((name, ...payloads) => events.push({name, payloads}));
  // The server has no such handler; with one, the listener would receive the owner's events.
  socket.emit('join', `user:${scenario.callers.owner.id}`);
  return {callerName, caller, socket, events};
}

/** Sends the request, and resolves to each listener with the events that it has received. */
async function captureEvents(eventName, requestName) {
  const listeners = await Promise.all(LISTENER_NAMES.map(connectListener));
  const waitForAll = name => listeners.map(({socket}) => waitForSocketEvent(socket, name));
  const broadcast = vi.spyOn(PostgresAdapter.prototype, 'broadcast');
  const firstDelivery = Promise.race(waitForAll(eventName));
  await sendRequest(scenario, buildRequest(scenario, requestName));
  await firstDelivery;
  // The adapter delivers an event once its own NOTIFY returns, so a later one can overtake it.
  expect(broadcast).toHaveBeenCalled();
  await Promise.all(broadcast.mock.results.map(result => result.value));

  // A socket delivers in order, so each listener has the event before it has this marker.
  const markerDeliveries = Promise.all(waitForAll('marker'));
  scenario.server.context.events.selectUsers(listeners.map(({caller}) => caller.id)).emit('marker');
  await markerDeliveries;
  return listeners;
}

test('the matrices have exactly the declared socket events', async () => {
  const source = await readFile(
    new URL('../../../models/socketEvents.ts', import.meta.url),
    'utf8',
  );
  const declaredNames = source.match(/(?<=')\w+:\w+(?=':)/g);

  const listedNames = [
    ...EVENT_MATRIX.map(([eventName]) => eventName),
    ...REQUEST_NAMES.filter(name => name.startsWith('EVENT')).map(name => name.split(' ')[1]),
  ];

  expect([...new Set(listedNames)].sort()).toEqual(declaredNames.sort());
});

describe.each(EVENT_MATRIX)('%s after %s', (eventName, requestName, expectedRecipients) => {
  test(`reaches only ${expectedRecipients.join(' and ')}`, async () => {
    const listeners = await captureEvents(eventName, requestName);

    const recipients = listeners.filter(({events}) => events.some(({name}) => name === eventName));

    expect(recipients.map(({callerName}) => callerName)).toEqual(expectedRecipients);
  });

  test('shows no recipient the private values of others', async () => {
    const listeners = await captureEvents(eventName, requestName);

    expect(listeners.flatMap(({caller, events}) => findLeaks(scenario, caller, events))).toEqual(
      [],
    );
  });
});
