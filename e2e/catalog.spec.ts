import sharp from 'sharp';
import {fillField, getSheet, pickFiles, pressButton, pressRow} from './support/actions';
import {createItems, getPriceField, openCatalogAction} from './support/catalogActions';
import {expect, test} from './support/fixtures';

/** About 2 MB: noise keeps the JPEG from compressing. */
function createCameraPhoto() {
  const noise = {type: 'gaussian', mean: 128, sigma: 30};
  return sharp({create: {width: 2000, height: 1500, channels: 3, noise}})
    .jpeg({quality: 95})
    .toBuffer();
}

async function choosePhoto(page, buffer) {
  await pressButton(page, 'Add photo');
  await pickFiles(page, 'Choose from gallery', {name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
}

test.describe('adding an item', () => {
  let seller;
  let page;

  test.beforeEach(async ({createSeller, openApp, t}) => {
    seller = await createSeller();
    page = await openApp(seller);
    await openCatalogAction(page, t, 'catalog:sheet.addTitle');
    await fillField(page, 'Item name', 'Aaji special chivda');
    await fillField(page, 'Price', '120');
  });

  test('an oversized photo is compressed and shows on the new card', async ({request}) => {
    await choosePhoto(page, await createCameraPhoto());
    await expect(page.getByRole('button', {name: 'Remove photo'})).toBeVisible();

    await pressButton(page, 'Save');

    const card = page.getByRole('button', {name: 'Aaji special chivda ₹120 / piece'});
    await expect(card.locator('img')).toHaveAttribute('src', /\.thumbnail\.jpg$/);
    const {items} = await seller.get(`/stores/${seller.storeId}/items`);
    const storedPhoto = await (await request.get(items[0].photoUrl)).body();
    expect(await sharp(storedPhoto).metadata()).toMatchObject({width: 1280, height: 960});
  });

  test('a file that is not an image gets an error and loses no draft', async () => {
    await choosePhoto(page, Buffer.from('name,price'));

    await expect(page.getByRole('alert')).toContainText("This file couldn't be used as a photo.");
    await pressButton(getSheet(page), 'Close');
    await expect(page.getByLabel('Item name')).toHaveValue('Aaji special chivda');
  });

  test('a price of 0 gets an error and loses no draft', async () => {
    await fillField(page, 'Price', '0');

    await pressButton(page, 'Save');

    await expect(page.getByRole('alert')).toHaveText('The amount must be more than ₹0.');
    await expect(page.getByLabel('Item name')).toHaveValue('Aaji special chivda');
  });
});

test('products priced across two searches are added from global in one save', async ({
  createSeller,
  openApp,
  t,
}) => {
  const page = await openApp(await createSeller());
  await openCatalogAction(page, t, 'catalog:global.title');

  await page.getByRole('searchbox').fill('tur dal');
  await getPriceField(page, t, 'Toor dal').fill('140');
  await page.getByRole('searchbox').fill('कांदा');
  await getPriceField(page, t, 'Onion').fill('32.50');
  await pressButton(page, 'Add 2 items');

  await expect(page.getByRole('button', {name: '/ kg'})).toHaveText([
    /Onion₹32.50/,
    /Toor dal₹140/,
  ]);
});

test.describe('bulk price update', () => {
  test('the next key moves down, one save applies all, and the card is offered', async ({
    createSeller,
    openApp,
    t,
  }) => {
    const seller = await createSeller();
    await createItems(seller, {Onion: 4000, Potato: 3000, Tomato: 2000});
    const page = await openApp(seller);
    await openCatalogAction(page, t, 'catalog:prices.title');

    await getPriceField(page, t, 'Onion').click();
    await page.keyboard.type('45\n28');
    await page.getByRole('switch', {name: 'Tomato: in stock'}).click();
    await pressButton(page, 'Save 3 changes');

    await pressButton(page, 'Share the card');
    await expect(page.getByText('2 on the card')).toBeVisible();
    expect((await seller.get(`/stores/${seller.storeId}/items`)).items).toMatchObject([
      {name: 'Onion', priceMinor: 4500, inStock: true},
      {name: 'Potato', priceMinor: 2800, inStock: true},
      {name: 'Tomato', priceMinor: 2000, inStock: false},
    ]);
  });

  test('a typed price survives its row being scrolled out of the list', async ({
    createSeller,
    openApp,
    t,
  }) => {
    const seller = await createSeller();
    const names = Array.from({length: 70}, (_, index) => `Item ${index + 10}`);
    await createItems(seller, Object.fromEntries(names.map(name => [name, 1000])));
    const page = await openApp(seller);
    await openCatalogAction(page, t, 'catalog:prices.title');
    const priceField = getPriceField(page, t, 'Item 22');
    await priceField.fill('77');
    await getPriceField(page, t, 'Item 10').click();

    async function scrollUntilCount(deltaY, expectedCount) {
      await expect(async () => {
        await page.mouse.wheel(0, deltaY);
        expect(await priceField.count()).toBe(expectedCount);
      }).toPass({intervals: [100]});
    }
    await scrollUntilCount(1500, 0);
    await scrollUntilCount(-1500, 1);

    await expect(priceField).toHaveValue('77');
  });
});

test.describe('item search', () => {
  test('lists the item in each nearby store and opens the chosen one', async ({
    createSeller,
    createUser,
    openApp,
    location,
  }) => {
    await createItems(await createSeller({name: 'Far Mandai', lat: location.lat + 0.008}), {
      Onion: 3000,
    });
    await createItems(await createSeller({name: 'Near Kirana', lat: location.lat + 0.002}), {
      Onion: 4000,
    });
    const page = await openApp(await createUser());

    await page.getByRole('searchbox').fill('kanda');

    await expect(page.getByRole('button', {name: 'Onion'})).toHaveText([
      /220 m · Near Kirana₹40 \/ kg/,
      /890 m · Far Mandai₹30 \/ kg/,
    ]);
    await pressRow(page, 'Far Mandai');
    await expect(page.getByRole('heading', {name: 'Far Mandai'}).first()).toBeVisible();
  });

  test('without a match, offers to request the item from a nearby store', async ({
    createSeller,
    createUser,
    openApp,
  }) => {
    await createSeller({name: 'Near Kirana'});
    const page = await openApp(await createUser());

    await page.getByRole('searchbox').fill('kokum syrup');
    await pressButton(page, 'Request it from a store');
    await pressRow(getSheet(page), 'Near Kirana');

    await expect(getSheet(page).getByRole('textbox').first()).toHaveValue('kokum syrup');
  });
});
