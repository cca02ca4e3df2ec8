import {MAX_AMOUNT_MINOR} from '@gallihaat/models/limits';
import {formatMoney} from '@gallihaat/models/money';
import type {Order} from '@gallihaat/models/order';
import {ApiError} from '../../http/apiError';

export function assertTotalWithinLimit({
  subtotalMinor,
  totalMinor,
}: Pick<Order, 'subtotalMinor' | 'totalMinor'>): void {
  if (Math.max(subtotalMinor, totalMinor) > MAX_AMOUNT_MINOR) {
    throw new ApiError(
      'CART_TOTAL_TOO_LARGE',
      `subtotalMinor ${subtotalMinor} or totalMinor ${totalMinor} exceeds ${MAX_AMOUNT_MINOR}`,
      {values: {limit: formatMoney(MAX_AMOUNT_MINOR)}},
    );
  }
}
