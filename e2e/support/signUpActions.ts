import {fillField, pressButton} from './actions';
import {expect, generatePhone} from './fixtures';

/** Signs in on a fresh install with a new phone, and types `name` into profile setup. */
export async function signInAsNewUser(page, t, server, name) {
  const phone = generatePhone();
  await fillField(page, t('auth:phone.label'), phone.replace('+91', ''));
  await pressButton(page, t('auth:phone.submit'));
  await expect(page.getByRole('textbox', {name: t('auth:code.label')})).toBeVisible();
  await fillField(page, t('auth:code.label'), await server.getLatestCode(phone));
  await pressButton(page, t('auth:code.submit'));
  await fillField(page, t('account:profile.name'), name);
}

export async function finishProfileWithDeviceLocation(page, t) {
  await pressButton(page, t('location:useCurrentLocation'));
  await expect(page.getByText(t('location:search.title'))).toBeHidden();
  await pressButton(page, t('account:profile.continue'));
}
