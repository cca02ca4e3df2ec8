import {
  fillField,
  getSheet,
  openTab,
  pressButton,
  pressRow,
  selectOption,
} from '../support/actions';
import {createItems, getPriceField, openCatalogAction} from '../support/catalogActions';
import {placeOrderByApi} from '../support/checkoutActions';
import {expect, test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';

const LONG_NAME = 'Onion pickle, आजीच्या हातचे घरगुती कांद्याचे लोणचे, 500 g glass jar';

async function createStockedSeller(createSeller) {
  const seller = await createSeller({
    name: 'श्री स्वामी समर्थ भाजी आणि किराणा भांडार',
    category: 'vegetables_fruits',
  });
  const [onion, tomato] = await createItems(seller, {
    Onion: 3250,
    Tomato: 2800,
    'Toor dal': 14_000,
    Sugar: 4400,
    [LONG_NAME]: 12_345_650,
  });
  await seller.patch(`/stores/${seller.storeId}/items/${tomato.id}`, {inStock: false});
  return {seller, onion, tomato};
}

async function createAutoAddedItem(seller, buyer) {
  const order = await placeOrderByApi(buyer, seller.storeId, [
    {requestText: 'Potato', qty: 1, unit: 'kg'},
  ]);
  await seller.post(`/orders/${order.id}/transitions`, {
    action: 'set_prices',
    lines: [{id: order.lines[0].id, unitPriceMinor: 3000}],
  });
}

test('empty catalog, menu and add sheet', async ({createSeller, openApp, t}) => {
  const page = await openApp(await createSeller());
  await openTab(page, t('tabs.Catalog'));
  await inspectScreen(page, 'catalog-empty');

  await pressButton(page, t('catalog:menu.open'));
  await inspectScreen(page, 'catalog-menu');

  await pressButton(page, t('catalog:sheet.addTitle'));
  await fillField(page, t('catalog:fields.name'), 'dal');
  await pressButton(page, t('save'));
  await expect(getSheet(page).getByRole('radiogroup')).toBeVisible();
  await inspectScreen(page, 'catalog-add');
});

test('catalog grid, edit and delete sheets', async ({createSeller, createUser, openApp, t}) => {
  const {seller, onion} = await createStockedSeller(createSeller);
  await createAutoAddedItem(seller, await createUser());
  const page = await openApp(seller);
  await openTab(page, t('tabs.Catalog'));
  await inspectScreen(page, 'catalog-grid');

  await pressRow(page, onion.name);
  await pressRow(page, `${t('catalog:fields.unit')}:`);
  await selectOption(page, t('terms:units.pack'));
  await inspectScreen(page, 'catalog-edit');

  await pressButton(page, t('catalog:delete.action'));
  await inspectScreen(page, 'catalog-delete');
});

test('bulk price update and add from global', async ({createSeller, openApp, t}) => {
  const {seller, onion, tomato} = await createStockedSeller(createSeller);
  const page = await openApp(seller);
  await openCatalogAction(page, t, 'catalog:prices.title');
  await getPriceField(page, t, onion.name).fill('36');
  await getPriceField(page, t, tomato.name).fill('0');
  await pressButton(page, t('catalog:prices.submit', {count: 2}));
  await inspectScreen(page, 'catalog-prices');

  await getPriceField(page, t, tomato.name).fill('25');
  await pressButton(page, t('catalog:prices.submit', {count: 2}));
  await expect(getSheet(page)).toBeVisible();
  await inspectScreen(page, 'catalog-prices-saved');

  await pressButton(page, t('done'));
  await openCatalogAction(page, t, 'catalog:global.title');
  await page.getByRole('textbox').first().fill('30');
  await inspectScreen(page, 'catalog-global');
});

test('item search across stores', async ({createSeller, createUser, openApp, location, t}) => {
  await createStockedSeller(createSeller);
  const page = await openApp(await createUser({lat: location.lat + 0.004}));
  await page.getByRole('searchbox').fill('onion');
  await expect(page.getByRole('button', {name: LONG_NAME})).toBeVisible();
  await inspectScreen(page, 'catalog-nearby');

  await page.getByRole('searchbox').fill('kokum syrup');
  await expect(page.getByText(t('catalog:nearby.request'))).toBeVisible();
  await inspectScreen(page, 'catalog-nearby-empty');

  await pressButton(page, t('catalog:nearby.request'));
  await inspectScreen(page, 'catalog-nearby-request');
});
