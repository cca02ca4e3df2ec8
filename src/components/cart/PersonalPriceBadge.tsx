import {formatMoney} from '@gallihaat/models/money';
import type {QuoteLine} from '@gallihaat/models/quote';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from '../AppText';
import {StatusBadge} from '../StatusBadge';

type PersonalPrice = Pick<QuoteLine, 'priceSource' | 'priceExpiresAt' | 'listPriceMinor'>;

/** Marks a custom or agreed price, beside the list price that it replaces. */
export function PersonalPriceBadge({
  priceSource,
  priceExpiresAt,
  listPriceMinor,
}: PersonalPrice): React.JSX.Element | null {
  const {t} = useTranslation('checkout');
  const {formatDate} = useFormatters();
  if (priceSource === 'list' || listPriceMinor === null) {
    return null;
  }
  const listPrice = formatMoney(listPriceMinor);
  const label = priceExpiresAt
    ? t('price.agreedUntil', {time: formatDate(priceExpiresAt, 'dayMonthTime')})
    : t('price.yours');

  return (
    <View className="flex-row items-center gap-2">
      <StatusBadge tone="success" label={label} />
      <AppText
        variant="secondary"
        tone="muted"
        aria-label={t('price.list', {price: listPrice})}
        className="line-through">
        {listPrice}
      </AppText>
    </View>
  );
}
