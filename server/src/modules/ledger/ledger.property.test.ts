import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {addUnregisteredCustomer, createTestLedger} from '../../../test/ledgerFixtures';
import {LedgerModel} from '../../../test/ledgerModel';
import {createTestItem} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {findLedgerMismatches} from './verification.service';

const server = setUpTestServer();

const ITEM_PRICE_MINOR = 10_000;
const TIMEOUT_MS = 180_000;

// The valid actions of each state. Repeats weight the choice towards a completed order.
const ACTIONS_BY_STATE = {
  placed: ['accept', 'set_prices', 'accept', 'set_prices', 'accept', 'reject', 'cancel'],
  priced: ['confirm_prices', 'confirm_prices', 'confirm_prices', 'set_prices', 'cancel'],
  accepted: ['mark_ready', 'mark_ready', 'mark_ready', 'cancel'],
  ready: ['complete', 'complete', 'mark_returned'],
  completed: ['charge_to_ledger'],
};

function pickElement(elements, randomIndex) {
  return elements[randomIndex % elements.length];
}

// A command is `{name, sendRequest, applyToModel}`. A builder returns none if it lacks a subject.

function buildOrderCommand({buyer, item}, {randomIndex, amountMinor: repricedMinor}) {
  const paymentMethod = pickElement(['khata', 'khata', 'cash'], randomIndex);
  const input = {
    id: randomUUID(),
    storeId: item.storeId,
    lines: [{storeItemId: item.id, qty: 1}],
    fulfilment: 'pickup',
    paymentMethod,
    expectedTotalMinor: ITEM_PRICE_MINOR,
  };
  return {
    name: 'place',
    sendRequest: () => buyer.post('/orders', input),
    applyToModel: model =>
      model.placeOrder({id: input.id, paymentMethod, amountMinor: ITEM_PRICE_MINOR, repricedMinor}),
  };
}

async function buildActionCommand({buyer, seller, model: {orders}}, {randomIndex}) {
  const order = Object.values(orders).find(({state, paymentMethod}) =>
    state === 'completed' ? paymentMethod === 'cash' : state in ACTIONS_BY_STATE,
  );
  if (!order) {
    return undefined;
  }
  const action = pickElement(ACTIONS_BY_STATE[order.state], randomIndex);
  if (action === 'charge_to_ledger') {
    return {
      name: action,
      sendRequest: () => seller.post(`/orders/${order.id}/payment`, {action}),
      applyToModel: model => model.chargeOrder(order.id),
    };
  }

  const input = {action};
  if (action === 'set_prices') {
    const [line] = (await seller.get(`/orders/${order.id}`)).body.lines;
    // One price for each order: statuses and balance cannot tell which of two prices came last.
    input.lines = [{id: line.id, unitPriceMinor: order.repricedMinor}];
  } else if (action === 'confirm_prices') {
    input.expectedTotalMinor = order.amountMinor;
  }
  const actor = ['confirm_prices', 'cancel'].includes(action) ? buyer : seller;
  return {
    name: action,
    sendRequest: () => actor.post(`/orders/${order.id}/transitions`, input),
    applyToModel: model => model.transitionOrder(order.id, input),
  };
}

function buildEntryCommand({ledger}, {randomIndex, amountMinor}) {
  const id = randomUUID();
  const [type, direction] = pickElement(
    [
      ['credit', 'increase'],
      ['payment', 'decrease'],
      ['adjustment', 'increase'],
      ['adjustment', 'decrease'],
    ],
    randomIndex,
  );
  return {
    name: 'entry',
    sendRequest: () => ledger.addEntry(type, amountMinor, {id, direction}),
    applyToModel: model =>
      model.addEntry(id, direction === 'increase' ? amountMinor : -amountMinor),
  };
}

async function buildReversalCommand({ledger}, {randomIndex}) {
  const id = randomUUID();
  const entry = pickElement((await ledger.listEntries()).slice(0, 3), randomIndex);
  return (
    entry && {
      name: 'reversal',
      sendRequest: () => ledger.reverseEntry(entry.id, id),
      applyToModel: model => model.reverseEntry(entry, id),
    }
  );
}

