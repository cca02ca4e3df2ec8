import {expect, test} from 'vitest';
import {formatPhone, phoneSchema} from './phone';

test.each([
  '98765 43210',
  '098765-43210',
  '+91 98765 43210',
  '919876543210',
  '(+91) 98765.43210',
  '९८७६५ ४३२१०',
  '+९१ ९८७६५ ४३२१०',
  '\u202A+91 98765 43210\u202C',
])('phoneSchema normalizes %s', text => {
  expect(phoneSchema.parse(text)).toBe('+919876543210');
});

test('phoneSchema keeps the leading 91 of a 10-digit number', () => {
  expect(phoneSchema.parse('9198765432')).toBe('+919198765432');
});

test.each(['', '987654321', '98765432101', '1234567890', '+1 9876543210', 'phone'])(
  'phoneSchema refuses "%s"',
  text => {
    expect(phoneSchema.safeParse(text).success).toBe(false);
  },
);

test('formatPhone groups the digits in fives', () => {
  expect(formatPhone('+919876543210')).toBe('+91 98765 43210');
});
