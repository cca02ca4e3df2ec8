import {calculateDistanceKm} from '@gallihaat/models/geo';
import {isWithinDeliveryRadius, type Store} from '@gallihaat/models/store';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {Icon} from '../../../components/Icon';
import type {QueryResult} from '../../../components/QueryFallback';
import {StatusBadge} from '../../../components/StatusBadge';
import {StoreStatusBadge} from '../../../components/StoreStatusBadge';
import {useCurrentUser} from '../../../context/currentUserContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {STORE_CATEGORY_ICONS} from '../../../utils/categoryIcons';
import {StoreDetailsSheet} from './StoreDetailsSheet';

export function StoreCover({storeQuery}: {storeQuery: QueryResult<Store>}): React.JSX.Element {
  const {t} = useTranslation(['storefront', 'terms']);
  const user = useCurrentUser();
  const {formatDistance, formatOffer} = useFormatters();
  const [isShowingDetails, setIsShowingDetails] = useState(false);
  const store = storeQuery.currentData;

  if (!store) {
    return storeQuery.error ? (
      <ErrorBanner error={storeQuery.error} onRetry={storeQuery.refetch} />
    ) : (
      <View className="h-48 rounded-card bg-surface-raised" />
    );
  }
  const distanceKm = calculateDistanceKm(user, store);
  const isDeliveryAvailable = isWithinDeliveryRadius(store, distanceKm);

  return (
    <Card className="">
      <View
        aria-hidden
        className={`items-center justify-center bg-accent/10 ${store.photoUrl ? 'h-28' : 'h-16'}`}>
        <Icon name={STORE_CATEGORY_ICONS[store.category]} size={36} tone="accent" />
        {store.photoUrl !== null && (
          <Image
            source={{uri: store.photoUrl}}
            resizeMode="cover"
            className="absolute h-full w-full"
          />
        )}
      </View>
      <View className="gap-2 px-4 pb-3 pt-2">
        <View className="flex-row items-center">
          <View className="flex-1">
            <AppText variant="title">{store.name}</AppText>
            <AppText variant="secondary" tone="muted">
              {t('cover.summary', {
                category: t(`terms:storeCategories.${store.category}`),
                distance: formatDistance(distanceKm),
              })}
            </AppText>
          </View>
          <AppButton
            variant="text"
            icon="clock-outline"
            label={t('cover.hours')}
            accessibilityLabel={t('details.title')}
            onPress={() => setIsShowingDetails(true)}
            className="-mr-3 max-w-[40%]"
          />
        </View>
        <View className="flex-row flex-wrap gap-2">
          <StoreStatusBadge store={store} />
          <StatusBadge
            tone={isDeliveryAvailable ? 'accent' : 'foreground'}
            icon={isDeliveryAvailable ? 'moped-outline' : 'walk'}
            label={t(isDeliveryAvailable ? 'cover.delivers' : 'cover.pickupOnly')}
          />
          {store.shipsByCourier && (
            <StatusBadge
              tone="accent"
              icon="truck-outline"
              label={t('terms:fulfilments.courier')}
            />
          )}
          {store.offers.map(offer => (
            <StatusBadge key={offer.id} tone="success" icon="sale" label={formatOffer(offer)} />
          ))}
        </View>
      </View>
      {isShowingDetails && (
        <StoreDetailsSheet store={store} onClose={() => setIsShowingDetails(false)} />
      )}
    </Card>
  );
}
