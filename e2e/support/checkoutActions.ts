import {expect} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {fillField, getButton, getSheet, pressButton, pressRow, selectOption} from './actions';

/** The text of `key` before its `placeholder`, to find a control whose label ends in a value. */
function getLabelPrefix(t, key, placeholder, values = {}) {
  return t(key, {...values, [placeholder]: '\n'}).split('\n')[0];
}

/** From Home. */
export async function openStore(page, storeName) {
  await pressRow(page, storeName);
  await expect(page.getByRole('heading', {name: storeName})).toBeVisible();
}

/** Adds 1 of the item's unit. */
export function addItemToCart(page, t, name) {
  return pressButton(page, t('storefront:item.add', {name}));
}

export function openLineSheet(page, t, name) {
  return pressRow(page, getLabelPrefix(t, 'checkout:line.editQuantity', 'quantity', {name}));
}

export async function requestItem(page, t, text) {
  await pressButton(page, t('storefront:request.open'));
  await fillField(getSheet(page), t('storefront:request.text'), text);
  await pressButton(getSheet(page), t('storefront:request.submit'));
}

export async function openCart(page, t) {
  await pressRow(page, getLabelPrefix(t, 'storefront:viewCart', 'lineCount'));
  await expect(getCartTotal(page)).toBeVisible();
}

/** `mode` is `pickup`, `delivery` or `courier`. */
export async function selectFulfilment(page, t, mode, fields = {}) {
  await selectOption(page, t(`terms:fulfilments.${mode}`));
  for (const [fieldName, text] of Object.entries(fields)) {
    await fillField(page, t(`checkout:fulfilment.${fieldName}`), text);
  }
}

export function selectPaymentMethod(page, t, method) {
  const name = method === 'upi' ? 'UPI' : t(`checkout:payment.labels.${method}`);
  return page.getByRole('radio', {name}).click();
}

export function getCartTotal(page) {
  return page.getByTestId('cart-total').filter({visible: true});
}

/** Reads `−₹55`. It is absent while no offer applies. */
export function getCartDiscount(page) {
  return page.getByTestId('cart-discount').filter({visible: true});
}

export function getPlaceOrderButton(page, t) {
  return getButton(page, t('checkout:placeOrder'));
}

/** Resolves once the order's screen has replaced the cart. */
export async function placeOrder(page, t) {
  await getPlaceOrderButton(page, t).click();
  await expect(getCartTotal(page)).toBeHidden();
}

/** A cash pickup at the quoted total, unless `fields` say otherwise. Resolves to the order. */
export async function placeOrderByApi(buyer, storeId, lines, fields = {}) {
  const {totalMinor} = await buyer.post('/orders/quote', {storeId, lines});
  const defaults = {fulfilment: 'pickup', paymentMethod: 'cash', expectedTotalMinor: totalMinor};
  return buyer.post('/orders', {id: randomUUID(), storeId, lines, ...defaults, ...fields});
}
