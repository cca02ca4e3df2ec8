import {formatMoney} from '@gallihaat/models/money';
import {isLineUnpriced, type OrderLine} from '@gallihaat/models/order';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {StatusBadge} from '../../../components/StatusBadge';
import {useFormatters} from '../../../hooks/useFormatters';

export function LineNote({note}: {note: string}): React.JSX.Element | null {
  const {t} = useTranslation('orders');
  return note ? (
    <AppText variant="secondary" tone="warning">
      {t('lines.note', {note})}
    </AppText>
  ) : null;
}

/** What the buyer ordered, when the seller has changed its quantity or an existing price. */
function OriginalTerms({line}: {line: OrderLine}): React.JSX.Element | null {
  const {t} = useTranslation('orders');
  const {formatQuantity, formatUnitPrice} = useFormatters();
  const {originalQty: qty, originalUnit: unit, originalUnitPriceMinor: priceMinor} = line;
  if (qty === null || unit === null || line.isUnavailable) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-1">
      {(qty !== line.qty || unit !== line.unit) && (
        <StatusBadge
          tone="warning"
          label={t('lines.originalQuantity', {quantity: formatQuantity(qty, unit)})}
        />
      )}
      {priceMinor !== null && priceMinor !== line.unitPriceMinor && (
        <StatusBadge
          tone="warning"
          label={t('lines.originalPrice', {price: formatUnitPrice(priceMinor, unit)})}
        />
      )}
    </View>
  );
}

/** `children` go at the end of the row. */
export function LineRow({line, children}: PropsWithChildren<{line: OrderLine}>): React.JSX.Element {
  const {t} = useTranslation('orders');
  const {formatQuantity, formatUnitPrice} = useFormatters();

  return (
    <View className="flex-row items-center gap-2">
      <View className="min-w-[40%] flex-1">
        <AppText
          variant="strong"
          tone={line.isUnavailable ? 'muted' : 'foreground'}
          className={line.isUnavailable ? 'line-through' : ''}>
          {line.name}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-1">
          <AppText variant="heading" tone={line.isUnavailable ? 'muted' : 'accent'}>
            {formatQuantity(line.qty, line.unit)}
          </AppText>
          {line.unitPriceMinor !== null && !line.isUnavailable && (
            <AppText
              variant="secondary"
              tone="muted">{`× ${formatUnitPrice(line.unitPriceMinor, line.unit)}`}</AppText>
          )}
        </View>
        <OriginalTerms line={line} />
        <LineNote note={line.note} />
      </View>
      {line.isUnavailable && <StatusBadge label={t('lines.unavailable')} tone="danger" />}
      {isLineUnpriced(line) && <StatusBadge label={t('lines.unpriced')} tone="warning" />}
      {line.lineTotalMinor !== null && (
        <AppText variant="heading">{formatMoney(line.lineTotalMinor)}</AppText>
      )}
      {children}
    </View>
  );
}