async function buildMergeCommand({seller, store, ledger}, {randomIndex, amountMinor}) {
  const openingBalanceMinor = pickElement([amountMinor, -amountMinor], randomIndex);
  const source = await addUnregisteredCustomer(seller, store.id, {openingBalanceMinor});
  return {
    name: 'merge',
    sendRequest: () => ledger.mergeCustomer(source),
    applyToModel: model => model.addEntry(source.customerId, openingBalanceMinor),
  };
}

function buildRetryCommand({history}, {randomIndex}) {
  return pickElement(history.slice(-5), randomIndex);
}

const COMMAND_BUILDERS = {
  order: buildOrderCommand,
  action: buildActionCommand,
  entry: buildEntryCommand,
  reversal: buildReversalCommand,
  merge: buildMergeCommand,
  retry: buildRetryCommand,
};
const COMMAND_WEIGHTS = {order: 4, action: 9, entry: 2, reversal: 2, merge: 1, retry: 3};

const operationArbitrary = fc.record({
  kind: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind),
      weight,
    })),
  ),
  randomIndex: fc.nat(1000),
  amountMinor: fc.integer({min: 1, max: 30_000}),
});

/** The operations of one batch are sent concurrently. */
const batchesArbitrary = fc.array(fc.array(operationArbitrary, {minLength: 1, maxLength: 4}), {
  minLength: 20,
  maxLength: 30,
});

function listPermutations(elements) {
  if (elements.length === 0) {
    return [[]];
  }
  return elements.flatMap((element, index) =>
    listPermutations(elements.toSpliced(index, 1)).map(rest => [element, ...rest]),
  );
}

/** The model after a serial order of `results` that explains every status and the balance. */
function findLinearization(model, results, balanceMinor) {
  for (const permutation of listPermutations(results)) {
    const candidate = model.cloneModel();
    const explainsStatuses = permutation.every(
      ({command, status}) => command.applyToModel(candidate) === status < 300,
    );
    if (explainsStatuses && candidate.getBalance() === balanceMinor) {
      return candidate;
    }
  }
  return undefined;
}

async function runBatch(scenario, operations) {
  const commands = [];
  for (const operation of operations) {
    const command = await COMMAND_BUILDERS[operation.kind](scenario, operation);
    if (command) {
      commands.push(command);
      scenario.history.push(command);
    }
  }
  const results = await Promise.all(
    commands.map(async command => ({command, status: (await command.sendRequest()).status})),
  );
  const {balanceMinor} = await scenario.ledger.getCustomer();
  const description = JSON.stringify({model: scenario.model, results, balanceMinor});

  scenario.model = findLinearization(scenario.model, results, balanceMinor);
  expect(results.filter(({status}) => status >= 500)).toEqual([]);
  expect(scenario.model, description).toBeDefined();
  return results.filter(({status}) => status < 300).map(({command}) => command.name);
}

test(
  'random concurrent orders, transitions, entries and retries leave the balance of the model',
  async () => {
    const acceptedCommandNames = [];
    const property = fc.asyncProperty(
      fc.constantFrom(null, 35_000),
      batchesArbitrary,
      async (creditLimitMinor, batches) => {
        const fixture = await createTestLedger(server);
        await fixture.seller.patch(fixture.ledger.url, {creditLimitMinor});
        const item = await createTestItem(server, fixture.store.id, {priceMinor: ITEM_PRICE_MINOR});
        const scenario = {...fixture, item, model: new LedgerModel(creditLimitMinor), history: []};

        for (const operations of batches) {
          acceptedCommandNames.push(...(await runBatch(scenario, operations)));
        }
      },
    );

    // A failure can depend on the order in which requests commit, which shrinking does not repeat.
    await fc.assert(property, {seed: 4, numRuns: 15, endOnFailure: true});

    expect(await findLedgerMismatches(server.database)).toEqual([]);
    expect(new Set(acceptedCommandNames)).toEqual(
      new Set(['place', 'entry', 'reversal', 'merge', ...Object.values(ACTIONS_BY_STATE).flat()]),
    );
  },
  TIMEOUT_MS,
);
