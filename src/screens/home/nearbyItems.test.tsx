import {screen} from '@testing-library/react-native';
import {ONION, TOMATO} from '../../../dev/testing/catalogFixtures';
import {buildPage} from '../../../dev/testing/fakeApi';
import {renderApp} from '../../../dev/testing/renderApp';

const STORE_FIELDS = {storeName: 'Near Kirana', isStoreOpenNow: true, distanceKm: 0.45};

async function searchFromHome(itemsResponse) {
  const app = await renderApp({
    routes: {'GET /stores': buildPage([]), 'GET /items': itemsResponse},
  });
  await app.input.paste(await screen.findByPlaceholderText(/^Search/), 'bhaji');
  return app;
}

test('shows the price resolved for the buyer', async () => {
  await searchFromHome(
    buildPage([{...ONION, ...STORE_FIELDS, resolvedPriceMinor: 3500, priceSource: 'custom'}]),
  );

  expect(await screen.findByRole('button', {name: /Onion/})).toHaveTextContent(
    /₹35 \/ kgYour price/,
  );
});

test('the button under the results loads the next page', async () => {
  const {input} = await searchFromHome(({params}) =>
    params.cursor
      ? buildPage([{...TOMATO, ...STORE_FIELDS}])
      : buildPage([{...ONION, ...STORE_FIELDS}], 'page-2'),
  );

  await input.press(await screen.findByRole('button', {name: 'Show more items'}));

  expect(await screen.findByText('Tomato')).toBeVisible();
});
