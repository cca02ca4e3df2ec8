import type {Offer} from '@gallihaat/models/offer';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {OfferHint} from '../../../components/cart/OfferHint';
import {TotalActionRow} from '../../../components/cart/TotalActionRow';
import {selectCart} from '../../../features/cartsSlice';
import {useAppSelector} from '../../../hooks/reduxHooks';
import {useCartQuote} from '../../../hooks/useCartQuote';

interface CartBarProps {
  storeId: string;
  offers: Offer[] | undefined;
}

export function CartBar({storeId, offers}: CartBarProps): React.JSX.Element | null {
  const {t} = useTranslation(['storefront', 'checkout']);
  const navigation = useNavigation();
  const cart = useAppSelector(state => selectCart(state, storeId));
  const {query, totals} = useCartQuote(storeId, cart, offers);
  const {lines, pendingOrder} = cart;
  if (lines.length === 0) {
    return null;
  }

  return (
    <View className="absolute inset-x-3 bottom-3 rounded-card bg-surface shadow-lg shadow-black/40">
      <View className="overflow-hidden rounded-card border border-accent">
        {totals.nextOffer && <OfferHint {...totals.nextOffer} />}
        <View className="py-2 pl-4 pr-2">
          <TotalActionRow
            lines={lines}
            totalMinor={totals.totalMinor}
            isEstimate={query.error !== undefined}
            action={{
              icon: pendingOrder ? 'progress-clock' : 'cart-outline',
              label: pendingOrder
                ? t('checkout:pending.check')
                : t('viewCart', {lineCount: lines.length}),
              onPress: () => navigation.navigate('Cart', {storeId}),
            }}
          />
        </View>
      </View>
    </View>
  );
}
