import {calculateLineTotal} from '@gallihaat/models/quantity';
import {getLineKey, type Quote, type QuoteLine} from '@gallihaat/models/quote';
import type {CartLine} from '../features/cartLines';

/** A cart line with its line in the latest quote, whose quantity can be out of date. */
export interface QuotedLine {
  line: CartLine;
  quoteLine?: QuoteLine;
}

export function matchQuoteLines(lines: CartLine[], quote: Quote | undefined): QuotedLine[] {
  const quoteLines = new Map(quote?.lines.map(line => [getLineKey(line), line]));
  return lines.map(line => {
    const quoteLine = quoteLines.get(getLineKey(line));
    return {line, quoteLine: quoteLine?.unit === line.unit ? quoteLine : undefined};
  });
}

/** The line with the quote's name, price and picture, in place of those saved when it was added. */
export function getCurrentLine({line, quoteLine}: QuotedLine): CartLine {
  if (!quoteLine) {
    return line;
  }
  const {name, unitPriceMinor, photoUrl, category} = quoteLine;
  return {...line, name: name || line.name, unitPriceMinor, photoUrl, category};
}

export function getLineAmounts(
  quotedLine: QuotedLine,
): Pick<QuoteLine, 'lineTotalMinor' | 'isUnavailable'> {
  const {qty, unitPriceMinor} = getCurrentLine(quotedLine);
  return {
    lineTotalMinor: unitPriceMinor === null ? null : calculateLineTotal(qty, unitPriceMinor),
    isUnavailable: quotedLine.quoteLine?.isUnavailable ?? false,
  };
}
