import {formatMoney} from '@gallihaat/models/money';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {ITEM_CATEGORY_ICONS} from '../../utils/categoryIcons';
import {getCurrentLine, getLineAmounts, type QuotedLine} from '../../utils/quotedLines';
import {AppText} from '../AppText';
import {Thumbnail} from '../Thumbnail';
import {PersonalPriceBadge} from './PersonalPriceBadge';

// At the default text size. The total wraps under a name that would get less.
const MIN_NAME_WIDTH = 100;

interface LineSummaryProps extends PropsWithChildren<QuotedLine> {
  /** False where a stepper already shows the quantity. */
  hasQuantity?: boolean;
}

/** A line's picture, name, price and total. `children` go under the price. */
export function LineSummary({
  line,
  quoteLine,
  hasQuantity = true,
  children,
}: LineSummaryProps): React.JSX.Element {
  const {t} = useTranslation('checkout');
  const {fontScale} = useWindowDimensions();
  const {formatQuantity, formatUnitPrice} = useFormatters();
  const {
    name,
    unitPriceMinor,
    photoUrl = null,
    category = 'other',
  } = getCurrentLine({line, quoteLine});
  const {lineTotalMinor} = getLineAmounts({line, quoteLine});
  const priceText =
    unitPriceMinor === null ? t('price.pending') : formatUnitPrice(unitPriceMinor, line.unit);

  return (
    <View className="flex-row gap-3">
      <Thumbnail
        photoUrl={photoUrl}
        icon={line.storeItemId ? ITEM_CATEGORY_ICONS[category] : 'basket-plus-outline'}
        className="h-12 w-12 rounded-tile"
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap gap-x-2">
          <AppText
            variant="heading"
            className="flex-1"
            style={{minWidth: MIN_NAME_WIDTH * fontScale}}>
            {name}
          </AppText>
          {lineTotalMinor !== null && (
            <AppText variant="heading">{formatMoney(lineTotalMinor)}</AppText>
          )}
        </View>
        {quoteLine?.unavailableReason ? (
          <AppText variant="secondary" tone="danger">
            {t(`unavailable.${quoteLine.unavailableReason}`)}
          </AppText>
        ) : (
          <AppText variant="secondary" tone="muted">
            {hasQuantity ? `${formatQuantity(line.qty, line.unit)} · ${priceText}` : priceText}
          </AppText>
        )}
        {quoteLine && <PersonalPriceBadge {...quoteLine} />}
        {children}
      </View>
    </View>
  );
}
