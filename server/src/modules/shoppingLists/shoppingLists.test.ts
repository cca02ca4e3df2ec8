import {randomUUID} from 'node:crypto';
import {beforeAll, expect, test} from 'vitest';
import {createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const ITEMS = [
  {name: 'Onion', unit: 'kg'},
  {name: 'Tomato', unit: 'kg'},
  {name: 'Toor dal', unit: 'kg'},
  {name: 'Masoor dal', unit: 'kg'},
  {name: 'Milk', unit: 'l'},
  {name: 'Eggs', unit: 'dozen'},
  {name: 'Rice', unit: 'kg'},
  {name: 'Basmati rice', unit: 'kg'},
  {name: 'Sweet potato', unit: 'kg'},
  {name: 'Garlic chutney 100g', unit: 'pack'},
  {name: 'Parle-G 100g', unit: 'pack'},
  {name: 'Parle-G 250 gm', unit: 'pack'},
  {name: 'Tata Salt 1kg', unit: 'pack'},
  {name: 'Colgate Strong Teeth', unit: 'piece'},
  {name: 'Fortune Sunflower Oil 1L', unit: 'pack'},
  {name: 'Good Day 100g', unit: 'pack'},
  {name: 'Kissan Ketchup 500g', unit: 'pack'},
  {name: 'Red Label Tea 250g', unit: 'pack'},
  {name: 'Britannia Marie Gold', unit: 'pack'},
  {name: 'Coriander powder', unit: 'kg'},
  {name: 'Cardamom', unit: 'kg'},
  {name: 'Hing 50g', unit: 'pack'},
  {name: 'Surf Excel 1kg', unit: 'pack'},
  {name: 'Vim bar', unit: 'piece'},
  {name: 'Spinach', unit: 'bunch'},
  {name: 'Classmate 172', unit: 'piece'},
  {name: 'Sugar', unit: 'kg', inStock: false},
];

const server = setUpTestServer();
let buyer;
let storeId;

beforeAll(async () => {
  const {seller, store} = await createTestStore(server);
  storeId = store.id;
  buyer = await createTestUser(server);
  const items = ITEMS.map(item => ({priceMinor: 5000, ...item}));
  await seller.post(`/stores/${storeId}/items/batch`, {items});
});

function matchList(text, client = buyer) {
  return client.post(`/stores/${storeId}/shopping-list-matches`, {text});
}

async function matchEntry(text, client) {
  return (await matchList(text, client)).body.entries[0];
}

test('matches a list in three languages to items, in their units', async () => {
  const response = await matchList('2 kg kanda, आधा किलो टमाटर, Toor dal 500gm, दूध १ लिटर, 6 अंडी');

  expect(response.body.entries.map(({item, qty, unit}) => [item.name, qty, unit])).toEqual([
    ['Onion', 2, 'kg'],
    ['Tomato', 0.5, 'kg'],
    ['Toor dal', 0.5, 'kg'],
    ['Milk', 1, 'l'],
    ['Eggs', 0.5, 'dozen'],
  ]);
});

test.each([
  ['Parle-G 250g', 'Parle-G 250 gm', 1],
  ['पारले जी 100 ग्राम 3 पैकेट', 'Parle-G 100g', 3],
  ['2 kg tata salt', 'Tata Salt 1kg', 2],
  ['Classmate 172', 'Classmate 172', 1],
  ['Rice (basmati) 5 kg', 'Basmati rice', 5],
  ['bhaiya ji 3 kg pyaz', 'Onion', 3],
  ['uncle 2 kilo pyaz dena', 'Onion', 2],
])('"%s" is exactly %s × %i', async (text, name, qty) => {
  expect(await matchEntry(text)).toMatchObject({item: {name}, qty, isAssumed: false});
});

test.each([
  ['namak 1 kilo', 'Tata Salt 1kg'],
  ['colgate', 'Colgate Strong Teeth'],
  ['kanda', 'Onion'],
  ['Parle-G', 'Parle-G 100g'],
  ['टाटा नमक 1 पैकेट', 'Tata Salt 1kg'],
  ['fortune oil 1 ltr', 'Fortune Sunflower Oil 1L'],
  ['good day biscuit', 'Good Day 100g'],
  ['पालकाची १ जुडी', 'Spinach'],
  ['tomoto 1 kg', 'Tomato'],
  ['chai patti 250g', 'Red Label Tea 250g'],
  ['marie biscuit', 'Britannia Marie Gold'],
  ['फॉर्च्यून तेल 1 पैकेट', 'Fortune Sunflower Oil 1L'],
  ['tomato sauce 1 packet', 'Kissan Ketchup 500g'],
  ['toor ki dal 1 kg', 'Toor dal'],
  ['tata iodised salt 1 packet', 'Tata Salt 1kg'],
])('"%s" is assumed to be %s', async (text, name) => {
  expect(await matchEntry(text)).toMatchObject({item: {name}, qty: 1, isAssumed: true});
});

test.each([
  ['potato 1 kg', 1, 'kg'],
  ['garlic 100 g', 0.1, 'kg'],
  ['milk 2 packets', 2, 'pack'],
  ['3 birthday hats', 3, 'piece'],
  ['🍅 2 kg', 2, 'kg'],
  ['tata tea 1 packet', 1, 'pack'],
  ['fortune besan 1 packet', 1, 'pack'],
])('"%s" becomes a request line', async (text, qty, unit) => {
  expect(await matchEntry(text)).toMatchObject({item: null, qty, unit});
});

test.each([
  ['a polite request', 'can you send 1 kg tomatoes', 'Tomato'],
  ['a delivery time', 'doodh 2 liter kal subah', 'Milk'],
  ["the product's usual colour", 'लाल कांदा २ किलो', 'Onion'],
  ['two descriptors', 'organic toor dal unpolished 1 kg', 'Toor dal'],
  ['a purpose', 'salad ke liye tamatar 1 kg', 'Tomato'],
  ['joined words', 'मसूरडाळ पाव किलो', 'Masoor dal'],
  ['mixed languages', 'बासमती राइस 1 किलो', 'Basmati rice'],
  ['another word for powder', 'pisa dhaniya 200g', 'Coriander powder'],
  ['a traditional unit', 'वेलची १ तोळा', 'Cardamom'],
  ['a container', 'हिंगाची डबी १', 'Hing 50g'],
  ['the English name of an item named in Hindi', 'asafoetida 50g', 'Hing 50g'],
  ['a trailing brand', 'namak tata 1 pkt', 'Tata Salt 1kg'],
  ['a manufacturer before the brand', 'britannia good day 2', 'Good Day 100g'],
  ['a misspelled brand', 'colgat 1', 'Colgate Strong Teeth'],
  ['the product of an item named by its brand', 'washing powder 1 kg', 'Surf Excel 1kg'],
  ['another word for a bar', 'vim sabun 2', 'Vim bar'],
  ['a large pack', 'Parle G bada packet 1', 'Parle-G 250 gm'],
  ['a small pack', 'पार्ले जी छोटा २', 'Parle-G 100g'],
])('matches an entry with %s', async (_description, text, name) => {
  expect(await matchEntry(text)).toMatchObject({item: {name}});
});

test.each([
  ['litres of a misspelled solid', 'tomoto 1 litre'],
  ['an unusual colour', 'white onion 1 kg'],
  ['a quality word that names another product', 'badi elaichi 50 g'],
  ['the powder of a whole product', 'onion powder 100 g'],
  ['a purpose that changes the product', 'oil for hair 1 l'],
  ["another form of a brand's product", 'surf excel bar 2'],
])('requests an entry with %s', async (_description, text) => {
  expect((await matchEntry(text)).item).toBeNull();
});

test('a name with a descriptor is kept as the note', async () => {
  expect(await matchEntry('desi tamatar 1 kg')).toMatchObject({
    note: 'desi tamatar',
    isAssumed: true,
  });
});

test('a request line names the default product that it means', async () => {
  const [product] = (await buyer.get('/products', {query: 'potato'})).body.items;

  expect((await matchEntry('batata 1 kg')).globalProductId).toBe(product.id);
});

test("a request line stays as written when its unit does not fit the product's", async () => {
  expect(await matchEntry('methi 100 g')).toMatchObject({globalProductId: null, name: 'methi'});
});

test("a name that is longer than the item's is kept as the note", async () => {
  expect((await matchEntry('good day cashew')).note).toBe('good day cashew');
});

test('a misspelled name that matches no item is requested as written', async () => {
  expect(await matchEntry('potata 1 kg')).toMatchObject({globalProductId: null, name: 'potata'});
});

test('an out-of-stock item becomes a request line that says so', async () => {
  expect(await matchEntry('sugar 1 kg')).toMatchObject({item: null, isOutOfStock: true});
});

test.each(['tomato 1 kg (ripe)', '1 kg ripe tomatoes'])(
  'the remark in "%s" is the note',
  async text => {
    expect(await matchEntry(text)).toMatchObject({name: 'Tomato', note: 'ripe'});
  },
);

test("names an item in the caller's language", async () => {
  expect((await matchEntry('onion 1 kg', buyer.withLanguage('mr'))).name).toBe('कांदा');
});

test.each([
  ['only a greeting', 'Namaste 🙏', 'SHOPPING_LIST_EMPTY'],
  ['101 entries', 'onion\n'.repeat(101), 'SHOPPING_LIST_TOO_LONG'],
  ['a name of 121 characters', 'z'.repeat(121), 'SHOPPING_LIST_ENTRY_TOO_LONG'],
  ['10,001 characters', 'z'.repeat(10_001), 'INVALID_INPUT'],
])('returns 400 for %s', async (_description, text, code) => {
  expect(await matchList(text)).toMatchObject({status: 400, body: {code}});
});

test('returns 404 for an unknown store', async () => {
  const response = await buyer.post(`/stores/${randomUUID()}/shopping-list-matches`, {
    text: 'milk',
  });

  expect(response.status).toBe(404);
});
