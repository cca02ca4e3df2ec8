import sharp from 'sharp';
import {getVisibleText, openDrawerItem, pressButton, pressRow} from './support/actions';
import {createItems} from './support/catalogActions';
import {expect, test} from './support/fixtures';
import {sendCard} from './support/sharingActions';
import {finishProfileWithDeviceLocation, signInAsNewUser} from './support/signUpActions';

test('a seller picks items and sends a card whose link opens the public page', async ({
  createSeller,
  openApp,
  server,
  t,
}) => {
  const seller = await createSeller({name: '<b>"Raju" & Sons</b>'});
  await createItems(seller, {Onion: 4000, Potato: 3000});
  const page = await openApp(seller);
  await openDrawerItem(page, t, 'drawer.shareCatalog');
  await pressRow(page, '2 on the card');
  await page.getByRole('checkbox', {name: 'Potato'}).click();
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, 'Potato')).toBeHidden();

  const {message} = await sendCard(page, t);
  await page.goto(server.url + new URL(message.split('\n').at(-1)).pathname);

  await expect(page.getByRole('heading', {level: 1})).toHaveText('<b>"Raju" & Sons</b>');
});

test('the card is light on a phone in dark mode', async ({createSeller, openApp, t}) => {
  const page = await openApp(await createSeller());
  await page.emulateMedia({colorScheme: 'dark'});
  await openDrawerItem(page, t, 'drawer.shareCatalog');

  const {image} = await sendCard(page, t);

  expect((await sharp(image).stats()).dominant.r).toBeGreaterThan(240);
});

test('a store link opened while signed out continues after profile setup', async ({
  createSeller,
  openApp,
  server,
  t,
}) => {
  const seller = await createSeller();
  await createItems(seller, {Jaggery: 6000});
  const page = await openApp(null, {link: `https://gallihaat.example/s/${seller.storeId}`});

  await signInAsNewUser(page, t, server, 'Test Buyer');
  await finishProfileWithDeviceLocation(page, t);

  await expect(getVisibleText(page, 'Jaggery')).toBeVisible();
});

test('going back from a store link that launched the app shows the tabs', async ({
  createSeller,
  createUser,
  openApp,
}) => {
  const seller = await createSeller();
  const page = await openApp(await createUser(), {link: `gallihaat://s/${seller.storeId}`});

  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});
