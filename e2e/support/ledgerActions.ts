import {expect} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {getSheet, openTab, pressButton, pressRow} from './actions';

export async function openLedger(page, t, customerName) {
  await openTab(page, t('tabs.Customers'));
  await pressRow(page, customerName);
}

export function expectBalanceDue(page, t, amountText) {
  return expect(
    page.getByLabel(`${t('ledger:ledger.due')} ${amountText}`, {exact: true}),
  ).toBeVisible();
}

export async function typeOnKeypad(page, digits) {
  for (const digit of digits) {
    await pressButton(getSheet(page), digit);
  }
}

export async function recordPayment(page, t, digits) {
  await pressButton(page, t('ledger:ledger.addPayment'));
  await typeOnKeypad(page, digits);
  await pressButton(getSheet(page), t('save'));
}

/** Makes `buyer` a customer of the seller's store, and resolves to that customer's API path. */
export async function registerCustomerByApi(seller, buyer) {
  await buyer.post('/threads', {storeId: seller.storeId});
  const path = `/stores/${seller.storeId}/customers`;
  const {items} = await seller.get(path);
  return `${path}/${items.find(customer => customer.buyerId === buyer.id).id}`;
}

export function addEntryByApi(seller, customerPath, type, amountMinor, note) {
  return seller.post(`${customerPath}/ledger-entries`, {id: randomUUID(), type, amountMinor, note});
}
