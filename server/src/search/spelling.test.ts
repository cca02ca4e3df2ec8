import {expect, test} from 'vitest';
import {buildSearchTerms} from './searchKey';
import {buildVocabulary, correctSpelling} from './spelling';

const vocabulary = buildVocabulary([
  buildSearchTerms([
    'Sugar',
    'Onion',
    'Basmati rice',
    'टमाटर',
    'Butter',
    'Batter',
    'Dal',
    'पाने',
    'Paneer',
  ]),
]);

test.each([
  ['a substituted letter', 'suger', 'sugar'],
  ['a missing letter', 'basmti Rice', 'basmati Rice'],
  ['an extra letter', 'sugare', 'sugar'],
  ['transposed letters', 'onoin', 'onion'],
  ['a Devanagari word', 'टमाटेर', 'tamatar'],
  ['a vowel in preference to the length', 'panner', 'panir'],
  ['a word between two others to the earlier one', 'botter', 'buter'],
])('corrects %s', (_description, text, expectedText) => {
  expect(correctSpelling(text, vocabulary)).toBe(expectedText);
});

test.each([
  ['a known word', 'Batter'],
  ['the start of a known word', 'basmat'],
  ['a word of three letters', 'dol'],
  ['a word with another first letter', 'cutter'],
  ['a word that is two edits away', 'super'],
  ['numbers and punctuation', '1.5 L, 250g'],
])('leaves %s unchanged', (_description, text) => {
  expect(correctSpelling(text, vocabulary)).toBe(text);
});
