import {MAX_QTY} from '../limits';
import {roundQuantity} from '../quantity';
import type {Unit} from '../units';
import type {Token} from './tokens';
import {
  AMBIGUOUS_UNIT_WORDS,
  CURRENCY_WORDS,
  DESCRIPTOR_PREFIXES,
  DESCRIPTOR_SUFFIXES,
  HUNDRED_WORDS,
  MULTIPLIER_WORDS,
  NUMBER_OFFSETS,
  PAV_WORDS,
  PRICE_SUFFIXES,
  UNIT_WORDS,
  type UnitWord,
} from './vocabulary';

/** A number with the words that belong to it: "2 kg", "sava do kilo", "x3", "10 rs". */
export interface Measure {
  value: number;
  /** Null for a bare number. */
  unit: Unit | 'rupee' | null;
  /** Token indexes; `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
}

type PartialMeasure = Omit<Measure, 'startIndex'>;

const MIN_BARE_PRICE = 25;
const TWO_WORD_UNIT = /^(?:kilo grams?|किलो ग्र.म|mill?i lit\w+|मिली ल.टर)$/;

function getWord(tokens: Token[], index: number): string {
  return tokens[index]?.word ?? '';
}

export function findUnitWord(word: string): UnitWord | undefined {
  return UNIT_WORDS.get(word) ?? AMBIGUOUS_UNIT_WORDS.get(word);
}

function isPavQuantity(token: Token | undefined): boolean {
  return token?.value !== undefined && PAV_WORDS.has(token.word);
}

/** Reads "2", "sava do", "dhai sau", "two hundred fifty", "one and a half" and "aadha pav". */
function readNumber(tokens: Token[], startIndex: number): Omit<PartialMeasure, 'unit'> | null {
  const offset = NUMBER_OFFSETS.get(getWord(tokens, startIndex));
  const hasOffset =
    offset !== undefined &&
    Number.isInteger(tokens[startIndex + 1]?.value) &&
    !HUNDRED_WORDS.has(getWord(tokens, startIndex + 1));
  let endIndex = startIndex + (hasOffset ? 2 : 1);
  const baseValue = tokens[endIndex - 1]?.value;
  if (baseValue === undefined) {
    return null;
  }
  let value = hasOffset ? baseValue + offset : baseValue;

  if (HUNDRED_WORDS.has(getWord(tokens, endIndex))) {
    value *= 100;
    endIndex += 1;
  }
  const nextToken = tokens[endIndex];
  if (isPavQuantity(nextToken)) {
    return {value: value / 4, endIndex: endIndex + 1};
  }
  if (/^and (a )?half$/.test(getWord(tokens, endIndex))) {
    return {value: value + 0.5, endIndex: endIndex + 1};
  }
  const isSpelledOut = !tokens[endIndex - 1]?.isNumeral && !nextToken?.isNumeral;
  if (isSpelledOut && value >= 20 && nextToken?.value && nextToken.value < value) {
    return {value: value + nextToken.value, endIndex: endIndex + 1};
  }
  return {value, endIndex};
}

function readNumberWithUnit(tokens: Token[], index: number): PartialMeasure | null {
  const number = readNumber(tokens, index);
  if (!number) {
    return null;
  }
  const {value, endIndex} = number;
  const nextWord = getWord(tokens, endIndex);
  if (CURRENCY_WORDS.has(nextWord) || PRICE_SUFFIXES.has(nextWord)) {
    return {value, unit: 'rupee', endIndex: endIndex + 1};
  }
  // Skips the article of "half a dozen".
  const unitIndex = nextWord === 'a' ? endIndex + 1 : endIndex;
  const unitWord = findUnitWord(getWord(tokens, unitIndex));
  if (unitWord) {
    const isTwoWords = TWO_WORD_UNIT.test(`${nextWord} ${getWord(tokens, unitIndex + 1)}`);
    const {factor, unit} = unitWord;
    return {value: value * factor, unit, endIndex: unitIndex + (isTwoWords ? 2 : 1)};
  }
  return {value, unit: isPavQuantity(tokens[endIndex - 1]) ? 'kg' : null, endIndex};
}

/** True for the bare numbers of "size 7" and "5 Star", and for a number word inside a name. */
function isPartOfName(tokens: Token[], startIndex: number, endIndex: number): boolean {
  const isAtEdge = startIndex === 0 || endIndex === tokens.length;
  return (
    DESCRIPTOR_PREFIXES.has(getWord(tokens, startIndex - 1)) ||
    DESCRIPTOR_SUFFIXES.has(getWord(tokens, endIndex)) ||
    (!tokens[startIndex]?.isNumeral && !isAtEdge)
  );
}

function readMeasure(tokens: Token[], startIndex: number): Measure | null {
  const firstWord = getWord(tokens, startIndex);
  const isPrice = CURRENCY_WORDS.has(firstWord);
  const hasPrefix = isPrice || MULTIPLIER_WORDS.has(firstWord);
  const measure = readNumberWithUnit(tokens, hasPrefix ? startIndex + 1 : startIndex);
  if (!measure) {
    return null;
  }
  const value = roundQuantity(measure.value);
  const isBare = !hasPrefix && measure.unit === null;
  const isInRange = value > 0 && value <= MAX_QTY;
  if (!isInRange || (isBare && isPartOfName(tokens, startIndex, measure.endIndex))) {
    return null;
  }
  const nextWord = getWord(tokens, measure.endIndex);
  const hasSuffix = MULTIPLIER_WORDS.has(nextWord) || nextWord === '/-';
  return {
    value,
    unit: isPrice ? 'rupee' : measure.unit,
    startIndex,
    endIndex: hasSuffix ? measure.endIndex + 1 : measure.endIndex,
  };
}

/** Joins "1 kg 250 g" into its sum, and the range "2-3 kg" into its lower end. */
function mergeMeasures(
  text: string,
  tokens: Token[],
  first: Measure,
  second: Measure,
): Measure | null {
  if (first.endIndex !== second.startIndex) {
    return null;
  }
  if (first.unit !== null && first.unit === second.unit && second.value < 1) {
    return {...first, value: roundQuantity(first.value + second.value), endIndex: second.endIndex};
  }
  const upperEnd = tokens[second.startIndex];
  const separator = text.slice(tokens[first.startIndex]?.end, upperEnd?.start);
  if (first.unit === null && separator === '-' && upperEnd?.value && upperEnd.value > first.value) {
    const value = roundQuantity((second.value * first.value) / upperEnd.value);
    return value > 0 ? {...second, value, startIndex: first.startIndex} : null;
  }
  return null;
}

/** The 80 of "onion 2 kg - 80" is a price, while the 2 of "milk 500 ml - 2" counts packs. */
function isBarePrice(previous: Measure | undefined, measure: Measure): boolean {
  return (
    previous?.endIndex === measure.startIndex &&
    previous.unit !== null &&
    previous.unit !== 'rupee' &&
    measure.unit === null &&
    measure.endIndex === measure.startIndex + 1 &&
    measure.value >= MIN_BARE_PRICE
  );
}

function scanMeasures(text: string, tokens: Token[]): Measure[] {
  const measures: Measure[] = [];
  let index = 0;
  while (index < tokens.length) {
    const measure = readMeasure(tokens, index);
    const previous = measures.at(-1);
    const merged = measure && previous && mergeMeasures(text, tokens, previous, measure);
    if (merged) {
      measures[measures.length - 1] = merged;
    } else if (measure) {
      measures.push(isBarePrice(previous, measure) ? {...measure, unit: 'rupee'} : measure);
    }
    index = measure?.endIndex ?? index + 1;
  }
  return measures;
}

/** The tokens before, between and after `measures`: one more group than there are measures. */
export function splitAtMeasures(tokens: Token[], measures: Measure[]): Token[][] {
  const startIndexes = [0, ...measures.map(measure => measure.endIndex)];
  return startIndexes.map((startIndex, index) =>
    tokens.slice(startIndex, measures[index]?.startIndex),
  );
}

/** "Pav" without a unit is bread when there is another quantity, or no other name. */
export function findMeasures(text: string, tokens: Token[]): Measure[] {
  const measures = scanMeasures(text, tokens);
  const hasName = splitAtMeasures(tokens, measures).some(group => group.length > 0);
  if (hasName && measures.length === 1) {
    return measures;
  }
  const tokensWithBread = tokens.map((token, index) => {
    const nextUnit = findUnitWord(getWord(tokens, index + 1))?.unit;
    const isBread = isPavQuantity(token) && nextUnit !== 'kg' && nextUnit !== 'l';
    return isBread ? {...token, value: undefined} : token;
  });
  return scanMeasures(text, tokensWithBread);
}
