import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {lineInputSchema} from '../quote';
import {parseShoppingList} from './listParser';
import {getRequestQuantity} from './quantityConversion';

function summarizeList(text) {
  return parseShoppingList(text).map(({name, qty, unit}) => [name, qty, unit]);
}

test('parses a list in three languages', () => {
  expect(summarizeList('2 kg kanda, आधा किलो टमाटर, Toor dal 500gm, दूध १ लिटर, 6 अंडी')).toEqual([
    ['kanda', 2, 'kg'],
    ['टमाटर', 0.5, 'kg'],
    ['Toor dal', 0.5, 'kg'],
    ['दूध', 1, 'l'],
    ['अंडी', 6, null],
  ]);
});

test.each([
  'kanda 2 kg\r\n\r\nmilk 1 l',
  'kanda 2kg,milk 1l,',
  'kanda 2 kg; milk 1 l',
  '1. kanda 2 kg\n2. milk 1 l',
  '1)kanda 2 kg\n2)milk 1 l',
  '१. kanda 2 kg\n२. milk 1 l',
  '7. 2 kg kanda\n8. 1 l milk',
  '1.2 kg kanda\n2.1 l milk',
  '1 kanda 2 kg\n2 milk 1 l',
  '1- kanda 2 kg\n2- milk 1 l',
  '1. kanda 2 kg 2. milk 1 l',
  '1. kanda 2 kg, 2. milk 1 l',
  '1️⃣ kanda 2 kg\n2️⃣ milk 1 l',
  '1.\u2060 \u2060kanda 2 kg\n2.\u2060 \u2060milk 1 l',
  '- kanda 2 kg\n• milk 1 l',
  '[ ] kanda 2 kg\n✅ milk 1 l',
  '2 kg kanda aur 1 l milk',
  'kanda 2 kg आणि milk 1 l',
  '2 kg kanda 1 l milk',
  'kanda 2 kg. milk 1 l.',
  'kanda, 2 kg\nmilk, 1 l',
  'Grocery list: kanda 2 kg, milk 1 l',
  '*Sabzi:*\nkanda 2 kg\nDairy:\nmilk 1 l',
  'Namaste bhaiya, ye saman bhej do\nkanda 2 kg\nmilk 1 l\nThank you 🙏',
  '[12/03, 10:15 am] Aai: kanda 2 kg\n[12/03, 10:16 am] Aai: milk 1 l',
  '12/03/27, 10:15 - Aai: kanda 2 kg\nmilk 1 l',
])('finds both entries of %j', text => {
  expect(summarizeList(text)).toEqual([
    ['kanda', 2, 'kg'],
    ['milk', 1, 'l'],
  ]);
});

test.each([
  ['1 kg aloo\n2 kg pyaz\n3 kg atta', [1, 2, 3]],
  ['1.5 kg aloo\n2.5 kg pyaz', [1.5, 2.5]],
  ['1 bread\n2 Maggi 70g\n3 eggs', [1, 2, 3]],
])('does not read the quantities of %j as numbering', (text, expectedQuantities) => {
  expect(parseShoppingList(text).map(entry => entry.qty)).toEqual(expectedQuantities);
});

test.each([
  'Head & Shoulders 180ml',
  'one and a half kg rice',
  'Amul 100g butter 2 packets',
  '2 milk packets 500 ml',
  'தக்காளி 1 kg',
  '1,500 g atta',
  '🍅 2 kg',
])('reads "%s" as one entry', text => {
  expect(parseShoppingList(text)).toHaveLength(1);
});

describe('generated lists', () => {
  const PARAMETERS = {seed: 20270310, numRuns: 500};

  test('every entry comes back in order', () => {
    const entryArbitrary = fc.record({
      name: fc.constantFrom('kanda', 'Toor dal', 'हिरवी मिरची', 'टमाटर', 'green gram'),
      quantity: fc.constantFrom(
        ['2 kg', 2, 'kg'],
        ['२५० ग्रॅम', 0.25, 'kg'],
        ['डेढ़ किलो', 1.5, 'kg'],
        ['750ml', 0.75, 'l'],
        ['3 pkt', 3, 'pack'],
      ),
      isNameFirst: fc.boolean(),
    });
    const separatorArbitrary = fc.constantFrom('\n', ', ', ';', '\n- ', ' aur ');

    fc.assert(
      fc.property(fc.array(entryArbitrary), separatorArbitrary, (entries, separator) => {
        const texts = entries.map(({name, quantity: [quantityText], isNameFirst}) =>
          isNameFirst ? `${name} ${quantityText}` : `${quantityText} ${name}`,
        );

        expect(summarizeList(texts.join(separator))).toEqual(
          entries.map(({name, quantity: [, qty, unit]}) => [name, qty, unit]),
        );
      }),
      PARAMETERS,
    );
  });

  test('any text yields quantities that an order accepts', () => {
    const fragments = '0 1 2.5 1/2 ½ 99999 0.0001 ५ kg g pkt x पाव सवा सौ do rs and Maggi dal';
    const fragmentArbitrary = fc.oneof(
      {weight: 4, arbitrary: fc.constantFrom(...fragments.split(' '))},
      {weight: 4, arbitrary: fc.constantFrom(...'    ,.-():\n')},
      {weight: 1, arbitrary: fc.string({unit: 'binary', maxLength: 3})},
    );

    fc.assert(
      fc.property(fc.array(fragmentArbitrary, {maxLength: 30, size: 'max'}), parts => {
        for (const entry of parseShoppingList(parts.join(''))) {
          const line = {requestText: 'Any item', ...getRequestQuantity(entry)};

          expect(lineInputSchema.safeParse(line).error).toBeUndefined();
        }
      }),
      PARAMETERS,
    );
  });
});
