import {act, screen, waitFor} from '@testing-library/react-native';
import {buildErrorResponse, buildPage, NETWORK_FAILURE} from '../../../dev/testing/fakeApi';
import {
  CREDIT,
  CUSTOM_PRICE,
  CUSTOMER,
  CUSTOMER_PATH,
  CUSTOMERS_PATH,
  POST_ENTRY,
  renderSellerScreen,
} from '../../../dev/testing/ledgerFixtures';
import {renderApp, STORE_ID} from '../../../dev/testing/renderApp';
import {navigationRef} from '../../navigations/navigationRef';

describe('the customer list', () => {
  test('shows how long a balance has been due, in days of Asia/Kolkata', async () => {
    await renderSellerScreen('Tabs');

    expect(await screen.findByText('Due for 12 days')).toBeOnTheScreen();
  });

  test('records an entry in three taps besides the digits', async () => {
    const {pressButtons, getBodies} = await renderSellerScreen('Tabs', {[POST_ENTRY]: {}});

    await pressButtons(/Ramesh/, 'You gave', '1', '9', 'Decimal point', '5', 'Save');

    await waitFor(() =>
      expect(getBodies(POST_ENTRY)).toMatchObject([{type: 'credit', amountMinor: 1950}]),
    );
  });

  test('sends an advance as a negative opening balance', async () => {
    const route = `POST ${CUSTOMERS_PATH}`;
    const {input, pressButtons, getBodies} = await renderSellerScreen('Tabs', {[route]: {}});
    await pressButtons('Add customer');

    await input.paste(screen.getByLabelText("Customer's name"), 'Sunita');
    await input.paste(screen.getByLabelText('Opening balance (optional)'), '२५०');
    await input.press(screen.getByRole('radio', {name: 'Paid in advance'}));
    await pressButtons('Save');

    await waitFor(() =>
      expect(getBodies(route)).toEqual([
        {id: expect.any(String), name: 'Sunita', phone: null, openingBalanceMinor: -25_000},
      ]),
    );
  });
});

describe('saving an entry', () => {
  async function savePayment(response) {
    const app = await renderSellerScreen('CustomerLedger', {[POST_ENTRY]: response});
    await app.pressButtons('You received', '5', 'Save');
    return app;
  }

  async function saveUnconfirmedPayment() {
    const app = await savePayment(NETWORK_FAILURE);
    await screen.findByRole('button', {name: 'Try again'});
    return app;
  }

  test('stores its id on the device before sending', async () => {
    const {api, platformServices, pressButtons, getBodies} =
      await renderSellerScreen('CustomerLedger');
    let storedJson;
    api.routes[POST_ENTRY] = async () => {
      storedJson = await platformServices.keyValueStorage.getItem('persist:drafts');
    };

    await pressButtons('You received', '5', 'Save');

    await waitFor(() => expect(storedJson).toContain(getBodies(POST_ENTRY)[0].id));
  });

  test('blocks another entry while it is unconfirmed', async () => {
    await saveUnconfirmedPayment();

    expect(screen.getByRole('button', {name: 'You received'})).toBeDisabled();
  });

  test('resends the same request after a restart', async () => {
    const {api, getBodies, restartApp} = await saveUnconfirmedPayment();
    api.routes[POST_ENTRY] = {};

    await restartApp();

    await screen.findByText('Saved in the khata: Ramesh, ₹5');
    expect(getBodies(POST_ENTRY).at(-1)).toEqual(getBodies(POST_ENTRY)[0]);
  });

  test('retries by itself until the server answers', async () => {
    const {api} = await saveUnconfirmedPayment();
    api.routes[POST_ENTRY] = {};

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.getByRole('button', {name: 'You received'})).toBeEnabled();
  });

  test('shows a refused retry until it is dismissed', async () => {
    const {api, pressButtons} = await saveUnconfirmedPayment();
    api.routes[POST_ENTRY] = buildErrorResponse(404, 'NOT_FOUND');
    await pressButtons('Try again');
    await screen.findByText('Not saved: Ramesh, ₹5');

    await pressButtons('Close');

    expect(screen.getByRole('button', {name: 'You received'})).toBeEnabled();
  });

  test("keeps the amount beside the server's message after a refusal", async () => {
    await savePayment(buildErrorResponse(409, 'ID_CONFLICT', 'Refused by the server'));

    await screen.findByText('Refused by the server');
    expect(screen.getByText('₹5')).toBeOnTheScreen();
  });

  test('shows a refusal although the sheet was closed during the request', async () => {
    const {api, input} = await savePayment(() => new Promise(() => {}));
    api.routes[POST_ENTRY] = buildErrorResponse(404, 'NOT_FOUND');

    await input.press(screen.getByText('Close'));

    expect(await screen.findByText('Not saved: Ramesh, ₹5')).toBeOnTheScreen();
  });

  test('refuses ₹0 without a request', async () => {
    const {pressButtons, getBodies} = await renderSellerScreen('CustomerLedger');

    await pressButtons('You gave', '0', 'Save');

    await screen.findByText('The amount must be more than ₹0.');
    expect(getBodies(POST_ENTRY)).toEqual([]);
  });
});

