import {expect} from '@playwright/test';
import {fillField, getSheet, openTab, pressButton, pressRow, selectOption} from './actions';

/** Opens `order` from the Orders tab, or the newest order when none is given. */
export async function openOrder(page, t, order) {
  await openTab(page, t('tabs.Orders'));
  await pressRow(page, order ? `#${order.number} ` : /#\d+ /);
}

export function expectOrderState(page, t, state) {
  return expect(
    page.getByRole('heading', {name: t(`orders:states.${state}`), exact: true}),
  ).toBeVisible();
}

/** The button of `action`, whatever amount its label names. */
export function getActionButton(scope, t, action) {
  const label = t(`orders:actions.${action}`, {amount: '₹.+'});
  return scope.getByRole('button', {name: new RegExp(`^${label}$`)});
}

export async function acceptOrder(page, t) {
  await getActionButton(page, t, 'accept').click();
  await expectOrderState(page, t, 'accepted');
}

/** Types the price per unit of the line named `lineName` in the open pricing sheet. */
export function fillLinePrice(page, t, lineName, priceText) {
  return getSheet(page)
    .getByRole('group', {name: lineName})
    .getByRole('textbox', {name: t('orders:pricing.price', {unit: ''})})
    .fill(priceText);
}

/** `pricesByLineName` has a price for each unpriced line, as in `{'Toor dal': '140'}`. */
export async function priceOrder(page, t, pricesByLineName, {courierFee} = {}) {
  await getActionButton(page, t, 'set_prices').click();
  for (const [lineName, priceText] of Object.entries(pricesByLineName)) {
    await fillLinePrice(page, t, lineName, priceText);
  }
  if (courierFee) {
    await fillField(getSheet(page), t('orders:totals.deliveryFee'), courierFee);
  }
  await pressButton(getSheet(page), t('orders:pricing.submit'));
  await expectOrderState(page, t, 'priced');
}

export async function confirmPrices(page, t) {
  await getActionButton(page, t, 'confirm_prices').click();
  await expectOrderState(page, t, 'accepted');
}

export async function markOrderReady(page, t) {
  await getActionButton(page, t, 'mark_ready').click();
  await expectOrderState(page, t, 'ready');
}

/** Completes an unpaid cash or UPI order: paid in full, or `paidText` with the rest on khata. */
export async function completeOrder(page, t, {paidText} = {}) {
  await getActionButton(page, t, 'complete').click();
  if (paidText) {
    await selectOption(getSheet(page), t('orders:completion.part'));
    await fillField(getSheet(page), t('orders:receipt.amount'), paidText);
  }
  await getActionButton(getSheet(page), t, 'complete').click();
  await expectOrderState(page, t, 'completed');
}

export async function cancelOrder(page, t) {
  await getActionButton(page, t, 'cancel').click();
  await getActionButton(getSheet(page), t, 'cancel').click();
  await expectOrderState(page, t, 'cancelled');
}

/** Performs transitions that need no input, in turn, as `user`. */
export async function transitionOrderByApi(user, order, ...actions) {
  for (const action of actions) {
    await user.post(`/orders/${order.id}/transitions`, {action});
  }
}
