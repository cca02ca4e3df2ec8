import type {NearbyItemFilter} from '@gallihaat/models/itemSearch';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {IconTile} from '../../../components/IconTile';
import {QueryFallback} from '../../../components/QueryFallback';
import {SectionTitle} from '../../../components/SectionTitle';
import {usePageItems} from '../../../hooks/usePageItems';
import {useSearchNearbyItemsInfiniteQuery} from '../../../services/itemSearchApi';
import {NearbyItemRow} from './NearbyItemRow';
import {RequestStoreSheet} from './RequestStoreSheet';

function ItemRequestCard(filter: NearbyItemFilter): React.JSX.Element {
  const {t} = useTranslation('catalog');
  const [isChoosingStore, setIsChoosingStore] = useState(false);

  function openStoreSheet(): void {
    Keyboard.dismiss();
    setIsChoosingStore(true);
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon="basket-plus-outline" />
        <AppText className="flex-1">
          {t('nearby.noMatch', {query: filter.query, radiusKm: filter.radiusKm})}
        </AppText>
      </View>
      <AppButton variant="secondary" label={t('nearby.request')} onPress={openStoreSheet} />
      {isChoosingStore && (
        <RequestStoreSheet {...filter} onClose={() => setIsChoosingStore(false)} />
      )}
    </Card>
  );
}

/** A section inside Home's list, so it pages by a button and not by scrolling. */
export function NearbyItemResults(filter: NearbyItemFilter): React.JSX.Element {
  const {t} = useTranslation('catalog');
  const itemsQuery = useSearchNearbyItemsInfiniteQuery(filter);
  const items = usePageItems(itemsQuery);

  return (
    <View className="gap-3">
      <SectionTitle title={t('nearby.title')} />
      {items?.map(item => (
        <NearbyItemRow key={item.id} item={item} />
      ))}
      {items?.length === 0 && <ItemRequestCard {...filter} />}
      {items ? (
        <ErrorBanner error={itemsQuery.error} onRetry={itemsQuery.refetch} />
      ) : (
        <QueryFallback query={itemsQuery} />
      )}
      {items && itemsQuery.hasNextPage && !itemsQuery.error && (
        <AppButton
          variant="secondary"
          label={t('nearby.more')}
          isLoading={itemsQuery.isFetching}
          onPress={itemsQuery.fetchNextPage}
        />
      )}
    </View>
  );
}
