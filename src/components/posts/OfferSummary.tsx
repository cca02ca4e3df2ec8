import type {Offer} from '@gallihaat/models/offer';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {TINT_CLASSES} from '../../utils/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

interface OfferSummaryProps extends PropsWithChildren {
  offer: Pick<Offer, 'kind' | 'value' | 'minOrderMinor' | 'expiresAt'>;
  hasEnded?: boolean;
}

/** An offer's terms and last day. `children` is a button at the end of the row. */
export function OfferSummary({
  offer,
  hasEnded = false,
  children,
}: OfferSummaryProps): React.JSX.Element {
  const {t} = useTranslation('posts');
  const {formatDate, formatOffer} = useFormatters();
  const tone = hasEnded ? 'foreground' : 'success';

  return (
    <View className={`flex-row items-center gap-2 rounded-control px-3 py-2 ${TINT_CLASSES[tone]}`}>
      <Icon name={hasEnded ? 'timer-off-outline' : 'sale'} size={28} tone={tone} />
      <View className="flex-1">
        <AppText variant="heading" className={hasEnded ? 'line-through' : ''}>
          {formatOffer(offer)}
        </AppText>
        <AppText variant="secondary">
          {hasEnded
            ? t('offer.ended')
            : t('offer.validUntil', {date: formatDate(offer.expiresAt, 'date')})}
        </AppText>
      </View>
      {children ? <View className="max-w-[40%]">{children}</View> : null}
    </View>
  );
}
