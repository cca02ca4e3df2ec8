import {describe, expect, test} from 'vitest';
import {parseListEntry} from './entryParser';

const CASES = {
  'quantity first': [
    ['2 kg kanda', 'kanda', 2, 'kg'],
    ['6 अंडी', 'अंडी', 6, null],
    ['500ml दही', 'दही', 0.5, 'l'],
    ['2kgs of onions', 'onions', 2, 'kg'],
    ['३ जुड्या मेथी', 'मेथी', 3, 'bunch'],
    ['2.5 mtr cotton cloth', 'cotton cloth', 2.5, 'metre'],
    ['2x bread', 'bread', 2, null],
    ['.5 kg rava', 'rava', 0.5, 'kg'],
    ['1,000 g besan', 'besan', 1, 'kg'],
  ],
  'quantity last': [
    ['Toor dal 1 kg', 'Toor dal', 1, 'kg'],
    ['Toor dal 500gm', 'Toor dal', 0.5, 'kg'],
    ['दूध १ लिटर', 'दूध', 1, 'l'],
    ['SUGAR - 2 KGS.', 'SUGAR', 2, 'kg'],
    ['oil 500 milli litre', 'oil', 0.5, 'l'],
    ['kanda2kg', 'kanda', 2, 'kg'],
    ['साखर: २ कि.ग्रॅ.', 'साखर', 2, 'kg'],
    ['Onion (2 kg)', 'Onion', 2, 'kg'],
    ['Rice (basmati) 5kg', 'Rice (basmati)', 5, 'kg'],
    ['Maggi x 4', 'Maggi', 4, null],
    ['*Paneer* 200 grams 🧀', 'Paneer', 0.2, 'kg'],
    ['chicken 1 kg 250 g', 'chicken', 1.25, 'kg'],
    ['nimbu 4-5', 'nimbu', 4, null],
    ['adrak 200-250 gm', 'adrak', 0.2, 'kg'],
  ],
  fractions: [
    ['आधा किलो टमाटर', 'टमाटर', 0.5, 'kg'],
    ['अर्धा लिटर दूध', 'दूध', 0.5, 'l'],
    ['सवा किलो आटा', 'आटा', 1.25, 'kg'],
    ['डेढ़ किलो चावल', 'चावल', 1.5, 'kg'],
    ['डे\u095D किलो चावल', 'चावल', 1.5, 'kg'],
    ['बटाटे दीड किलो', 'बटाटे', 1.5, 'kg'],
    ['पाऊण किलो गूळ', 'गूळ', 0.75, 'kg'],
    ['sava do kilo chini', 'chini', 2.25, 'kg'],
    ['paune do kilo aloo', 'aloo', 1.75, 'kg'],
    ['साडेतीन किलो गहू', 'गहू', 3.5, 'kg'],
    ['dhai sau gram paneer', 'paneer', 0.25, 'kg'],
    ['साढ़े सात सौ ग्राम मटर', 'मटर', 0.75, 'kg'],
    ['दोनशे ग्रॅम खवा', 'खवा', 0.2, 'kg'],
    ['two hundred fifty grams paneer', 'paneer', 0.25, 'kg'],
    ['सवा सौ ग्राम चाय', 'चाय', 0.125, 'kg'],
    ['aadhaa kilo gud', 'gud', 0.5, 'kg'],
    ['१॥ किलो साखर', 'साखर', 1.5, 'kg'],
    ['1/2kg bhindi', 'bhindi', 0.5, 'kg'],
    ['1 1/2 ltr milk', 'milk', 1.5, 'l'],
    ['rice 2½ kg', 'rice', 2.5, 'kg'],
    ['one and a half kg rice', 'rice', 1.5, 'kg'],
    ['half a dozen bananas', 'bananas', 0.5, 'dozen'],
  ],
  'pav as a quarter and as bread': [
    ['पाव किलो मिरची', 'मिरची', 0.25, 'kg'],
    ['लसूण पावशेर', 'लसूण', 0.25, 'kg'],
    ['ek pav adrak', 'adrak', 0.25, 'kg'],
    ['आधा पाव लहसुन', 'लहसुन', 0.125, 'kg'],
    ['भेंडी पाव', 'भेंडी', 0.25, 'kg'],
    ['6 पाव', 'पाव', 6, null],
    ['pav 2 packet', 'pav', 2, 'pack'],
    ['पाव', 'पाव', null, null],
    ['4 vada pav', 'vada pav', 4, null],
    ['1 pav bhaji masala', 'pav bhaji masala', 1, null],
  ],
  'pack sizes': [
    ['Parle-G 250g', 'Parle-G 250g', 1, 'pack'],
    ['2 Parle-G 250g', 'Parle-G 250g', 2, 'pack'],
    ['Amul butter 100g x 2', 'Amul butter 100g', 2, 'pack'],
    ['milk 500mlx4', 'milk 500ml', 4, 'pack'],
    ['2 x 500ml milk', 'milk 500ml', 2, 'pack'],
    ['dahi 400g 3 pkt', 'dahi 400g', 3, 'pack'],
    ['atta 5 kg bag', 'atta 5 kg', 1, 'pack'],
    ['Sprite 2L 2 bottles', 'Sprite 2L', 2, 'piece'],
    ['Amul milk 2 litre', 'Amul milk', 2, 'l'],
    ['2 kg Surf Excel', 'Surf Excel', 2, 'kg'],
  ],
  'a unit apart from its number': [
    ['a dozen eggs', 'eggs', 1, 'dozen'],
    ['2 milk packets', 'milk', 2, 'pack'],
    ['कोथिंबीर जुडी २', 'कोथिंबीर', 2, 'bunch'],
    ['किलोभर कांदे', 'कांदे', 1, 'kg'],
    ['namak ka packet', 'namak', 1, 'pack'],
  ],
  'numbers and units inside a name': [
    ['5 star 3', '5 star', 3, null],
    ['7up', '7up', null, null],
    ['Britannia 50-50 2 pkt', 'Britannia 50-50', 2, 'pack'],
    ['chappal size 7', 'chappal size 7', null, null],
    ['2 LED bulb 9W', 'LED bulb 9W', 2, null],
    ['2 MTR sambar masala', 'MTR sambar masala', 2, null],
    ['A4 paper', 'A4 paper', null, null],
    ['gram flour 1 kg', 'gram flour', 1, 'kg'],
    ['lunch box 2', 'lunch box', 2, null],
    ['call 9876543210', 'call 9876543210', null, null],
  ],
  'polite words': [
    ['bhaiya 2 kilo aloo bhej do', 'aloo', 2, 'kg'],
    ['दो किलो आलू दो', 'आलू', 2, 'kg'],
    ['मला एक किलो साखर पाहिजे', 'साखर', 1, 'kg'],
    ['please send bread', 'bread', null, null],
  ],
};

describe.each(Object.entries(CASES))('%s', (_topic, cases) => {
  test.each(cases)('%s', (text, name, qty, unit) => {
    expect(parseListEntry(text)).toMatchObject({name, qty, unit});
  });
});

test.each([
  ['Onion 2 kg - 80', {name: 'Onion', qty: 2, note: '₹80'}],
  ['10 rs ka dhaniya', {name: 'dhaniya', qty: 1, note: '₹10'}],
  ['मिरची २० रुपयांची', {name: 'मिरची', qty: 1, note: '₹20'}],
  ['Dairy Milk ₹40 wali 2', {name: 'Dairy Milk', qty: 2, note: '₹40'}],
])('the price in "%s" becomes a note', (text, expectedEntry) => {
  expect(parseListEntry(text)).toMatchObject(expectedEntry);
});

test('a fraction of a whole unit rounds up and stays in the note', () => {
  expect(parseListEntry('half plate biryani')).toMatchObject({qty: 1, note: 'half plate'});
});
