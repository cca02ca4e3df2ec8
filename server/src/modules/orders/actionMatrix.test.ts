import {ORDER_STATES} from '@gallihaat/models/order';
import {beforeAll, describe, expect, test} from 'vitest';
import {addTestOrder, createOrderParties} from '../../../test/orderFixtures';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer({RATE_LIMIT_PER_MINUTE: '100000'});

let parties;
beforeAll(async () => {
  parties = await createOrderParties(server);
});

const TRANSITION_ROLES = {
  accept: ['seller'],
  set_prices: ['seller'],
  confirm_prices: ['buyer'],
  reject: ['seller'],
  cancel: ['buyer', 'seller'],
  mark_ready: ['seller'],
  dispatch: ['seller'],
  complete: ['seller'],
  mark_returned: ['seller'],
};

const PAYMENT_ROLES = {
  claim: ['buyer'],
  confirm: ['seller'],
  dispute: ['seller'],
  refund: ['seller'],
  change_method: ['buyer'],
  charge_to_ledger: ['seller'],
};

const REQUEST_BODIES = {
  confirm_prices: {expectedTotalMinor: 10_000},
  claim: {paidMinor: 10_000},
  change_method: {paymentMethod: 'cash'},
};

function listAttempts(rolesByAction) {
  return Object.keys(rolesByAction).flatMap(action =>
    ['buyer', 'seller'].map(role => ({role, action, key: `${role} ${action}`})),
  );
}

/** Each role's outcome for each action, on an order from `createOrder`: its state, or the status. */
async function collectOutcomes(rolesByAction, methodName, createOrder) {
  const outcomes = {};
  let fixture = await createOrder();
  for (const {role, action, key} of listAttempts(rolesByAction)) {
    const {status, body} = await fixture[methodName](fixture[role], action, REQUEST_BODIES[action]);
    outcomes[key] = status === 200 ? body.state : status;
    if (status === 200) {
      fixture = await createOrder();
    }
  }
  return outcomes;
}

/** 403 for the wrong role, and 409 for an action that `statesByAction` does not list. */
function buildExpectedOutcomes(rolesByAction, statesByAction) {
  return Object.fromEntries(
    listAttempts(rolesByAction).map(({role, action, key}) => [
      key,
      rolesByAction[action].includes(role) ? (statesByAction[action] ?? 409) : 403,
    ]),
  );
}

test.each([
  ['placed', {accept: 'accepted', set_prices: 'priced', reject: 'rejected', cancel: 'cancelled'}],
  ['priced', {set_prices: 'priced', confirm_prices: 'accepted', cancel: 'cancelled'}],
  ['accepted', {mark_ready: 'ready', cancel: 'cancelled'}],
  ['ready', {dispatch: 'out_for_delivery', complete: 'completed', mark_returned: 'returned'}],
  ['out_for_delivery', {complete: 'completed', mark_returned: 'returned'}],
  ['completed', {}],
  ['cancelled', {}],
  ['rejected', {}],
  ['returned', {}],
])('state %s allows exactly the transitions %j', async (state, statesByAction) => {
  const outcomes = await collectOutcomes(TRANSITION_ROLES, 'sendTransition', () =>
    addTestOrder(parties, {state}),
  );

  expect(outcomes).toEqual(buildExpectedOutcomes(TRANSITION_ROLES, statesByAction));
});

const VOID_STATES = ['cancelled', 'rejected', 'returned'];
const SELLER_RECORDS = {confirm: ORDER_STATES, dispute: ORDER_STATES};

describe.each([
  {
    title: 'unpaid cash',
    paymentMethod: 'cash',
    allowedStates: {
      ...SELLER_RECORDS,
      change_method: ORDER_STATES,
      charge_to_ledger: ['completed'],
    },
  },
  {
    title: 'unpaid UPI',
    paymentMethod: 'upi',
    allowedStates: {
      ...SELLER_RECORDS,
      claim: ORDER_STATES,
      change_method: ORDER_STATES,
      charge_to_ledger: ['completed'],
    },
  },
  {
    title: 'partly claimed UPI',
    paymentMethod: 'upi',
    payment: {role: 'buyer', action: 'claim', paidMinor: 4000},
    allowedStates: SELLER_RECORDS,
  },
  {
    title: 'underpaid cash',
    paymentMethod: 'cash',
    payment: {role: 'seller', action: 'confirm', paidMinor: 4000},
    allowedStates: {...SELLER_RECORDS, refund: VOID_STATES, charge_to_ledger: ['completed']},
  },
  {
    title: 'fully paid UPI',
    paymentMethod: 'upi',
    payment: {role: 'seller', action: 'confirm', paidMinor: 10_000},
    allowedStates: {...SELLER_RECORDS, refund: VOID_STATES},
  },
  {
    title: 'overpaid UPI',
    paymentMethod: 'upi',
    payment: {role: 'seller', action: 'confirm', paidMinor: 12_000},
    allowedStates: {...SELLER_RECORDS, refund: ORDER_STATES},
  },
  {
    title: 'khata',
    paymentMethod: 'khata',
    allowedStates: {change_method: ['placed', 'priced', 'rejected']},
  },
])('$title order', ({paymentMethod, payment, allowedStates}) => {
  async function createOrder(state) {
    const fixture = await addTestOrder(parties, {state, paymentMethod});
    if (payment) {
      await fixture.sendPayment(fixture[payment.role], payment.action, {
        paidMinor: payment.paidMinor,
      });
    }
    return fixture;
  }

  test.each(ORDER_STATES)('allows exactly its payment actions in state %s', async state => {
    const allowedActions = Object.keys(allowedStates).filter(action =>
      allowedStates[action].includes(state),
    );
    const statesByAction = Object.fromEntries(allowedActions.map(action => [action, state]));

    const outcomes = await collectOutcomes(PAYMENT_ROLES, 'sendPayment', () => createOrder(state));

    expect(outcomes).toEqual(buildExpectedOutcomes(PAYMENT_ROLES, statesByAction));
  });
});
