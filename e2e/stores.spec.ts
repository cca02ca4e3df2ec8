import {KM_PER_DEGREE} from '@gallihaat/models/geo';
import {
  fillField,
  getSheet,
  getVisibleText,
  pressButton,
  pressRow,
  selectOption,
} from './support/actions';
import {createItem} from './support/catalogActions';
import {placeOrderByApi} from './support/checkoutActions';
import {expect, test} from './support/fixtures';
import {completeOrder, transitionOrderByApi} from './support/orderActions';
import {finishProfileWithDeviceLocation, signInAsNewUser} from './support/signUpActions';

const EMPTY_STATE_TEXT = 'No stores within 3 km — widen radius';

function moveNorth({lat, lng}, distanceKm) {
  return {lat: lat + distanceKm / KM_PER_DEGREE, lng};
}

async function createReadyOrder(seller, buyer, priceMinor) {
  const item = await createItem(seller, 'Toor dal', priceMinor);
  const order = await placeOrderByApi(buyer, seller.storeId, [{storeItemId: item.id, qty: 1}]);
  await transitionOrderByApi(seller, order, 'accept', 'mark_ready');
  return order;
}

function getTodayTotals(page) {
  return page.getByRole('group', {name: "Today's sales"});
}

test('a new store without items appears under its category to a buyer 1 km away', async ({
  createUser,
  location,
  openApp,
  server,
  t,
}) => {
  const sellerPage = await openApp();
  await signInAsNewUser(sellerPage, t, server, 'Sunita Jadhav');
  await finishProfileWithDeviceLocation(sellerPage, t);
  await expect(getVisibleText(sellerPage, EMPTY_STATE_TEXT)).toBeVisible();
  await pressRow(sellerPage, 'Open your store');
  await fillField(sellerPage, 'Store name', 'Jadhav Bhaji Centre');
  await pressRow(sellerPage, 'What you sell');
  await selectOption(getSheet(sellerPage), 'Vegetables & fruits');
  await pressButton(sellerPage, 'Open my store');
  await expect(getVisibleText(sellerPage, 'Your store is ready')).toBeVisible();

  const buyerPage = await openApp(await createUser(moveNorth(location, 1)));
  await selectOption(buyerPage, 'Grocery');
  await expect(getVisibleText(buyerPage, EMPTY_STATE_TEXT)).toBeVisible();
  await selectOption(buyerPage, 'Vegetables & fruits');

  await expect(buyerPage.getByRole('button', {name: /Jadhav Bhaji Centre 1 km/})).toBeVisible();
});

test('with location denied, stores are sorted by distance from a typed locality', async ({
  createSeller,
  createUser,
  openApp,
  server,
  t,
}) => {
  const [locality] = (await (await createUser()).get('/localities?query=Nashik')).items;
  await createSeller({name: 'Anand Kirana', ...moveNorth(locality, 2.5)});
  await createSeller({name: 'Balaji Kirana', ...moveNorth(locality, 0.4)});
  await createSeller({name: 'Chetan Kirana', ...moveNorth(locality, -1.2)});
  const page = await openApp(undefined, {switches: {location: 'denied'}});

  await signInAsNewUser(page, t, server, 'Asha Patil');
  await pressButton(page, t('location:useCurrentLocation'));
  await expect(getVisibleText(page, t('location:problems.denied'))).toBeVisible();
  await pressRow(page, t('account:profile.location'));
  await getSheet(page).getByRole('searchbox').fill('Nashik');
  await pressRow(getSheet(page), /^Nashik Maharashtra/);
  await pressButton(page, t('account:profile.continue'));

  await expect(page.getByRole('button', {name: 'Kirana'})).toContainText([
    /Balaji Kirana\s*400 m/,
    /Chetan Kirana\s*1\.2 km/,
    /Anand Kirana\s*2\.5 km/,
  ]);
});

test("completing an order raises today's total on open dashboards without a refresh", async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const seller = await createSeller();
  const order = await createReadyOrder(seller, await createUser(), 14_000);
  const page = await openApp(seller);
  const secondPhonePage = await openApp(seller);
  await expect(getTodayTotals(secondPhonePage)).toContainText('₹0');

  await pressRow(page, `#${order.number} `);
  await completeOrder(page, t);
  await pressButton(page, 'Back');

  await expect(getTodayTotals(page)).toContainText('₹140');
  await expect(getTodayTotals(secondPhonePage)).toContainText('₹140');
});
