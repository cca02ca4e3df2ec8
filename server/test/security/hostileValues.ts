import fc from 'fast-check';

function buildNestedArray(depth) {
  return JSON.parse('['.repeat(depth) + ']'.repeat(depth));
}

/** Distinct characters, which PostgreSQL cannot compress to fit an index entry. */
function buildCharacterRange(firstCodePoint, length) {
  return String.fromCodePoint(...Array.from({length}, (_, index) => firstCodePoint + index));
}

export const HOSTILE_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\uD800', 'a\uDFFFb', '\u200B\u200D\uFEFF', '\u202Eabc', '\r\n\tabc'],
  ...['्ंा', '...', '🥭🥭🥭', "a' OR '1'='1", '%_\\', 'a & !(b | c:*) <->', '{"a",NULL}', '$1 ?'],
  ...['{{limit}} $t(errors)', '<script>', '=1+1', '__proto__', 'constructor', '../../a'],
  ...['a'.repeat(60), 'a '.repeat(60), 'a'.repeat(5000), '9'.repeat(60)],
  // Compatibility characters grow up to 18 times when normalized.
  ...['\uFDFA'.repeat(60), '\uFDFA'.repeat(120), buildCharacterRange(0x3300, 60)],
  ...[buildCharacterRange(0x3300, 120), buildCharacterRange(0x4e00, 120)],
];

export const HOSTILE_NUMBERS = [
  ...[0, -1, 0.5, 0.001, 20, 90, -90, 180, -180, 1e-200, Number.MIN_VALUE, 1e9],
  ...[2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 2 ** 63, Number.MAX_VALUE],
];

export const HOSTILE_DATES = [
  ...['0000-01-01', '0001-01-01', '2000-01-01', '2027-02-30', '2099-12-31', '9999-12-31'],
  ...['0000-01-01T00:00:00.000Z', '0000-01-01T00:00:00+23:59', '2027-03-10T23:59:60.000Z'],
  ...['2099-01-01T00:00:00.123456789+23:59', '9999-12-31T23:59:59-23:59', '+275760-09-13T00:00Z'],
];

const HOSTILE_IDS = [
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF',
];

export const WRONG_TYPE_VALUES = [
  ...[undefined, null, true, 7, 'NaN', '1e999', [], [null], ['a', 'b'], {}, {length: 1e9}],
  ...[{toString: 1}, JSON.parse('{"__proto__": {"a": 1}}'), buildNestedArray(1000)],
];

export const textArbitrary = fc.oneof(
  {arbitrary: fc.constantFrom(...HOSTILE_TEXTS), weight: 3},
  fc.string({unit: 'binary', maxLength: 30}),
  fc.string({unit: fc.constantFrom(...'कषिं़्ॉ१ a1.,/-₹%'), maxLength: 30}),
);

function getSameTypeArbitrary(validValue) {
  if (typeof validValue === 'number') {
    return fc.oneof({arbitrary: fc.constantFrom(...HOSTILE_NUMBERS), weight: 3}, fc.double());
  }
  if (typeof validValue !== 'string') {
    return fc.jsonValue({maxDepth: 2});
  }
  if (/^\d{4}-\d{2}-/.test(validValue)) {
    return fc.constantFrom(...HOSTILE_DATES);
  }
  return /^[\da-f-]{36}$/.test(validValue)
    ? fc.oneof(fc.constantFrom(validValue.toUpperCase(), ...HOSTILE_IDS), textArbitrary)
    : textArbitrary;
}

/** Mostly values of the type of `validValue`, which are the likeliest to pass its schema. */
export function getReplacementArbitrary(validValue) {
  return fc.oneof(
    {arbitrary: getSameTypeArbitrary(validValue), weight: 3},
    fc.constantFrom(...WRONG_TYPE_VALUES),
  );
}
