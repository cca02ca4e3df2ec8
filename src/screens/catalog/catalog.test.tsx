import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, FlatList} from 'react-native';
import {
  buildCatalogItem,
  ITEMS_PATH,
  ONION,
  renderCatalog,
  TOMATO,
} from '../../../dev/testing/catalogFixtures';
import {buildErrorResponse, buildPage, NETWORK_FAILURE} from '../../../dev/testing/fakeApi';
import * as stockSwitchModule from './components/StockSwitch';

const LIST_ROUTE = `GET ${ITEMS_PATH}`;
const CREATE_ROUTE = `POST ${ITEMS_PATH}`;
const UPDATE_ROUTE = `PATCH ${ITEMS_PATH}/${ONION.id}`;
const DELETE_ROUTE = `DELETE ${ITEMS_PATH}/${ONION.id}`;
const PHOTO_URL = 'https://api.invalid/media/1.jpg';

const updateOnion = ({body}) => ({...ONION, ...body});
const findOnionSwitch = () => screen.findByRole('switch', {name: 'Onion: in stock'});
const flushTimers = () => act(() => jest.advanceTimersByTimeAsync(500));

async function pressButtons(input, ...names) {
  for (const name of names) {
    await input.press((await screen.findAllByRole('button', {name})).at(-1));
  }
}

async function loadNextPage() {
  fireEvent(screen.UNSAFE_getAllByType(FlatList).at(-1), 'endReached');
  await flushTimers();
}

describe('grid', () => {
  test.each([
    ['place', 0],
    ['accept', 0],
    ['set_prices', 1],
  ])('an order event with action %s causes %i refetches', async (action, expectedCount) => {
    const {api, socketServer} = await renderCatalog();
    await findOnionSwitch();
    const initialCount = api.getRequests(LIST_ROUTE).length;

    await act(async () => socketServer.emitEvent('order:state', {action}));
    await flushTimers();

    expect(api.getRequests(LIST_ROUTE).length - initialCount).toBe(expectedCount);
  });

  test('mounts a bounded number of cards for 5,000 items', async () => {
    const items = Array.from({length: 5000}, (_, index) => buildCatalogItem(index));
    await renderCatalog({[LIST_ROUTE]: buildPage(items)});
    await screen.findByText('Item 0');

    await flushTimers();

    expect(screen.getAllByLabelText(/: in stock$/).length).toBeLessThanOrEqual(50);
  });

  test('the auto-added chip filters on the server', async () => {
    const {api, input} = await renderCatalog();

    await input.press(await screen.findByRole('radio', {name: 'Auto-added · 1'}));

    expect(api.getRequests(LIST_ROUTE).at(-1).params).toMatchObject({autoAdded: true});
  });
});

describe('returning to the foreground', () => {
  function createListHandler(priceMinor) {
    const items = Array.from({length: 5000}, (_, index) => buildCatalogItem(index, {priceMinor}));
    return jest.fn(({params: {cursor, limit}}) => {
      const endIndex = Number(cursor) + limit;
      return buildPage(items.slice(Number(cursor), endIndex), String(endIndex));
    });
  }

  async function resumeApp(loadedPageCount, listHandler) {
    AppState.addEventListener.mockClear();
    const app = await renderCatalog({[LIST_ROUTE]: createListHandler(4000)});
    await screen.findByText('Item 0');
    for (let pageCount = 1; pageCount < loadedPageCount; pageCount += 1) {
      await loadNextPage();
    }
    app.api.routes[LIST_ROUTE] = listHandler;
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await flushTimers();
    return app;
  }

  const getListedItems = () => screen.UNSAFE_getAllByType(FlatList).at(-1).props.data;

  test.each([
    [1, [50]],
    [3, [100, 50]],
    [14, [100, 100, 100, 100, 100]],
  ])('with %i loaded pages requests the limits %j', async (pageCount, expectedLimits) => {
    const listHandler = createListHandler(4000);

    await resumeApp(pageCount, listHandler);

    expect(listHandler.mock.calls.map(([{params}]) => params.limit)).toEqual(expectedLimits);
  });

  test('keeps no old price, and pages on from the last refetched item', async () => {
    await resumeApp(14, createListHandler(4500));

    await loadNextPage();

    expect(getListedItems()).toEqual(
      Array.from({length: 550}, (_, index) => buildCatalogItem(index, {priceMinor: 4500})),
    );
  });

  test('the retry of a failed refetch replaces the old prices', async () => {
    const {api, input} = await resumeApp(1, NETWORK_FAILURE);
    api.routes[LIST_ROUTE] = createListHandler(4500);

    await pressButtons(input, 'Try again');
    await flushTimers();

    expect(getListedItems()[0].priceMinor).toBe(4500);
  });
});

describe('stock switch', () => {
  test('re-renders one card', async () => {
    const renderSpy = jest.spyOn(stockSwitchModule, 'StockSwitch');
    const {input} = await renderCatalog({[UPDATE_ROUTE]: updateOnion});
    const onionSwitch = await findOnionSwitch();
    renderSpy.mockClear();

    await input.press(onionSwitch);
    await flushTimers();

    expect(new Set(renderSpy.mock.calls.map(([props]) => props.itemName))).toEqual(
      new Set(['Onion']),
    );
  });

  test('refetches no page', async () => {
    const {api, input} = await renderCatalog({[UPDATE_ROUTE]: updateOnion});

    await input.press(await findOnionSwitch());
    await flushTimers();

    expect(api.getRequests(LIST_ROUTE)).toHaveLength(1);
  });

  test('returns to its old state when the request fails', async () => {
    const {api, input} = await renderCatalog({[UPDATE_ROUTE]: NETWORK_FAILURE});
    const onionSwitch = await findOnionSwitch();
    api.routes[LIST_ROUTE] = NETWORK_FAILURE;

    await input.press(onionSwitch);
    await flushTimers();

    expect(await findOnionSwitch()).toBeChecked();
  });

  test('keeps its new state when an earlier page request ends later', async () => {
    let resolvePage;
    const secondPage = new Promise(resolve => (resolvePage = resolve));
    const {input} = await renderCatalog({
      [LIST_ROUTE]: ({params}) => (params.cursor ? secondPage : buildPage([ONION], 'page-2')),
      [UPDATE_ROUTE]: updateOnion,
    });
    const onionSwitch = await findOnionSwitch();
    await loadNextPage();
    await input.press(onionSwitch);

    resolvePage(buildPage([TOMATO]));
    await screen.findByText('Tomato');

    expect(await findOnionSwitch()).not.toBeChecked();
  });
});

