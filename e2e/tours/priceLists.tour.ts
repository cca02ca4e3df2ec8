import {buildWorkbook} from '../../server/test/priceListFixtures';
import {getVisibleText, pressButton, pressRow, selectOption} from '../support/actions';
import {createItems, openCatalogAction, pickPriceList} from '../support/catalogActions';
import {expect, test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';

const WORKBOOK = buildWorkbook({
  किराणा: [
    ['Item name*', 'Purchase price', 'Sale price', 'Base Unit (x)'],
    ['Sugar', 38, 44, 'KILOGRAMS'],
    ['आजीच्या हातचे घरगुती कांद्याचे लोणचे, 500 g glass jar', 140, 185.5, 'PACKS'],
    ['Toor dal', 120, 140, 'KILOGRAMS'],
    ['साखर', 38, 46, 'KILOGRAMS'],
    ['Jaggery', 50, '60-70', 'KILOGRAMS'],
  ],
  Notes: [['Prices change on Monday']],
});

test('price-list import', async ({createSeller, openApp, t}) => {
  const seller = await createSeller();
  await createItems(seller, {Sugar: 4200, 'Toor dal': 14_000});
  const page = await openApp(seller);
  await openCatalogAction(page, t, 'catalog:menu.import');
  await inspectScreen(page, 'import-instructions');

  await pickPriceList(page, t, 'Export Items March.xlsx', WORKBOOK);
  await expect(getVisibleText(page, t('priceLists:file.change'))).toBeVisible();
  await inspectScreen(page, 'import-review');

  await selectOption(page, t('priceLists:review.skipped', {rowCount: 2}));
  await pressRow(page, t('priceLists:columns.title'));
  await inspectScreen(page, 'import-columns');
  await pressButton(page, t('cancel'));

  await pressButton(page, t('priceLists:review.submit', {count: 3}));
  await expect(getVisibleText(page, t('priceLists:summary.title'))).toBeVisible();
  await inspectScreen(page, 'import-summary');
});
