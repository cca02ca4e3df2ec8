import type {NearbyItemFilter} from '@gallihaat/models/itemSearch';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {PaginatedList} from '../../../components/PaginatedList';
import {RowCard} from '../../../components/RowCard';
import {Sheet} from '../../../components/Sheet';
import {StoreStatusBadge} from '../../../components/StoreStatusBadge';
import {Thumbnail} from '../../../components/Thumbnail';
import {useFormatters} from '../../../hooks/useFormatters';
import {useListNearbyStoresInfiniteQuery} from '../../../services/storesApi';
import {STORE_CATEGORY_ICONS} from '../../../utils/categoryIcons';

/** Picks the nearby store from which to request `query`. */
export function RequestStoreSheet({
  query,
  onClose,
  ...searchArea
}: NearbyItemFilter & {onClose: () => void}): React.JSX.Element {
  const {t} = useTranslation(['catalog', 'terms']);
  const {formatDistance} = useFormatters();
  const navigation = useNavigation();
  const storesQuery = useListNearbyStoresInfiniteQuery(searchArea);

  function requestFromStore(storeId: string): void {
    onClose();
    navigation.navigate('Storefront', {storeId, requestText: query});
  }

  return (
    <Sheet hasList title={t('nearby.chooseStore')} onClose={onClose}>
      <PaginatedList
        query={storesQuery}
        keyExtractor={store => store.id}
        renderItem={({item: store}) => (
          <RowCard
            title={store.name}
            subtitle={`${formatDistance(store.distanceKm)} · ${t(`terms:storeCategories.${store.category}`)}`}
            leading={
              <Thumbnail photoUrl={store.photoUrl} icon={STORE_CATEGORY_ICONS[store.category]} />
            }
            onPress={() => requestFromStore(store.id)}>
            <View className="flex-row">
              <StoreStatusBadge store={store} />
            </View>
          </RowCard>
        )}
        emptyState={
          <EmptyState
            icon="storefront-outline"
            message={t('nearby.noStores', {radiusKm: searchArea.radiusKm})}
          />
        }
      />
    </Sheet>
  );
}
