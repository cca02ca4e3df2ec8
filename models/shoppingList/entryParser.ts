import {formatMoney} from '../money';
import {isQuantityValidForUnit} from '../quantity';
import type {Unit} from '../units';
import {findMeasures, findUnitWord, splitAtMeasures, type Measure} from './measures';
import {isPackagedGood} from './packagedGoods';
import {getSourceText, tokenizeText, trimFillers, type Token} from './tokens';
import {UNIT_WORDS} from './vocabulary';

/** A weight or a volume. */
export interface Size {
  qty: number;
  unit: 'kg' | 'l';
}

export interface ListEntry {
  /** As it was written. */
  text: string;
  /** With the pack size, if there is one: "Parle-G 250g". */
  name: string;
  /** Without the pack size: "Parle-G". Empty when `text` names nothing. */
  productName: string;
  packSize: Size | null;
  /** Null when the entry does not state it. Grams and millilitres are converted. */
  qty: number | null;
  unit: Unit | null;
  /** What `qty` cannot express: "₹10", or "half plate". */
  note: string;
}

type SizeMeasure = Measure & Pick<Size, 'unit'>;
type QuantityMeasure = Measure & {unit: Unit | null};

function isSize(measure: Measure): measure is SizeMeasure {
  return measure.unit === 'kg' || measure.unit === 'l';
}

function isCount(measure: Measure): measure is QuantityMeasure {
  return !isSize(measure) && measure.unit !== 'rupee';
}

/** A final "do" after a quantity means "give", as in "2 kilo aloo do". */
function removeFinalVerb(text: string, tokens: Token[]): Token[] {
  const otherTokens = tokens.slice(0, -1);
  const isVerb =
    ['do', 'दो'].includes(tokens.at(-1)?.word ?? '') && findMeasures(text, otherTokens).length > 0;
  return isVerb ? otherTokens : tokens;
}

/** Finds a unit that stands apart from its number: "2 milk packets", "dozen eggs", "5 kg bag". */
function findDetachedUnit(
  tokens: Token[],
  nameTokens: Token[],
  size: SizeMeasure | undefined,
): Token | undefined {
  const edgeTokens = [nameTokens[0], nameTokens.at(-1)].filter(
    token => UNIT_WORDS.get(token?.word ?? '')?.factor === 1,
  );
  if (!size) {
    return edgeTokens[0];
  }
  return [tokens[size.endIndex], ...edgeTokens].find(token =>
    ['pack', 'piece'].includes(findUnitWord(token?.word ?? '')?.unit ?? ''),
  );
}

/** Brackets produce no tokens, so those at either end of the name are restored here. */
function getNameText(text: string, tokens: Token[]): string {
  const isBracketed = text[(tokens[0]?.start ?? 0) - 1] === '(';
  const nameText = (isBracketed ? '(' : '') + getSourceText(text, tokens);
  return nameText.lastIndexOf('(') > nameText.lastIndexOf(')') ? `${nameText})` : nameText;
}

function buildName(text: string, groups: Token[][], unitToken: Token | undefined): string {
  return groups
    .map(group => getNameText(text, trimFillers(group.filter(token => token !== unitToken))))
    .filter(Boolean)
    .join(' ');
}

/** Splits one entry, such as "Toor dal 500gm" or "आधा किलो टमाटर", into name, quantity and unit. */
export function parseListEntry(rawText: string): ListEntry {
  const text = rawText.normalize('NFC').replace(/\s+/g, ' ').trim();
  const tokens = removeFinalVerb(text, trimFillers(tokenizeText(text)));
  const measures = findMeasures(text, tokens);
  const getMeasureText = ({startIndex, endIndex}: Measure): string =>
    getSourceText(text, tokens.slice(startIndex, endIndex)).replace(/ ?[x×]$/i, '');

  const price = measures.find(measure => measure.unit === 'rupee');
  const size = measures.find(isSize);
  const counts = measures.filter(isCount);
  const count = counts.find(measure => measure.unit !== null) ?? counts.at(-1);
  // Any further number stays in the name.
  const usedMeasures = measures.filter(measure => [price, size, count].includes(measure));
  const nameGroups = splitAtMeasures(tokens, usedMeasures).map(trimFillers);
  const nameTokens = nameGroups.flat();

  const unitToken =
    count?.unit || nameTokens.length < 2 ? undefined : findDetachedUnit(tokens, nameTokens, size);
  const unit = count?.unit ?? findUnitWord(unitToken?.word ?? '')?.unit ?? null;
  const productName = buildName(text, nameGroups, unitToken);
  const entry: ListEntry = {
    text,
    name: productName || text,
    productName,
    packSize: null,
    qty: count?.value ?? (unit ? 1 : null),
    unit,
    note: price ? formatMoney(Math.round(price.value * 100)) : '',
  };

  if (size) {
    const isBrandSize = isPackagedGood(tokens.slice(0, size.startIndex));
    if (entry.qty === null && !isBrandSize) {
      return {...entry, qty: size.value, unit: size.unit};
    }
    entry.name = `${productName} ${getMeasureText(size)}`.trim();
    entry.packSize = {qty: size.value, unit: size.unit};
  }
  if (size || (price && entry.qty === null)) {
    entry.qty ??= 1;
    entry.unit ??= 'pack';
  }
  if (count && entry.unit && !isQuantityValidForUnit(count.value, entry.unit)) {
    return {...entry, qty: Math.ceil(count.value), note: getMeasureText(count)};
  }
  return entry;
}
