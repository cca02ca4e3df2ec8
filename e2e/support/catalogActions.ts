import {openTab, pickFiles, pressButton} from './actions';

/** Creates an item that is sold by the kg, unless `fields` say otherwise. */
export function createItem(seller, name, priceMinor, fields = {}) {
  return seller.post(`/stores/${seller.storeId}/items`, {name, priceMinor, unit: 'kg', ...fields});
}

/** Creates items sold by the kg from `{name: priceMinor}`. */
export async function createItems(seller, pricesByName) {
  const items = Object.entries(pricesByName).map(([name, priceMinor]) => ({
    name,
    priceMinor,
    unit: 'kg',
  }));
  return (await seller.post(`/stores/${seller.storeId}/items/batch`, {items})).items;
}

export async function openCatalogAction(page, t, labelKey) {
  await openTab(page, t('tabs.Catalog'));
  await pressButton(page, t('catalog:menu.open'));
  await pressButton(page, t(labelKey));
}

export function getPriceField(page, t, name) {
  return page.getByRole('textbox', {name: t('catalog:priceOf', {name}), exact: true});
}

export function pickPriceList(page, t, name, buffer) {
  const file = {name, mimeType: 'application/octet-stream', buffer};
  return pickFiles(page, t('priceLists:file.pick'), file);
}
