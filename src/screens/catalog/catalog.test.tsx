import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, FlatList} from 'react-native';
import {
  buildCatalogItem,
  flushTimers,
  ITEMS_PATH,
  ONION,
  renderCatalog,
  TOMATO,
  UPDATE_ROUTE,
  updateOnion,
} from '../../../dev/testing/catalogFixtures';
import {buildPage, NETWORK_FAILURE} from '../../../dev/testing/fakeApi';
import * as stockSwitchModule from './components/StockSwitch';

const LIST_ROUTE = `GET ${ITEMS_PATH}`;

const findOnionSwitch = () => screen.findByRole('switch', {name: 'Onion: in stock'});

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
    const {api, pressLastButton} = await resumeApp(1, NETWORK_FAILURE);
    api.routes[LIST_ROUTE] = createListHandler(4500);

    await pressLastButton('Try again');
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
