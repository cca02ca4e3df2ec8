import {buildWorkbook} from '../server/test/priceListFixtures';
import {getSheet, getVisibleText, pressButton, pressRow, selectOption} from './support/actions';
import {createItems, openCatalogAction, pickPriceList} from './support/catalogActions';
import {expect, test} from './support/fixtures';

test('a workbook is previewed with its skipped rows and imported into the catalogue', async ({
  createSeller,
  openApp,
  t,
}) => {
  const seller = await createSeller();
  await createItems(seller, {Sugar: 4200});
  const workbook = buildWorkbook({
    Items: [
      ['Item name*', 'Purchase price', 'Sale price', 'Base Unit (x)'],
      ['Sugar', 38, 44, 'KILOGRAMS'],
      ['Brass Latch', 140, 185, 'NUMBERS'],
      ['Brass Latch', 150, 199, 'NUMBERS'],
    ],
  });
  const page = await openApp(seller);

  await openCatalogAction(page, t, 'catalog:menu.import');
  await pickPriceList(page, t, 'items.xlsx', workbook);
  await selectOption(page, 'Skipped (1)');
  await expect(page.getByText('Row 3 has this item at ₹185, so ₹199 is not used.')).toBeVisible();
  await pressButton(page, 'Import 2 items');
  await pressButton(page, 'See catalogue');

  await expect(page.getByRole('button', {name: /Brass Latch.*₹185/})).toBeVisible();
  await expect(page.getByRole('button', {name: /Sugar.*₹44/})).toBeVisible();
});

test('the seller imports another sheet by choosing between its two price columns', async ({
  createSeller,
  openApp,
  t,
}) => {
  const seller = await createSeller();
  const workbook = buildWorkbook({
    Hardware: [
      ['Item', 'Rate'],
      ['Brass Latch', 185],
    ],
    Grocery: [
      ['Item', 'Rate 1', 'Rate 2'],
      ['Sugar', 38, 44],
    ],
  });
  const page = await openApp(seller);
  await openCatalogAction(page, t, 'catalog:menu.import');
  await pickPriceList(page, t, 'rates.xlsx', workbook);

  await pressRow(page, 'Sheet: Hardware');
  await selectOption(page, 'Grocery');
  await pressButton(page, 'Choose columns');
  await pressRow(getSheet(page), 'Selling price');
  await selectOption(page, 'C · Rate 2 · 44');
  await pressButton(page, 'Show items');
  await pressButton(page, 'Import 1 item');

  await expect(getVisibleText(page, 'Price list imported')).toBeVisible();
  expect((await seller.get(`/stores/${seller.storeId}/items`)).items).toMatchObject([
    {name: 'Sugar', priceMinor: 4400},
  ]);
});
