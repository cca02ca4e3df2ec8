import type {NearbyStore} from '@gallihaat/models/store';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {StatusBadge} from '../../../components/StatusBadge';
import {StoreStatusBadge} from '../../../components/StoreStatusBadge';
import {Thumbnail} from '../../../components/Thumbnail';
import {selectCart} from '../../../features/cartsSlice';
import {useAppSelector} from '../../../hooks/reduxHooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {STORE_CATEGORY_ICONS} from '../../../utils/categoryIcons';

function getFulfilmentKey(store: NearbyStore): 'delivers' | 'pickupOrCourier' | 'pickupOnly' {
  if (store.isDeliveryAvailable) {
    return 'delivers';
  }
  return store.shipsByCourier ? 'pickupOrCourier' : 'pickupOnly';
}

export const NearbyStoreRow = memo(function NearbyStoreRowContent({
  store,
}: {
  store: NearbyStore;
}): React.JSX.Element {
  const {t} = useTranslation(['home', 'terms']);
  const {formatDistance, formatOffer} = useFormatters();
  const navigation = useNavigation();
  const cartLineCount = useAppSelector(state => selectCart(state, store.id).lines.length);
  const categoryLabel = t(`terms:storeCategories.${store.category}`);
  const latestOffer = store.offers[store.offers.length - 1];

  return (
    <Card
      className="flex-row items-center gap-3 px-3 py-2.5"
      onPress={() => navigation.navigate('Storefront', {storeId: store.id})}>
      <Thumbnail
        photoUrl={store.photoUrl}
        icon={STORE_CATEGORY_ICONS[store.category]}
        iconSize={30}
        className="h-16 w-16 rounded-control"
      />
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <AppText variant="heading" numberOfLines={2} className="flex-1">
            {store.name}
          </AppText>
          <AppText variant="strong" tone="muted">
            {formatDistance(store.distanceKm)}
          </AppText>
        </View>
        <AppText variant="secondary" tone="muted">
          {`${categoryLabel} · ${t(`fulfilment.${getFulfilmentKey(store)}`)}`}
        </AppText>
        <View className="mt-1 flex-row flex-wrap gap-1">
          <StoreStatusBadge store={store} />
          {cartLineCount > 0 && (
            <StatusBadge
              tone="foreground"
              icon="cart-outline"
              label={t('inCart', {cartLineCount})}
            />
          )}
          {latestOffer && (
            <StatusBadge tone="accent" icon="sale" label={formatOffer(latestOffer)} />
          )}
        </View>
      </View>
    </Card>
  );
});
