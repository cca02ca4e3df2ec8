import {
  getButton,
  getSheet,
  getVisibleText,
  openDrawerItem,
  pressButton,
  pressRow,
} from '../support/actions';
import {placeOrderByApi} from '../support/checkoutActions';
import {expect, generatePhone, test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';

test('profile setup screens', async ({signInUser, openApp, t}) => {
  const page = await openApp(await signInUser(generatePhone()), {switches: {location: 'blocked'}});
  await pressButton(page, t('location:useCurrentLocation'));
  await expect(getVisibleText(page, t('location:problems.blocked'))).toBeVisible();
  await inspectScreen(page, 'account-profile-setup');

  await pressRow(page, t('account:profile.location'));
  await expect(getSheet(page)).toBeVisible();
  await inspectScreen(page, 'account-locality-search');
});

test('settings screens', async ({createSeller, createUser, openApp, t}) => {
  const seller = await createSeller();
  await placeOrderByApi(await createUser(), seller.storeId, [
    {requestText: 'Toor dal', qty: 1, unit: 'kg'},
  ]);
  const page = await openApp(seller);
  await openDrawerItem(page, t, 'drawer.settings');
  await expect(page.getByRole('heading', {name: t('drawer.settings')})).toBeVisible();
  await inspectScreen(page, 'account-settings');

  for (const [rowText, screenName] of [
    [seller.name, 'account-edit-profile'],
    [t('account:licences.title'), 'account-licences'],
    [t('account:deleteAccount.title'), 'account-delete'],
  ]) {
    await pressRow(page, rowText);
    await inspectScreen(page, screenName);
    await pressButton(page, t('back'));
  }

  await pressButton(page, t('back'));
  await pressButton(page, t('openMenu'));
  await expect(page.getByRole('radiogroup', {name: t('mode.label')})).toBeInViewport({ratio: 1});
  await inspectScreen(page, 'drawer-seller');

  await getButton(page, t('drawer.storeSettings')).last().click();
  await pressRow(page, t('stores:settings.delete'));
  await inspectScreen(page, 'account-delete-store');
});
