import {act, screen, waitFor} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {buildErrorResponse, buildPage} from '../../../dev/testing/fakeApi';
import {SELLER, STORE_ID} from '../../../dev/testing/renderApp';
import {buildQuote, ITEMS, renderStorefront} from '../../../dev/testing/storefrontFixtures';
import {navigationRef, openScreen} from '../../navigations/navigationRef';

const mockOnRowRender = jest.fn();

jest.mock('./components/StoreItemRow', () => {
  const {Profiler} = require('react');
  const {jsx} = require('react/jsx-runtime');
  const {StoreItemRow} = jest.requireActual('./components/StoreItemRow');
  return {
    StoreItemRow: props =>
      jsx(Profiler, {
        id: props.item.name,
        onRender: mockOnRowRender,
        children: jsx(StoreItemRow, props),
      }),
  };
});

function getQuotedLines(api) {
  return api.getRequests('POST /orders/quote').at(-1)?.body.lines;
}

describe('catalog', () => {
  test('has one heading per category', async () => {
    await renderStorefront();

    expect(await screen.findAllByRole('heading', {name: /^(Vegetables|Bakery)$/})).toHaveLength(2);
  });

  test('requests the items without waiting for the store', async () => {
    await renderStorefront({routes: {[`GET /stores/${STORE_ID}`]: () => new Promise(() => {})}});

    expect(await screen.findByText('Onion')).toBeVisible();
  });

  test('typing a new query aborts the request of the previous one', async () => {
    const itemsRoute = `GET /stores/${STORE_ID}/items`;
    const {api, input} = await renderStorefront();
    const searchField = await screen.findByLabelText('Search this store');
    api.routes[itemsRoute] = () => new Promise(() => {});

    for (const query of ['on', 'onion']) {
      await input.paste(searchField, query);
      await act(() => jest.advanceTimersByTimeAsync(1000));
    }

    expect(api.getRequests(itemsRoute).filter(request => request.params.query)).toMatchObject([
      {params: {query: 'on'}, signal: {aborted: true}},
      {params: {query: 'onion'}, signal: {aborted: false}},
    ]);
  });

  test('is read-only for the owner', async () => {
    await renderStorefront({user: SELLER});
    await screen.findByText('Onion');

    expect(screen.queryByRole('button', {name: /^(Add Onion|Chat|Request item)$/})).toBeNull();
  });
});

describe('quantities', () => {
  test('changing one quantity re-renders one row', async () => {
    const {pressButton} = await renderStorefront();
    await pressButton('Add Onion');
    await pressButton('Add Tomato');
    await screen.findByText('₹70');
    mockOnRowRender.mockClear();

    await pressButton('More Onion');
    await screen.findByText('₹90');

    expect(new Set(mockOnRowRender.mock.calls.map(([name]) => name))).toEqual(new Set(['Onion']));
  });

  test('typed grams are sent as kg', async () => {
    const {api, input, pressButton} = await renderStorefront();
    await pressButton('Add Onion');

    await pressButton('Change quantity of Onion: 1 kg');
    await input.paste(screen.getByLabelText('Quantity'), '३५०');
    await input.press(screen.getByRole('radio', {name: 'g'}));
    await pressButton('Save');

    await waitFor(() => expect(getQuotedLines(api)).toMatchObject([{qty: 0.35, unit: 'kg'}]));
  });

  test('a fraction of a pack shows an error at the field', async () => {
    const {input, pressButton} = await renderStorefront();
    await pressButton('Add Bread');

    await pressButton('Change quantity of Bread: 1 pack');
    await input.paste(screen.getByLabelText('Quantity'), '1.5');
    await pressButton('Save');

    expect(await screen.findByText('This is sold in whole numbers only.')).toBeVisible();
  });

  test('edits made during a slow quote are quoted once, when it ends', async () => {
    const {api, pressButton} = await renderStorefront();
    let resolveQuote;
    api.routes['POST /orders/quote'] = ({body}) =>
      new Promise(resolve => (resolveQuote = () => resolve(buildQuote(body.lines))));
    await pressButton('Add Bread');
    await pressButton('More Bread');
    await pressButton('More Bread');

    await act(async () => resolveQuote());

    await waitFor(() =>
      expect(api.getRequests('POST /orders/quote').map(({body}) => body.lines[0].qty)).toEqual([
        1, 3,
      ]),
    );
  });
});

