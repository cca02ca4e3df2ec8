import type {SalesTotals} from '@gallihaat/models/dashboard';
import {formatMoney} from '@gallihaat/models/money';
import {useTranslation} from 'react-i18next';

/** Returns a function that builds a screen reader's label: `Last 7 days: ₹450, 3 orders`. */
export function useSalesDescription(): (periodLabel: string, totals: SalesTotals) => string {
  const {t} = useTranslation('dashboard');
  return (periodLabel, {salesMinor, orderCount}) =>
    `${periodLabel}: ${formatMoney(salesMinor)}, ${t('orderCount', {count: orderCount})}`;
}
