import {pincodeSchema} from '@gallihaat/models/checkout';
import {parseInviteCode} from '@gallihaat/models/inviteCode';
import {amountFieldSchema, formatAmountInput} from '@gallihaat/models/money';
import {phoneSchema} from '@gallihaat/models/phone';
import {typedQuantitySchema} from '@gallihaat/models/quantityEntry';
import {noteSchema} from '@gallihaat/models/text';
import {buildUpiUrl} from '@gallihaat/models/upi';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {negotiateLanguage} from '../../src/http/language';
import {buildUpiPayeeName} from '../../src/modules/orders/upiPayeeName';
import {getFuzzParameters} from './fuzzParameters';
import {textArbitrary} from './hostileValues';

/** Calls `checkText` with copies of `validText` in which hostile text replaces a few characters. */
function fuzzText(validText, checkText) {
  const insertion = fc.oneof(textArbitrary, fc.string({maxLength: 2}));
  const mutatedText = fc
    .tuple(fc.nat(validText.length), fc.nat(3), insertion)
    .map(([index, count, text]) => [...validText].toSpliced(index, count, text).join(''));
  fc.assert(fc.property(mutatedText, checkText), getFuzzParameters(500));
}

function parseKilograms(text) {
  return typedQuantitySchema.safeParse({qty: text, unit: 'kg'}).data?.qty;
}

test.each([
  ['a phone', '+91 98765 43210', text => phoneSchema.safeParse(text).data, /^(\+91[6-9]\d{9})?$/],
  ['a PIN code', '411 038', text => pincodeSchema.safeParse(text).data, /^([1-9]\d{5})?$/],
  ['a quantity', '1.25', parseKilograms, /^(\d{1,5}(\.\d{1,3})?)?$/],
  ['an invite code', 'abcd-2345', parseInviteCode, /^([A-Z\d]{8})?$/],
  ['an invite link', 'https://example.com/g/ABCD2345', parseInviteCode, /^([A-Z\d]{8})?$/],
  ['Accept-Language', 'mr-IN, hi;q=0.8', negotiateLanguage, /^(en|hi|mr)$/],
])('%s is read as a canonical value or not at all', (_, validText, parseText, expectedPattern) => {
  fuzzText(validText, text => {
    expect(String(parseText(text) ?? '')).toMatch(expectedPattern);
  });
});

test('an accepted amount is read the same after it is formatted', () => {
  fuzzText('₹ 1,250.50', text => {
    const amountMinor = amountFieldSchema.safeParse(text).data;
    fc.pre(amountMinor !== undefined);

    expect(amountFieldSchema.parse(formatAmountInput(amountMinor))).toBe(amountMinor);
  });
});

test('accepted text survives encoding as UTF-8 without NUL', () => {
  fuzzText('size 7', text => {
    const note = noteSchema.safeParse(text).data ?? '';

    expect(Buffer.from(note).toString().replaceAll('\0', '')).toBe(note);
  });
});

test("a store's name cannot add a parameter to a UPI link", () => {
  fuzzText('शर्मा &am=1# Kirana', storeName => {
    const payeeName = buildUpiPayeeName(storeName, 'a@okbank');

    const url = buildUpiUrl({upiId: 'a@okbank', payeeName, orderNumber: 1, amountMinor: 100});

    expect([...new URL(url).searchParams.keys()]).toEqual(['pa', 'pn', 'am', 'cu', 'tr', 'tn']);
  });
});
