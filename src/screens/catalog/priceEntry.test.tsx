import {act, screen, waitFor} from '@testing-library/react-native';
import {ITEMS_PATH, ONION, renderCatalog, TOMATO} from '../../../dev/testing/catalogFixtures';
import {buildErrorResponse, buildPage, NETWORK_FAILURE} from '../../../dev/testing/fakeApi';
import {STORE_ID} from '../../../dev/testing/renderApp';
import {navigationRef, openScreen} from '../../navigations/navigationRef';

const RESPONSE_DELAY_MS = 5000;

function delayResponse(body) {
  return () => new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS, body));
}

async function coverScreenUntilResponse() {
  await act(async () => openScreen('Settings'));
  await act(() => jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS));
}

describe('bulk price update', () => {
  const SAVE_ROUTE = `PATCH ${ITEMS_PATH}`;

  async function enterChanges(onionPrice, routes) {
    const app = await renderCatalog(routes, 'BulkPriceUpdate');
    await app.input.paste(await screen.findByLabelText('Price of Onion'), onionPrice);
    await app.input.press(screen.getByRole('switch', {name: 'Tomato: in stock'}));
    return {...app, pressSave: () => app.input.press(screen.getByRole('button', {name: /^Save/}))};
  }

  test('a retry after a network failure sends the same changes', async () => {
    const {api, input, pressSave} = await enterChanges('45', {[SAVE_ROUTE]: NETWORK_FAILURE});
    await pressSave();

    await input.press(await screen.findByRole('button', {name: 'Try again'}));

    expect(api.getRequests(SAVE_ROUTE)[1].body.items).toEqual([
      {id: ONION.id, priceMinor: 4500},
      {id: TOMATO.id, inStock: false},
    ]);
  });

  test('a price of 0 shows an error at its row and sends nothing', async () => {
    const {api, pressSave} = await enterChanges('0');

    await pressSave();

    expect(screen.getByText('The amount must be more than ₹0.')).toBeVisible();
    expect(api.getRequests(SAVE_ROUTE)).toEqual([]);
  });

  test('names an invalid price whose row a search has hidden', async () => {
    const {api, input, pressSave} = await enterChanges('12.345');
    api.routes[`GET ${ITEMS_PATH}`] = buildPage([TOMATO]);
    await input.paste(screen.getByLabelText('Search items'), 'tomato');
    await act(() => jest.advanceTimersByTimeAsync(500));

    await pressSave();

    expect(screen.getByText('Check the price of Onion.')).toBeVisible();
  });

  test('drops the change to an item that the server reports as deleted', async () => {
    const {api, pressSave} = await enterChanges('45', {
      [SAVE_ROUTE]: buildErrorResponse(404, 'ITEMS_DELETED', 'Deleted', {itemIds: [TOMATO.id]}),
    });
    await pressSave();

    await pressSave();

    expect(api.getRequests(SAVE_ROUTE)[1].body.items).toEqual([{id: ONION.id, priceMinor: 4500}]);
  });

  test('a typed price is saved after a refetch has dropped its row', async () => {
    const {api, device, pressSave} = await enterChanges('45');
    api.routes[`GET ${ITEMS_PATH}`] = buildPage([TOMATO]);
    await act(async () => device.setOnline(false));
    await act(async () => device.setOnline(true));
    await waitFor(() => expect(screen.queryByLabelText('Price of Onion')).toBeNull());

    await pressSave();

    expect(api.getRequests(SAVE_ROUTE)[0].body.items[0]).toEqual({id: ONION.id, priceMinor: 4500});
  });

  test('a late response opens no sheet over another screen', async () => {
    const {pressSave} = await enterChanges('45', {[SAVE_ROUTE]: delayResponse({items: [ONION]})});
    await pressSave();

    await coverScreenUntilResponse();

    expect(screen.queryByText('Done', {includeHiddenElements: true})).toBeNull();
    await act(async () => navigationRef.goBack());
    expect(screen.getByText('Done')).toBeVisible();
  });

  test('typed prices survive a restart', async () => {
    const {restartApp} = await enterChanges('45');

    await restartApp();

    expect(await screen.findByLabelText('Price of Onion')).toHaveDisplayValue('45');
  });
});

describe('add from global', () => {
  const EGGS = {
    id: TOMATO.id,
    name: 'Eggs',
    category: 'eggs_meat',
    defaultUnit: 'dozen',
    isCarried: false,
  };
  const ROUTES = {
    [`GET /stores/${STORE_ID}/products`]: buildPage([
      EGGS,
      {...EGGS, id: ONION.id, name: 'Onion', isCarried: true},
    ]),
  };

  test('sends a priced product in the chosen unit', async () => {
    const {api, input} = await renderCatalog(ROUTES, 'AddFromGlobal');
    await input.paste(await screen.findByLabelText('Price of Eggs'), '7');
    await input.press(screen.getByRole('button', {name: 'Unit of Eggs: dozen'}));
    await input.press(screen.getByRole('radio', {name: 'piece'}));

    await input.press(screen.getByRole('button', {name: 'Add 1 item'}));

    expect(api.getRequests(`POST ${ITEMS_PATH}/batch`)[0].body.items).toEqual([
      {globalProductId: EGGS.id, name: 'Eggs', unit: 'piece', priceMinor: 700},
    ]);
  });

  test('after a late response, the screen closes once the user returns to it', async () => {
    const routes = {...ROUTES, [`POST ${ITEMS_PATH}/batch`]: delayResponse({items: []})};
    const {input, pressButton} = await renderCatalog(routes, 'AddFromGlobal');
    await input.paste(await screen.findByLabelText('Price of Eggs'), '7');
    await pressButton('Add 1 item');

    await coverScreenUntilResponse();

    expect(navigationRef.getCurrentRoute().name).toBe('Settings');
    await act(async () => navigationRef.goBack());
    expect(navigationRef.getCurrentRoute().name).toBe('Dashboard');
  });

  test('a product that the store carries has no price field', async () => {
    await renderCatalog(ROUTES, 'AddFromGlobal');
    await screen.findByText('In your catalogue');

    expect(screen.queryByLabelText('Price of Onion')).toBeNull();
  });
});