describe('the ledger', () => {
  test('stays readable offline and disables edits', async () => {
    const {device} = await renderSellerScreen('CustomerLedger');
    await screen.findByText('+₹300');

    await act(async () => device.setOnline(false));

    expect(screen.getByText('+₹300')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'You gave'})).toBeDisabled();
  });

  test('reverses an entry after a confirmation', async () => {
    const route = `${POST_ENTRY}/${CREDIT.id}/reversal`;
    const {pressButtons, getBodies} = await renderSellerScreen('CustomerLedger', {[route]: {}});

    await pressButtons(/Credit given/, 'Reverse this entry', 'Reverse entry');

    await waitFor(() => expect(getBodies(route)).toHaveLength(1));
  });

  test('reminds an unregistered customer through the share sheet', async () => {
    const {device, pressButtons} = await renderSellerScreen('CustomerLedger', {
      [`GET ${CUSTOMER_PATH}`]: {...CUSTOMER, buyerId: null},
    });

    await pressButtons('Send reminder');

    expect(device.shares[0].content.message).toMatch(/Ramesh.*Test Kirana.*₹300.*kirana@okbank/s);
  });

  test('merges a suggested unregistered duplicate into the registered customer', async () => {
    const route = `POST ${CUSTOMER_PATH}/merge`;
    const {pressButtons, getBodies} = await renderSellerScreen('CustomerLedger', {
      [`GET ${CUSTOMER_PATH}`]: {...CUSTOMER, duplicateCustomerId: 'customer-2'},
      [`GET ${CUSTOMERS_PATH}/customer-2`]: {...CUSTOMER, id: 'customer-2', buyerId: null},
      [route]: CUSTOMER,
    });

    await pressButtons('Merge', 'Merge khatas');

    expect(getBodies(route)).toEqual([{sourceCustomerId: 'customer-2'}]);
  });

  test("opens a merged customer's entries from the merge entry", async () => {
    const source = {...CUSTOMER, id: 'customer-2', name: 'Patil kaka'};
    const {pressButtons} = await renderSellerScreen('CustomerLedger', {
      [`GET ${CUSTOMER_PATH}/ledger-entries`]: buildPage([{...CREDIT, source: 'merge'}]),
      [`GET ${CUSTOMERS_PATH}`]: ({params}) =>
        buildPage(params.mergedIntoCustomerId === CUSTOMER.id ? [source] : []),
      [`GET ${CUSTOMERS_PATH}/customer-2/ledger-entries`]: buildPage([
        {...CREDIT, note: 'Diwali sweets'},
      ]),
    });

    await pressButtons(/Merged khata/, /Patil kaka/);

    expect(await screen.findByText('Diwali sweets')).toBeOnTheScreen();
  });
});