describe('add sheet', () => {
  async function fillNewItem(routes) {
    const app = await renderCatalog({
      [CREATE_ROUTE]: ONION,
      'POST /media': {url: PHOTO_URL},
      ...routes,
    });
    await pressButtons(app.input, 'Add or update', 'Add item');
    await app.input.paste(screen.getByLabelText('Item name'), 'Chivda');
    await app.input.paste(screen.getByLabelText('Price'), '२५०');
    return app;
  }

  const attachPhoto = input => pressButtons(input, 'Add photo', 'Take a photo');

  test('a suggestion sets the name, unit and category', async () => {
    const product = {id: ONION.id, name: 'Poha chivda', category: 'snacks', defaultUnit: 'kg'};
    const {api, input} = await fillNewItem({'GET /products': buildPage([product])});

    await input.press(await screen.findByRole('radio', {name: 'Poha chivda'}));
    await pressButtons(input, 'Save');

    expect(api.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
      name: 'Poha chivda',
      unit: 'kg',
      category: 'snacks',
      priceMinor: 25_000,
    });
  });

  test('typing on aborts the request for earlier suggestions', async () => {
    const {api, input} = await fillNewItem({'GET /products': () => new Promise(() => {})});
    await flushTimers();

    await input.paste(screen.getByLabelText('Item name'), 'Chivda mix');
    await flushTimers();

    expect(api.getRequests('GET /products').map(({signal}) => signal.aborted)).toEqual([
      true,
      false,
    ]);
  });

  test('an image that stays oversized shows an error and keeps the draft', async () => {
    const {device, input} = await fillNewItem();
    device.resizedByteCount = 600_000;

    await attachPhoto(input);

    expect(await screen.findByText(/Choose another picture/)).toBeVisible();
    await pressButtons(input, 'Close');
    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Chivda');
  });

  test('a failed upload can be retried', async () => {
    const {api, input} = await fillNewItem({'POST /media': NETWORK_FAILURE});
    await attachPhoto(input);
    await pressButtons(input, 'Save');
    api.routes['POST /media'] = {url: PHOTO_URL};

    await pressButtons(input, 'Try again');

    expect(api.getRequests(CREATE_ROUTE)).toMatchObject([{body: {photoUrl: PHOTO_URL}}]);
  });

  test('a retried save does not upload the photo again', async () => {
    const {api, input} = await fillNewItem({[CREATE_ROUTE]: NETWORK_FAILURE});
    await attachPhoto(input);

    await pressButtons(input, 'Save', 'Try again');

    expect(api.getRequests('POST /media')).toHaveLength(1);
  });

  test('the draft and its photo survive a restart', async () => {
    const {api, input, restartApp} = await fillNewItem();
    await attachPhoto(input);

    await restartApp();
    await pressButtons(input, 'Add or update', 'Add item', 'Save');

    expect(api.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
      name: 'Chivda',
      photoUrl: PHOTO_URL,
    });
  });

  test('discarding the draft during an upload creates no item', async () => {
    let resolveUpload;
    const upload = new Promise(resolve => (resolveUpload = resolve));
    const {api, input} = await fillNewItem({'POST /media': () => upload});
    await attachPhoto(input);
    await pressButtons(input, 'Save');
    await screen.findByRole('progressbar', {name: 'Uploading photo'});

    await pressButtons(input, 'Cancel', 'Discard');
    resolveUpload({url: PHOTO_URL});
    await flushTimers();

    expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  test('opens empty after a save', async () => {
    const {input} = await fillNewItem();

    await pressButtons(input, 'Save', 'Add or update', 'Add item');

    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('');
  });

  test('discarding the draft deletes its photo from the device', async () => {
    const {device, input} = await fillNewItem();
    await attachPhoto(input);

    await pressButtons(input, 'Cancel', 'Discard');

    expect(device.persistedFileUris.size).toBe(0);
  });
});

describe('edit sheet', () => {
  test('sends only the changed fields', async () => {
    const {api, input} = await renderCatalog({[UPDATE_ROUTE]: updateOnion});
    await pressButtons(input, /^Onion/);

    await input.paste(screen.getByLabelText('Price'), '45.50');
    await pressButtons(input, 'Save');

    expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({priceMinor: 4550});
  });

  test('a confirmed deletion removes the card', async () => {
    const {input} = await renderCatalog({[DELETE_ROUTE]: undefined});

    await pressButtons(input, /^Onion/, 'Delete item', 'Delete');
    await screen.findByText('Deleted: Onion');

    expect(screen.queryByText('Onion')).toBeNull();
  });

  test('deleting an item that is already deleted succeeds', async () => {
    const {input} = await renderCatalog({[DELETE_ROUTE]: buildErrorResponse(404, 'NOT_FOUND')});

    await pressButtons(input, /^Onion/, 'Delete item', 'Delete');

    expect(await screen.findByText('Deleted: Onion')).toBeVisible();
  });
});
