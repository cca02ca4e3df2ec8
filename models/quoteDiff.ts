import {getLineKey, type Quote, type UnavailableReason} from './quote';

export type QuoteChange =
  | {kind: 'unavailable'; name: string; reason: UnavailableReason}
  | {kind: 'price'; name: string; previousMinor: number; currentMinor: number}
  | {kind: 'discount' | 'total'; previousMinor: number; currentMinor: number};

function listLineChanges(previous: Quote, current: Quote): QuoteChange[] {
  const previousLines = new Map(previous.lines.map(line => [getLineKey(line), line]));

  return current.lines.flatMap((line): QuoteChange[] => {
    const previousLine = previousLines.get(getLineKey(line));
    if (!previousLine || previousLine.isUnavailable) {
      return [];
    }
    const {name, unitPriceMinor: previousMinor} = previousLine;
    if (line.unavailableReason) {
      return [{kind: 'unavailable', name, reason: line.unavailableReason}];
    }
    const currentMinor = line.unitPriceMinor;
    return previousMinor !== null && currentMinor !== null && previousMinor !== currentMinor
      ? [{kind: 'price', name, previousMinor, currentMinor}]
      : [];
  });
}

/** What changed between two quotes of one cart: lines first, then the discount and the total. */
export function buildQuoteDiff(previous: Quote, current: Quote): QuoteChange[] {
  const amountChanges = (['discount', 'total'] as const)
    .map(kind => ({
      kind,
      previousMinor: previous[`${kind}Minor`],
      currentMinor: current[`${kind}Minor`],
    }))
    .filter(change => change.previousMinor !== change.currentMinor);
  return [...listLineChanges(previous, current), ...amountChanges];
}
