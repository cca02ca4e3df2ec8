import {applyKeypadKey, formatKeypadText} from './keypadInput';

test.each([
  ['', '5', '5'],
  ['', '.', '0.'],
  ['0', '0', '0'],
  ['0', '7', '7'],
  ['0.', '0', '0.0'],
  ['12.5', '.', '12.5'],
  ['12.50', '1', '12.50'],
  ['123456789', '0', '123456789'],
  ['12.', 'backspace', '12'],
  ['', 'backspace', ''],
])('"%s" followed by the key "%s" is "%s"', (text, key, expectedText) => {
  expect(applyKeypadKey(text, key)).toBe(expectedText);
});

test.each([
  ['', '₹0'],
  ['123456.5', '₹1,23,456.5'],
  ['10.', '₹10.'],
])('"%s" displays as %s', (text, expectedText) => {
  expect(formatKeypadText(text)).toBe(expectedText);
});
