import {writeFile} from 'node:fs/promises';
import sharp from 'sharp';
import {getButton, openDrawerItem, pressButton, pressRow} from '../support/actions';
import {createItems} from '../support/catalogActions';
import {createOfferByApi} from '../support/communityActions';
import {expect, test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';
import {sendCard} from '../support/sharingActions';

const LONGEST_STORE_NAME = 'श्री स्वामी समर्थ ताजी भाजी, फळे आणि किराणा भांडार कर्वेनगरी';
const LONG_ITEM_NAME = 'आजीच्या हातचे घरगुती कांद्याचे लोणचे, 500 g glass jar';

async function uploadPhoto(server, user, background) {
  const image = sharp({create: {width: 640, height: 480, channels: 3, background}});
  const body = new FormData();
  body.append('file', new Blob([await image.jpeg().toBuffer()]), 'photo.jpg');
  const headers = {authorization: `Bearer ${user.tokens.accessToken}`};
  return (await (await fetch(`${server.url}/media`, {method: 'POST', headers, body})).json()).url;
}

async function createStockedSeller(createSeller, server) {
  const seller = await createSeller({name: LONGEST_STORE_NAME, category: 'vegetables_fruits'});
  const storePath = `/stores/${seller.storeId}`;
  const [pickle] = await createItems(seller, {
    [LONG_ITEM_NAME]: 123_450,
    Onion: 3250,
    Tomato: 2800,
    Potato: 3000,
    'Toor dal': 14_000,
    Sugar: 4400,
  });
  await seller.patch(storePath, {photoUrl: await uploadPhoto(server, seller, 'seagreen')});
  await seller.patch(`${storePath}/items/${pickle.id}`, {
    photoUrl: await uploadPhoto(server, seller, 'chocolate'),
  });
  await createOfferByApi(seller, 'आठवड्याची ऑफर', 50_000);
  return seller;
}

test('share card', async ({createSeller, openApp, server, t}) => {
  const page = await openApp(await createStockedSeller(createSeller, server));
  const saveCard = async fileName =>
    writeFile(test.info().outputPath(fileName), (await sendCard(page, t)).image);

  await openDrawerItem(page, t, 'drawer.shareCatalog');
  await expect(getButton(page, t('sharing:sendOnWhatsApp'))).toBeEnabled();
  await inspectScreen(page, 'share-card');
  await saveCard('card-6-items.png');

  await pressRow(page, t('sharing:picker.title'));
  await inspectScreen(page, 'share-items');
  await pressButton(page, t('sharing:picker.clear'));
  await pressButton(page, t('done'));
  await saveCard('card-0-items.png');

  await pressRow(page, t('sharing:picker.title'));
  await page.getByRole('checkbox', {name: LONG_ITEM_NAME}).click();
  await pressButton(page, t('done'));
  await saveCard('card-1-item.png');
});

test('public pages', async ({createSeller, language, location, page, server}) => {
  const seller = await createStockedSeller(createSeller, server);
  const group = await seller.post('/groups', {
    name: 'कर्वेनगर गल्ली क्रमांक 4 रहिवासी',
    description: 'पाणी, पार्किंग आणि सणांच्या सूचना',
    ...location,
  });
  const pathsByScreenName = {
    'page-store': `/s/${seller.storeId}`,
    'page-invite': `/g/${group.inviteCode}`,
    'page-privacy': '/privacy',
    'page-not-found': '/s/truncated',
  };

  for (const [screenName, path] of Object.entries(pathsByScreenName)) {
    await page.goto(`${server.url}${path}?lang=${language}`);
    await inspectScreen(page, screenName);
  }
});
