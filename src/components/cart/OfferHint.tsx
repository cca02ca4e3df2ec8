import {formatMoney} from '@gallihaat/models/money';
import type {NextOffer} from '@gallihaat/models/quote';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText, MAX_CONTROL_FONT_SCALE} from '../AppText';
import {Icon} from '../Icon';

/** A strip across the edge of a card that says how much more unlocks an offer. */
export function OfferHint({offer, shortfallMinor}: NextOffer): React.JSX.Element {
  const {t} = useTranslation('checkout');
  const {formatDiscount} = useFormatters();
  return (
    <View className="flex-row items-center gap-2 bg-success/10 px-4 py-1">
      <Icon name="sale" size={16} tone="success" />
      <AppText variant="caption" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="flex-1">
        {t('bill.nextOffer', {
          amount: formatMoney(shortfallMinor),
          discount: formatDiscount(offer),
        })}
      </AppText>
    </View>
  );
}
