import {screen} from '@testing-library/react-native';
import {buildCatalogItem} from './catalogFixtures';
import {buildPage} from './fakeApi';
import {BUYER, renderApp, STORE_ID} from './renderApp';
import {buildStore} from './storeBuilders';

/** 1 km from the buyer. */
const STORE = buildStore({lat: BUYER.lat + 0.009, shipsByCourier: true});

export const ITEMS = [
  {name: 'Onion', priceMinor: 4000},
  {name: 'Tomato', priceMinor: 3000},
  {name: 'Bread', priceMinor: 4500, category: 'bakery', unit: 'pack'},
].map((fields, index) =>
  buildCatalogItem(index, {...fields, resolvedPriceMinor: fields.priceMinor}),
);

/** The quote of `lines` at the prices of ITEMS. `lineFields` override each quoted line. */
export function buildQuote(lines, lineFields = {}) {
  const quoteLines = lines.map(line => {
    const item = ITEMS.find(({id}) => id === line.storeItemId);
    return {
      storeItemId: null,
      globalProductId: null,
      requestText: null,
      ...line,
      name: item?.name ?? line.requestText ?? '',
      category: item?.category ?? 'other',
      photoUrl: null,
      unitPriceMinor: item?.priceMinor ?? null,
      lineTotalMinor: item ? item.priceMinor * line.qty : null,
      listPriceMinor: item?.priceMinor ?? null,
      priceSource: item ? 'list' : null,
      priceExpiresAt: null,
      isUnavailable: false,
      unavailableReason: null,
      ...lineFields,
    };
  });
  const totalMinor = quoteLines.reduce((sum, line) => sum + line.lineTotalMinor, 0);
  return {
    lines: quoteLines,
    offerId: null,
    offer: null,
    nextOffer: null,
    subtotalMinor: totalMinor,
    discountMinor: 0,
    totalMinor,
    paymentMethods: ['cash', 'upi'],
  };
}

/** Opens the page of STORE. The result also has `pressButton(name)`, which waits until it is enabled. */
export async function renderStorefront({store, routes, ...options} = {}) {
  const app = await renderApp({
    screenName: 'Storefront',
    params: {storeId: STORE_ID},
    routes: {
      [`GET /stores/${STORE_ID}`]: {...STORE, ...store},
      [`GET /stores/${STORE_ID}/items`]: ({params}) => buildPage(params.query ? [] : ITEMS),
      [`GET /stores/${STORE_ID}/item-categories`]: buildPage([]),
      [`GET /stores/${STORE_ID}/posts`]: buildPage([]),
      'POST /orders/quote': ({body}) => buildQuote(body.lines),
      ...routes,
    },
    ...options,
  });
  async function pressButton(name) {
    await app.input.press(await screen.findByRole('button', {name, disabled: false}));
  }
  return {...app, pressButton};
}
