import type {Offer} from '@gallihaat/models/offer';
import {calculateLineTotal} from '@gallihaat/models/quantity';
import {
  calculateQuoteTotals,
  getLineKey,
  type Quote,
  type QuoteLine,
  type QuoteTotals,
} from '@gallihaat/models/quote';
import {useEffect, useMemo} from 'react';
import {getDisplayableData, type QueryResult} from '../../components/QueryFallback';
import {getLineInput, type CartLine} from '../../features/cartLines';
import {useGetCartQuoteQuery} from '../../services/checkoutApi';

/** A cart line with its line in the latest quote, whose quantity can be out of date. */
export interface QuotedLine {
  line: CartLine;
  quoteLine: QuoteLine | undefined;
}

interface CartQuote {
  query: QueryResult<Quote>;
  /** Undefined until the server has quoted exactly the cart's lines. */
  quote: Quote | undefined;
  quotedLines: QuotedLine[];
  /** The quote's totals, or until it arrives, an estimate from the last known prices. */
  totals: QuoteTotals;
}

export function getLineAmounts({
  line,
  quoteLine,
}: QuotedLine): Pick<QuoteLine, 'unitPriceMinor' | 'lineTotalMinor' | 'isUnavailable'> {
  const {unitPriceMinor} = quoteLine ?? line;
  return {
    unitPriceMinor,
    lineTotalMinor: unitPriceMinor === null ? null : calculateLineTotal(line.qty, unitPriceMinor),
    isUnavailable: quoteLine?.isUnavailable ?? false,
  };
}

function matchQuoteLines(lines: CartLine[], quote: Quote | undefined): QuotedLine[] {
  const quoteLines = new Map(quote?.lines.map(line => [getLineKey(line), line]));
  return lines.map(line => {
    const quoteLine = quoteLines.get(getLineKey(line));
    return {line, quoteLine: quoteLine?.unit === line.unit ? quoteLine : undefined};
  });
}

export function useCartQuote(storeId: string, lines: CartLine[], offers: Offer[] = []): CartQuote {
  const input = useMemo(() => ({storeId, lines: lines.map(getLineInput)}), [storeId, lines]);
  const query = useGetCartQuoteQuery(input, {skip: lines.length === 0});
  const {isFetching, isUninitialized, originalArgs, refetch} = query;

  // RTK Query drops a request while another for the same cache entry is in flight.
  const isRequestDue =
    !isFetching && !isUninitialized && JSON.stringify(originalArgs) !== JSON.stringify(input);
  useEffect(() => {
    if (isRequestDue) {
      refetch();
    }
  }, [isRequestDue, refetch]);

  const latestQuote = getDisplayableData(query);
  const quotedLines = matchQuoteLines(lines, latestQuote);
  const isCurrent =
    latestQuote?.lines.length === lines.length &&
    quotedLines.every(({line, quoteLine}) => quoteLine?.qty === line.qty);
  const quote = isCurrent ? latestQuote : undefined;
  const totals = quote ?? calculateQuoteTotals(quotedLines.map(getLineAmounts), offers);
  return {query, quote, quotedLines, totals};
}
