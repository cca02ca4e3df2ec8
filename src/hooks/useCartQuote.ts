import type {Offer} from '@gallihaat/models/offer';
import {calculateQuoteTotals, type Quote, type QuoteTotals} from '@gallihaat/models/quote';
import {useEffect, useMemo} from 'react';
import {getLineInput} from '../features/cartLines';
import type {Cart} from '../features/cartsSlice';
import {useGetCartQuoteQuery} from '../services/checkoutApi';
import {getDisplayableData, type QueryResult} from '../services/queryResult';
import {getLineAmounts, matchQuoteLines, type QuotedLine} from '../utils/quotedLines';

interface CartQuote {
  query: QueryResult<Quote>;
  /** Undefined until the server has quoted exactly these lines. Fixed while an order is pending. */
  quote: Quote | undefined;
  quotedLines: QuotedLine[];
  /** The quote's totals, or until it arrives, an estimate from the last known prices. */
  totals: QuoteTotals;
}

export function useCartQuote(storeId: string, cart: Cart, offers: Offer[] = []): CartQuote {
  const {lines, pendingOrder} = cart;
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

  const latestQuote = pendingOrder?.quote ?? getDisplayableData(query);
  const quotedLines = matchQuoteLines(lines, latestQuote);
  const isCurrent =
    latestQuote?.lines.length === lines.length &&
    quotedLines.every(({line, quoteLine}) => quoteLine?.qty === line.qty);
  const quote = isCurrent ? latestQuote : undefined;
  const totals = quote ?? calculateQuoteTotals(quotedLines.map(getLineAmounts), offers);
  return {query, quote, quotedLines, totals};
}
