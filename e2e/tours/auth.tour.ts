import {fillField, getSheet, pressButton} from '../support/actions';
import {expect, generatePhone, test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';

test('sign-in screens', async ({openApp, t}) => {
  const page = await openApp();
  await fillField(page, t('auth:phone.label'), generatePhone().replace('+91', ''));
  await inspectScreen(page, 'auth-phone');

  await pressButton(page, t('auth:phone.submit'));
  await fillField(page, t('auth:code.label'), '12');
  await pressButton(page, t('auth:code.submit'));
  await expect(page.getByRole('alert')).toHaveText(t('validation:invalidOneTimeCode'));
  await inspectScreen(page, 'auth-code');
});

test('drawer and sign-out sheet', async ({createUser, openApp, t}) => {
  const page = await openApp(await createUser());
  await pressButton(page, t('openMenu'));
  await expect(page.getByRole('radiogroup', {name: t('mode.label')})).toBeInViewport({ratio: 1});
  await inspectScreen(page, 'drawer-buyer');

  await pressButton(page, t('account:signOut.action'));
  await expect(getSheet(page)).toBeVisible();
  await inspectScreen(page, 'auth-sign-out');
});
