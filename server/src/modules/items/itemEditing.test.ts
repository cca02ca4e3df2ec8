import {describe, expect, test} from 'vitest';
import {uploadTestPhoto} from '../../../test/imageFixtures';
import {
  createTestCatalog,
  findProduct,
  insertCustomPrice,
  insertProposalPrice,
} from '../../../test/itemFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const server = setUpTestServer();

async function createCatalogWithOnion() {
  const catalog = await createTestCatalog(server);
  return {...catalog, onion: await catalog.addItem('Onion', {priceMinor: 4000})};
}

describe('editing', () => {
  test('changes only the given fields', async () => {
    const {onion, patchItem} = await createCatalogWithOnion();

    expect((await patchItem(onion, {inStock: false})).body).toEqual({...onion, inStock: false});
  });

  test('an empty body changes nothing', async () => {
    const {onion, patchItem} = await createCatalogWithOnion();

    expect((await patchItem(onion, {})).body).toEqual(onion);
  });

  test('a null photoUrl removes the photo', async () => {
    const {seller, addItem, patchItem} = await createTestCatalog(server);
    const item = await addItem('Onion', {photoUrl: await uploadTestPhoto(seller)});

    expect((await patchItem(item, {photoUrl: null})).body.photoUrl).toBeNull();
  });

  test('returns 404 for an item of another store', async () => {
    const {onion} = await createCatalogWithOnion();
    const {patchItem} = await createTestCatalog(server);

    expect((await patchItem(onion, {priceMinor: 1})).status).toBe(404);
  });

  test.each([
    ['custom', insertCustomPrice],
    ['proposal', insertProposalPrice],
  ])('a unit change removes a %s price', async (_priceSource, insertPrice) => {
    const {onion, patchItem, listItems} = await createCatalogWithOnion();
    const buyer = await createTestUser(server);
    await insertPrice(server, buyer, onion, 3500);

    await patchItem(onion, {unit: 'pack'});

    expect(await listItems({}, buyer)).toMatchObject([{resolvedPriceMinor: 4000}]);
  });

  test('a price change in the same unit keeps custom prices', async () => {
    const {onion, patchItem, listItems} = await createCatalogWithOnion();
    const buyer = await createTestUser(server);
    await insertCustomPrice(server, buyer, onion, 3500);

    await patchItem(onion, {unit: 'kg', priceMinor: 5000});

    expect(await listItems({}, buyer)).toMatchObject([{resolvedPriceMinor: 3500}]);
  });
});

describe('renaming', () => {
  test('saving the Marathi name of a default product is not a rename', async () => {
    const {seller, onion, patchItem, listNames} = await createCatalogWithOnion();

    await patchItem(onion, {name: 'कांदा', priceMinor: 4500}, seller.withLanguage('mr'));

    expect(await listNames()).toEqual(['Onion']);
  });

  test('a renamed item shows as typed in every language', async () => {
    const {seller, onion, patchItem, listNames} = await createCatalogWithOnion();

    await patchItem(onion, {name: 'Lasalgaon onion'});

    expect(await listNames({}, seller.withLanguage('mr'))).toEqual(['Lasalgaon onion']);
  });

  test.each([
    ['Lasalgaon onion', ['Lasalgaon onion']],
    ['Gizmo soap', []],
    ['Potato', []],
  ])('after Onion is renamed to "%s", "kanda" finds %j', async (name, expectedNames) => {
    const {onion, patchItem, listNames} = await createCatalogWithOnion();

    await patchItem(onion, {name});

    expect(await listNames({query: 'kanda'})).toEqual(expectedNames);
  });

  test('restoring the name restores the translations', async () => {
    const {seller, onion, patchItem, listNames} = await createCatalogWithOnion();
    await patchItem(onion, {name: 'Lasalgaon onion'});

    await patchItem(onion, {name: 'Onion'});

    expect(await listNames({}, seller.withLanguage('mr'))).toEqual(['कांदा']);
  });

  test('a correction of letter case is saved', async () => {
    const {addItem, patchItem} = await createTestCatalog(server);
    const item = await addItem('zingo cola');

    expect((await patchItem(item, {name: 'Zingo Cola'})).body.name).toBe('Zingo Cola');
  });

  test('refuses the name of another item in that unit', async () => {
    const {addItem, patchItem} = await createCatalogWithOnion();

    const response = await patchItem(await addItem('Tomato'), {name: 'onion'});

    expect(response.body.code).toBe('ITEM_EXISTS');
  });
});

describe('deleting', () => {
  test('removes an item that has a custom price', async () => {
    const {seller, itemsUrl, onion, listItems} = await createCatalogWithOnion();
    await insertCustomPrice(server, await createTestUser(server), onion, 3500);

    await seller.delete(`${itemsUrl}/${onion.id}`);

    expect(await listItems()).toEqual([]);
  });

  test('lowers the useCount of the product', async () => {
    const {seller, itemsUrl, addItem} = await createTestCatalog(server);
    const item = await addItem('Zorbo chikki');

    await seller.delete(`${itemsUrl}/${item.id}`);

    expect((await findProduct(server, 'Zorbo chikki')).useCount).toBe(0);
  });

  test('returns 403 to a user who does not own the store', async () => {
    const {itemsUrl, onion} = await createCatalogWithOnion();
    const buyer = await createTestUser(server);

    expect((await buyer.delete(`${itemsUrl}/${onion.id}`)).status).toBe(403);
  });
});

describe('bulk price update', () => {
  test('sets the price or stock of each item', async () => {
    const {seller, itemsUrl, onion, addItem, listItems} = await createCatalogWithOnion();
    const tomato = await addItem('Tomato', {priceMinor: 3000});

    await seller.patch(itemsUrl, {
      items: [
        {id: onion.id, priceMinor: 4500},
        {id: tomato.id, inStock: false},
      ],
    });

    expect(await listItems()).toMatchObject([
      {priceMinor: 4500, inStock: true},
      {priceMinor: 3000, inStock: false},
    ]);
  });

  test('changes neither store when one item belongs to another', async () => {
    const {seller, itemsUrl, onion, listItems} = await createCatalogWithOnion();
    const other = await createCatalogWithOnion();

    const response = await seller.patch(itemsUrl, {
      items: [onion, other.onion].map(({id}) => ({id, priceMinor: 100})),
    });

    expect(response.body).toMatchObject({
      code: 'ITEMS_DELETED',
      details: {itemIds: [other.onion.id]},
    });
    expect([await listItems(), await other.listItems()]).toEqual([[onion], [other.onion]]);
  });

  test('refuses two updates of one item', async () => {
    const {seller, itemsUrl, onion} = await createCatalogWithOnion();

    const response = await seller.patch(itemsUrl, {
      items: [100, 200].map(priceMinor => ({id: onion.id, priceMinor})),
    });

    expect(response.status).toBe(400);
  });
});