describe('customer settings', () => {
  test("the credit switch overrides the store's default", async () => {
    const {input, getBodies} = await renderSellerScreen('CustomerSettings');

    await input.press(await screen.findByRole('switch', {checked: true}));

    expect(getBodies(`PATCH ${CUSTOMER_PATH}`)).toEqual([{creditAllowed: false}]);
  });

  test('an emptied limit is removed', async () => {
    const {input, pressButtons, getBodies} = await renderSellerScreen('CustomerSettings', {
      [`GET ${CUSTOMER_PATH}`]: {...CUSTOMER, creditLimitMinor: 50_000},
    });
    await pressButtons(/Khata limit/);

    await input.clear(screen.getByDisplayValue('500'));
    await pressButtons('Save');

    expect(getBodies(`PATCH ${CUSTOMER_PATH}`)).toEqual([{creditLimitMinor: null}]);
  });

  test("merging into a chosen customer opens that customer's ledger", async () => {
    const target = {...CUSTOMER, id: 'customer-2', name: 'Sunita'};
    const {pressButtons} = await renderSellerScreen('CustomerLedger', {
      [`GET ${CUSTOMER_PATH}`]: {...CUSTOMER, buyerId: null},
      [`GET ${CUSTOMERS_PATH}`]: ({params}) => buildPage(params.excludedCustomerId ? [target] : []),
      [`GET ${CUSTOMERS_PATH}/customer-2`]: target,
      [`POST ${CUSTOMERS_PATH}/customer-2/merge`]: target,
    });

    await pressButtons('Customer settings', /Merge into/, /Sunita/, 'Merge khatas');

    expect(await screen.findByRole('heading', {name: 'Sunita'})).toBeOnTheScreen();
  });
});

test('a custom price is removed after a confirmation', async () => {
  const route = `DELETE ${CUSTOMER_PATH}/prices/item-1`;
  const {api, pressButtons} = await renderSellerScreen('CustomPrices', {[route]: {}});

  await pressButtons(/Toor dal/, 'Remove custom price', 'Remove');

  expect(api.getRequests(route)).toHaveLength(1);
});

test('a failed export offers a retry', async () => {
  const {pressButtons} = await renderSellerScreen('DataExport');

  await pressButtons('Export: Orders');

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

test('a custom price above the list price is flagged', async () => {
  await renderSellerScreen('CustomPrices', {
    [`GET ${CUSTOMER_PATH}/prices`]: buildPage([{...CUSTOM_PRICE, listPriceMinor: 8000}]),
  });

  expect(await screen.findByText('More than the usual price')).toBeOnTheScreen();
});

describe("a buyer's balance", () => {
  const BALANCE = {
    storeId: STORE_ID,
    storeName: 'Test Kirana',
    storeCategory: 'grocery',
    storePhotoUrl: null,
    balanceMinor: -5000,
    dueSince: null,
  };

  function renderBalances() {
    return renderApp({
      screenName: 'Tabs',
      params: {screen: 'Balances'},
      routes: {'GET /me/balances': buildPage([BALANCE])},
    });
  }

  test('opens their orders at that store', async () => {
    const {input} = await renderBalances();

    await input.press(await screen.findByRole('button', {name: /Advance/}));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'StoreOrders',
      params: {storeId: STORE_ID},
    });
  });

  test('changes on balance:update', async () => {
    const {api, socketServer} = await renderBalances();
    await screen.findByText('₹50');
    api.routes['GET /me/balances'] = buildPage([{...BALANCE, balanceMinor: 25_000}]);

    await act(async () => socketServer.emitEvent('balance:update', {storeId: STORE_ID}));

    expect(await screen.findByText('₹250')).toBeOnTheScreen();
  });
});
