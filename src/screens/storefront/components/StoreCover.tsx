import {calculateDistanceKm} from '@gallihaat/models/geo';
import {isWithinDeliveryRadius, type Store} from '@gallihaat/models/store';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {IconButton} from '../../../components/IconButton';
import {StatusBadge} from '../../../components/StatusBadge';
import {StoreStatusBadge} from '../../../components/StoreStatusBadge';
import {Thumbnail} from '../../../components/Thumbnail';
import {useCurrentUser} from '../../../context/currentUserContext';
import {useFormatters} from '../../../hooks/useFormatters';
import type {QueryResult} from '../../../services/queryResult';
import {STORE_CATEGORY_ICONS} from '../../../utils/categoryIcons';
import {StoreDetailsSheet} from './StoreDetailsSheet';

// In a shorter window a full-width photo would push the first items off the screen.
const MIN_BANNER_WINDOW_HEIGHT = 780;

export function StoreCover({storeQuery}: {storeQuery: QueryResult<Store>}): React.JSX.Element {
  const {t} = useTranslation(['storefront', 'terms']);
  const user = useCurrentUser();
  const {formatDistance, formatOffer} = useFormatters();
  const {height: windowHeight} = useWindowDimensions();
  const [isShowingDetails, setIsShowingDetails] = useState(false);
  const store = storeQuery.currentData;

  if (!store) {
    return storeQuery.error ? (
      <ErrorBanner error={storeQuery.error} onRetry={storeQuery.refetch} />
    ) : (
      <View className="h-28 rounded-card bg-surface-raised" />
    );
  }
  const distanceKm = calculateDistanceKm(user, store);
  const isDeliveryAvailable = isWithinDeliveryRadius(store, distanceKm);
  const bannerUrl = windowHeight >= MIN_BANNER_WINDOW_HEIGHT ? store.photoUrl : null;

  return (
    <Card className="">
      {bannerUrl !== null && (
        <View aria-hidden className="h-32 bg-accent/10">
          <Image source={{uri: bannerUrl}} resizeMode="cover" className="absolute h-full w-full" />
        </View>
      )}
      <View className="gap-2 p-3">
        <View className="flex-row items-center gap-3">
          {bannerUrl === null && (
            <Thumbnail photoUrl={store.photoUrl} icon={STORE_CATEGORY_ICONS[store.category]} />
          )}
          <View className="flex-1">
            <AppText variant="heading">{store.name}</AppText>
            <AppText variant="secondary" tone="muted">
              {t('cover.summary', {
                category: t(`terms:storeCategories.${store.category}`),
                distance: formatDistance(distanceKm),
              })}
            </AppText>
          </View>
          <View className="-mx-2">
            <IconButton
              icon="store-clock-outline"
              label={t('details.title')}
              onPress={() => setIsShowingDetails(true)}
            />
          </View>
        </View>
        <View className="flex-row flex-wrap gap-1">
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
