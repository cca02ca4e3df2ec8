import {formatMoney} from '@gallihaat/models/money';
import type {QuoteChange} from '@gallihaat/models/quoteDiff';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AlertBanner} from '../../../components/AlertBanner';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {SectionTitle} from '../../../components/SectionTitle';
import {Sheet} from '../../../components/Sheet';
import type {OrderRefusal} from '../useOrderSubmission';

function QuoteChangeRow({change}: {change: QuoteChange}): React.JSX.Element {
  const {t} = useTranslation('checkout');
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <AppText variant="heading" className="shrink">
        {'name' in change ? change.name : t(`bill.${change.kind}`)}
      </AppText>
      {change.kind === 'unavailable' ? (
        <AppText tone="danger" className="shrink">
          {t(`unavailable.${change.reason}`)}
        </AppText>
      ) : (
        <AppText className="shrink">
          {t('price.changed', {
            previous: formatMoney(change.previousMinor),
            current: formatMoney(change.currentMinor),
          })}
        </AppText>
      )}
    </View>
  );
}

/** Says why the order was not placed, and what changed since the buyer saw the total. */
export function RefusalSheet({
  message,
  quoteDiff,
  onClose,
}: OrderRefusal & {onClose: () => void}): React.JSX.Element {
  const {t} = useTranslation('checkout');
  return (
    <Sheet title={t('refusal.title')} onClose={onClose}>
      <AlertBanner tone="warning" message={message} />
      {quoteDiff.length > 0 && <SectionTitle title={t('refusal.changes')} />}
      {quoteDiff.map((change, index) => (
        <QuoteChangeRow key={index} change={change} />
      ))}
      <AppButton label={t('refusal.review')} onPress={onClose} />
    </Sheet>
  );
}
