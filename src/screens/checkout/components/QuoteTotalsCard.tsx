import {formatMoney} from '@gallihaat/models/money';
import type {QuoteTotals} from '@gallihaat/models/quote';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountRow} from '../../../components/AmountRow';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {OfferHint} from '../../../components/cart/OfferHint';
import {useFormatters} from '../../../hooks/useFormatters';

interface QuoteTotalsCardProps {
  totals: QuoteTotals;
  isEstimate: boolean;
  requestLineCount: number;
}

const ROW_CLASS = 'flex-row flex-wrap items-center justify-between gap-x-3';

export function QuoteTotalsCard({
  totals,
  isEstimate,
  requestLineCount,
}: QuoteTotalsCardProps): React.JSX.Element {
  const {t} = useTranslation('checkout');
  const {formatDiscount} = useFormatters();

  return (
    <Card className="">
      <View className="gap-1 px-4 py-3">
        <AmountRow label={t('bill.subtotal')} amountMinor={totals.subtotalMinor} />
        {totals.offer && (
          <View className={ROW_CLASS}>
            <AppText tone="success">
              {t('bill.offer', {discount: formatDiscount(totals.offer)})}
            </AppText>
            <AppText testID="cart-discount" variant="strong" tone="success">
              {formatMoney(-totals.discountMinor)}
            </AppText>
          </View>
        )}
        <View className={`${ROW_CLASS} mt-1 border-t border-border pt-1`}>
          <AppText variant="heading">{t(isEstimate ? 'bill.estimate' : 'bill.total')}</AppText>
          <AppText testID="cart-total" variant="total">
            {formatMoney(totals.totalMinor)}
          </AppText>
        </View>
        {requestLineCount > 0 && (
          <AppText variant="secondary" tone="warning">
            {t('bill.requestLines', {count: requestLineCount})}
          </AppText>
        )}
      </View>
      {totals.nextOffer && <OfferHint {...totals.nextOffer} />}
    </Card>
  );
}
