import {act} from '@testing-library/react-native';
import {buildPage} from './fakeApi';
import {renderApp, SELLER, STORE_ID} from './renderApp';

export const ITEMS_PATH = `/stores/${STORE_ID}/items`;

export function buildCatalogItem(index, fields = {}) {
  return {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    storeId: STORE_ID,
    globalProductId: null,
    name: `Item ${index}`,
    category: 'vegetables',
    priceMinor: 4000,
    unit: 'kg',
    photoUrl: null,
    inStock: true,
    autoAdded: false,
    resolvedPriceMinor: 4000,
    priceSource: 'list',
    priceExpiresAt: null,
    ...fields,
  };
}

export const ONION = buildCatalogItem(1, {name: 'Onion'});
export const TOMATO = buildCatalogItem(2, {name: 'Tomato', autoAdded: true});

export const UPDATE_ROUTE = `PATCH ${ITEMS_PATH}/${ONION.id}`;
export const updateOnion = ({body}) => ({...ONION, ...body});
export const flushTimers = () => act(() => jest.advanceTimersByTimeAsync(500));

/** Starts the app for a seller of ONION and TOMATO, on the Catalog tab unless `screenName` is given. */
export function renderCatalog(routes = {}, screenName = 'Tabs') {
  return renderApp({
    user: SELLER,
    preferences: {mode: 'seller'},
    screenName,
    params: screenName === 'Tabs' ? {screen: 'Catalog'} : undefined,
    routes: {
      [`GET ${ITEMS_PATH}`]: buildPage([ONION, TOMATO]),
      [`GET /stores/${STORE_ID}/item-categories`]: buildPage([
        {category: 'vegetables', itemCount: 2, outOfStockCount: 0, autoAddedCount: 1},
      ]),
      ...routes,
    },
  });
}
