import {expect, test} from 'vitest';
import {buildTextSchema} from './text';
import {describeIssue} from './validation';

const schema = buildTextSchema(3, 10);

test('trims and NFC-normalizes text', () => {
  expect(schema.parse('  Cafe\u0301 ')).toBe('Caf\u00E9');
});

test('accepts a surrogate pair', () => {
  expect(schema.parse('आंबा 🥭')).toBe('आंबा 🥭');
});

test.each([
  ['a NUL character', 'abc\0', {key: 'invalidCharacter'}],
  ['a lone surrogate', 'abc\uD83E', {key: 'invalidCharacter'}],
  ['text under minLength', ' ab ', {key: 'textTooShort', limit: '3'}],
  ['text over maxLength', 'abcdefghijk', {key: 'textTooLong', limit: '10'}],
])('refuses %s', (_description, text, expectedMessage) => {
  const [issue] = schema.safeParse(text).error.issues;

  expect(describeIssue(issue)).toEqual(expectedMessage);
});
