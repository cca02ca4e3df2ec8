import {expect, test} from 'vitest';
import {createTestThread, insertTestBlock, listTestMessages} from '../../../test/chatFixtures';
import {waitForSocketEvent} from '../../../test/socketFixtures';
import {createTestItem} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const DAY_MINUTES = 24 * 60;

const server = setUpTestServer();

async function proposePrice(user, item, proposedPriceMinor) {
  return (await user.sendMessage({type: 'proposal', storeItemId: item.id, proposedPriceMinor}))
    .message;
}

function resendProposal(user, {id, type, storeItemId, proposedPriceMinor}) {
  return user.sendMessage({id, type, storeItemId, proposedPriceMinor});
}

function answerProposal(user, proposal, action) {
  return user.post(`/proposals/${proposal.id}`, {action});
}

async function getUnitPriceMinor(buyer, item) {
  const lines = [{storeItemId: item.id, qty: 1}];
  return (await buyer.post('/orders/quote', {storeId: item.storeId, lines})).body.totalMinor;
}

/** The buyer has proposed ₹85 for an item listed at ₹100. */
async function createPendingProposal() {
  const chat = await createTestThread(server);
  const itemUrl = `/stores/${chat.store.id}/items/${chat.item.id}`;
  return {...chat, itemUrl, proposal: await proposePrice(chat.buyer, chat.item, 8500)};
}

test('a pending proposal leaves the price unchanged', async () => {
  const {buyer, item} = await createPendingProposal();

  expect(await getUnitPriceMinor(buyer, item)).toBe(10_000);
});

test.each([
  ['accept', 8500],
  ['reject', 10_000],
])('after "%s" the buyer pays %i paise', async (action, expectedPriceMinor) => {
  const {buyer, seller, item, proposal} = await createPendingProposal();

  await answerProposal(seller, proposal, action);

  expect(await getUnitPriceMinor(buyer, item)).toBe(expectedPriceMinor);
});

test('an agreed price applies to no other buyer', async () => {
  const {seller, item, proposal} = await createPendingProposal();

  await answerProposal(seller, proposal, 'accept');

  expect(await getUnitPriceMinor(await createTestUser(server), item)).toBe(10_000);
});

test.each([
  [DAY_MINUTES - 1, 8500],
  [DAY_MINUTES, 10_000],
])(
  '%i minutes after acceptance the buyer pays %i paise',
  async (minuteCount, expectedPriceMinor) => {
    const {buyer, seller, item, proposal} = await createPendingProposal();
    server.clock.advanceMinutes(600);
    await answerProposal(seller, proposal, 'accept');

    server.clock.advanceMinutes(minuteCount);

    expect(await getUnitPriceMinor(buyer, item)).toBe(expectedPriceMinor);
  },
);

test('acceptance reaches the proposer with the expiry of the price', async () => {
  const {buyer, seller, proposal} = await createPendingProposal();
  const event = waitForSocketEvent(buyer.socket, 'proposal:update');
  server.clock.advanceMinutes(60);

  await answerProposal(seller, proposal, 'accept');

  expect(await event).toMatchObject({
    id: proposal.id,
    proposalState: 'accepted',
    expiresAt: '2027-03-11T07:30:00.000Z',
  });
});

test('a repeated acceptance does not extend the price', async () => {
  const {seller, proposal} = await createPendingProposal();
  await answerProposal(seller, proposal, 'accept');
  server.clock.advanceMinutes(60);

  const {body} = await answerProposal(seller, proposal, 'accept');

  expect(body.expiresAt).toBe('2027-03-11T06:30:00.000Z');
});

test('a counter-proposal rejects the pending one', async () => {
  const {buyer, seller, item, proposal} = await createPendingProposal();
  const event = waitForSocketEvent(buyer.socket, 'proposal:update');

  await proposePrice(seller, item, 9200);

  expect(await event).toMatchObject({id: proposal.id, proposalState: 'rejected'});
});

test('a retry of a pending proposal leaves it pending', async () => {
  const {buyer, proposal} = await createPendingProposal();

  expect(await resendProposal(buyer, proposal)).toEqual({message: proposal});
});

test('a retry of a proposal leaves the counter-proposal open', async () => {
  const {buyer, seller, item, proposal} = await createPendingProposal();
  const counterProposal = await proposePrice(seller, item, 9200);

  const {message} = await resendProposal(buyer, proposal);

  expect(message.proposalState).toBe('rejected');
  expect((await answerProposal(buyer, counterProposal, 'accept')).status).toBe(200);
});

