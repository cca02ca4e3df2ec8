import {
  AMBIGUOUS_UNIT_WORDS,
  buildWordMap,
  normalizeWord,
  UNIT_WORDS,
  type UnitWord,
} from '@gallihaat/models/shoppingList/vocabulary';
import {convertToLatinDigits} from '@gallihaat/models/text';
import type {Unit} from '@gallihaat/models/units';

interface ParsedUnit {
  unit: Unit;
  /** The contents of a pack, such as `500 g`, which the item's name must state. */
  packSize?: string;
}

// Spellings of billing programs, including GST's unit codes, that shopping lists do not use.
const BILLING_UNIT_WORDS = buildWordMap<UnitWord>([
  [{unit: 'kg', factor: 100}, 'qtl'],
  [{unit: 'kg', factor: 1}, 'kilogramme kilogrammes'],
  [{unit: 'kg', factor: 0.001}, 'gramme grammes'],
  [{unit: 'l', factor: 0.001}, 'mililitre mililitres milliliters mlt'],
  [
    {unit: 'piece', factor: 1},
    'number numbers unit units unt each ea qty set sets rol tablets tbs',
  ],
  [{unit: 'pack', factor: 1}, 'pac carton cartons ctn case cases strip strips'],
  [{unit: 'bunch', factor: 1}, 'bdl bun'],
  [{unit: 'pair', factor: 1}, 'prs'],
]);

const UNITS_BY_WORD = new Map([...UNIT_WORDS, ...AMBIGUOUS_UNIT_WORDS, ...BILLING_UNIT_WORDS]);

// "kg", "per kg", "500 gm", "1/2 kg", "KILOGRAMS (Kg)", "KGS-KILOGRAMS"
const UNIT_CELL =
  /^(?:per |प्रति |\/ ?)?(?<count>\d+(?:[./]\d+)?)? ?(?<word>[\p{L}\p{M}.]+?)\.?(?: ?\([a-z.]+\)| ?- ?[a-z]+)?$/u;

// "40/kg", "Rate per 250 g", "Price (Rs/kg)", "Rate (kg)"
const UNIT_SUFFIX = /(?:\/|\(|\bper |प्रति ?)((?:(?!per )[^/()])+)\)?$/i;

/** Returns null when `text` is not a known unit. */
export function parseUnitCell(text: string): ParsedUnit | null {
  const normalizedText = normalizeWord(convertToLatinDigits(text.normalize('NFC')));
  const {count = '1', word = ''} = UNIT_CELL.exec(normalizedText)?.groups ?? {};
  const unitWord = UNITS_BY_WORD.get(word);
  if (!unitWord) {
    return null;
  }
  if (Number(count) !== 1 || unitWord.factor > 1) {
    return {unit: 'pack', packSize: `${count} ${word}`};
  }
  // Billing programs label a packet's price as "grams" or "millilitres".
  return {unit: unitWord.factor < 1 ? 'pack' : unitWord.unit};
}

/** Splits a known unit off the end of a price or a price header. `unitText` is empty without one. */
export function splitUnitSuffix(cell: string): {text: string; unitText: string} {
  const match = UNIT_SUFFIX.exec(cell);
  const unitText = match?.[1]?.trim() ?? '';
  return match && parseUnitCell(unitText)
    ? {text: cell.slice(0, match.index).trim(), unitText}
    : {text: cell, unitText: ''};
}
