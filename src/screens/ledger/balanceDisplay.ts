import type {BalanceChange} from '@gallihaat/models/ledger';
import {formatMoney} from '@gallihaat/models/money';

export const BALANCE_TONES = {due: 'danger', advance: 'success', settled: 'foreground'} as const;
export const DIRECTION_TONES = {increase: 'danger', decrease: 'success'} as const;
export const DIRECTION_ICONS = {
  increase: 'arrow-top-right',
  decrease: 'arrow-bottom-left',
} as const;

/** `+₹300`, `−₹200` */
export function formatBalanceChange({direction, amountMinor}: BalanceChange): string {
  return `${direction === 'increase' ? '+' : '−'}${formatMoney(amountMinor)}`;
}