describe('request box', () => {
  const PRODUCT = {id: 'product-1', name: 'Toor dal', category: 'pulses', defaultUnit: 'kg'};

  async function typeRequest(text, products = []) {
    const app = await renderStorefront({routes: {'GET /products': buildPage(products)}});
    await app.pressButton('Request item');
    await app.input.paste(screen.getByLabelText('What do you need?'), text);
    return app;
  }

  test('splits free text into name, quantity and unit', async () => {
    const {api, pressButton} = await typeRequest('Toor dal 1 kg');

    await pressButton('Add to cart');

    await waitFor(() =>
      expect(getQuotedLines(api)).toMatchObject([{requestText: 'Toor dal', qty: 1, unit: 'kg'}]),
    );
  });

  test("choosing one of the store's items keeps the typed note", async () => {
    const {api, input, pressButton} = await typeRequest('onion 2 kg');
    api.routes[`GET /stores/${STORE_ID}/items`] = buildPage([ITEMS[0]]);
    await input.paste(screen.getByLabelText('Note for the store'), 'small ones');

    await pressButton(/^Onion/);

    await waitFor(() => expect(getQuotedLines(api)).toMatchObject([{qty: 2, note: 'small ones'}]));
  });

  test('choosing a global product keeps the typed quantity', async () => {
    const {api, input, pressButton} = await typeRequest('tur 500 g', [PRODUCT]);

    await input.press(await screen.findByRole('radio', {name: 'Toor dal'}));
    await pressButton('Add to cart');

    await waitFor(() =>
      expect(getQuotedLines(api)).toMatchObject([{globalProductId: 'product-1', qty: 0.5}]),
    );
  });
});

describe('shopping list', () => {
  const MATCH_ROUTE = `POST /stores/${STORE_ID}/shopping-list-matches`;
  const REQUEST_MATCH = {
    text: 'lal kanda 500 g',
    item: null,
    globalProductId: null,
    name: 'lal kanda',
    qty: 0.5,
    unit: 'kg',
    note: '',
    isAssumed: false,
    isOutOfStock: false,
  };

  async function submitCopiedList(response) {
    const app = await renderStorefront({routes: {[MATCH_ROUTE]: response}});
    app.device.clipboardText = 'lal kanda 500 g';
    await app.pressButton('Paste a list');
    await app.pressButton('Paste copied list');
    await app.pressButton('Find these items');
    return app;
  }

  test('an entry that the buyer matches to an item keeps its quantity', async () => {
    const {api, pressButton} = await submitCopiedList({entries: [REQUEST_MATCH]});

    await pressButton(/You wrote: lal kanda/);
    await pressButton('Choose from the catalogue');
    await pressButton('Onion');
    await pressButton('Add 1 to cart');

    await waitFor(() =>
      expect(getQuotedLines(api)).toMatchObject([{storeItemId: ITEMS[0].id, qty: 0.5}]),
    );
  });

  test('the back button closes a screen that opened over the review', async () => {
    const handlers = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return {remove: () => handlers.delete(handler)};
    });
    await submitCopiedList({entries: [REQUEST_MATCH]});
    await screen.findByText(/You wrote: lal kanda/);
    await act(async () => openScreen('Settings'));

    await act(async () => [...handlers].reverse().some(handler => handler()));

    expect(navigationRef.getCurrentRoute().name).toBe('ShoppingList');
  });

  test('a refused list stays in the field', async () => {
    await submitCopiedList(buildErrorResponse(400, 'SHOPPING_LIST_TOO_LONG', 'Too many items.'));
    await screen.findByText('Too many items.');

    expect(screen.getByLabelText('Your list')).toHaveDisplayValue('lal kanda 500 g');
  });
});