test('a retry of a proposal returns it after its item was deleted', async () => {
  const {buyer, seller, itemUrl, proposal} = await createPendingProposal();
  await seller.delete(itemUrl);

  const {message} = await resendProposal(buyer, proposal);

  expect(message).toMatchObject({id: proposal.id, storeItemId: null});
});

test('a proposal for another item leaves the pending one open', async () => {
  const {buyer, seller, store, proposal} = await createPendingProposal();

  await proposePrice(buyer, await createTestItem(server, store.id, {name: 'Rice'}), 5000);

  expect((await answerProposal(seller, proposal, 'accept')).status).toBe(200);
});

test('the latest accepted proposal replaces the earlier price', async () => {
  const {buyer, seller, item, thread, proposal} = await createPendingProposal();
  await answerProposal(seller, proposal, 'accept');

  await answerProposal(buyer, await proposePrice(seller, item, 9200), 'accept');

  expect(await getUnitPriceMinor(buyer, item)).toBe(9200);
  expect((await listTestMessages(buyer, thread.id))[1].expiresAt).toBeNull();
});

test.each(['accept', 'reject'])('the proposer cannot %s', async action => {
  const {buyer, proposal} = await createPendingProposal();

  expect((await answerProposal(buyer, proposal, action)).status).toBe(403);
});

test('a third user cannot answer', async () => {
  const {proposal} = await createPendingProposal();

  expect((await answerProposal(await createTestUser(server), proposal, 'accept')).status).toBe(404);
});

test('a text message cannot be answered', async () => {
  const {buyer, seller} = await createTestThread(server);
  const {message} = await buyer.sendMessage();

  expect((await answerProposal(seller, message, 'accept')).status).toBe(404);
});

test.each([
  ['after 24 hours', 'PROPOSAL_EXPIRED', () => server.clock.advanceMinutes(DAY_MINUTES)],
  [
    'after a rejection',
    'PROPOSAL_ANSWERED',
    ({seller, proposal}) => answerProposal(seller, proposal, 'reject'),
  ],
  [
    'after the unit changed',
    'PROPOSAL_ITEM_CHANGED',
    ({seller, itemUrl}) => seller.patch(itemUrl, {unit: 'pack'}),
  ],
  [
    'after the item is deleted',
    'PROPOSAL_ITEM_CHANGED',
    ({seller, itemUrl}) => seller.delete(itemUrl),
  ],
  [
    'after a block',
    'USER_BLOCKED',
    ({buyer, seller}) => insertTestBlock(server, buyer.id, seller.id),
  ],
])('acceptance %s is refused with %s', async (_title, expectedCode, applyChange) => {
  const chat = await createPendingProposal();
  await applyChange(chat);

  const {body} = await answerProposal(chat.seller, chat.proposal, 'accept');

  expect(body.code).toBe(expectedCode);
});

test('a proposal that was queued before a unit change is refused', async () => {
  const {buyer, seller, item, itemUrl} = await createPendingProposal();
  await seller.patch(itemUrl, {unit: 'pack'});

  const {error} = await buyer.sendMessage({
    type: 'proposal',
    storeItemId: item.id,
    proposedPriceMinor: 8000,
    unit: 'kg',
  });

  expect(error.code).toBe('PROPOSAL_ITEM_CHANGED');
});

test.each([0, -100, 85.5, 1_00_00_000_01])('proposedPriceMinor %d is refused', async priceMinor => {
  const {buyer, item} = await createTestThread(server);

  const {error} = await buyer.sendMessage({
    type: 'proposal',
    storeItemId: item.id,
    proposedPriceMinor: priceMinor,
  });

  expect(error.code).toBe('INVALID_INPUT');
});

test('one of a racing acceptance and rejection succeeds and decides the price', async () => {
  const {buyer, seller, item, proposal} = await createPendingProposal();

  const [acceptance, rejection] = await Promise.all([
    answerProposal(seller, proposal, 'accept'),
    answerProposal(seller, proposal, 'reject'),
  ]);

  expect([
    [200, 409, 8500],
    [409, 200, 10_000],
  ]).toContainEqual([acceptance.status, rejection.status, await getUnitPriceMinor(buyer, item)]);
});

test('an acceptance that races a unit change leaves no price in the new unit', async () => {
  const {buyer, seller, item, itemUrl, proposal} = await createPendingProposal();

  await Promise.all([
    answerProposal(seller, proposal, 'accept'),
    seller.patch(itemUrl, {unit: 'pack'}),
  ]);

  expect(await getUnitPriceMinor(buyer, item)).toBe(10_000);
});
