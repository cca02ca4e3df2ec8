import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PostFeed} from '../../components/posts/PostFeed';
import {Screen} from '../../components/Screen';
import {useCurrentUser} from '../../context/currentUserContext';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {useListStorePostsInfiniteQuery} from '../../services/postsApi';
import {useGetStoreQuery} from '../../services/storesApi';
import {ValidOffersCard} from './components/ValidOffersCard';

export function StoreFeedScreen({
  navigation,
  route,
}: StackScreenProps<'StoreFeed'>): React.JSX.Element {
  const {storeId} = route.params;
  const {t} = useTranslation(['posts', 'common']);
  const isOwner = useCurrentUser().storeId === storeId;
  const storeQuery = useGetStoreQuery(storeId);
  const postsQuery = useListStorePostsInfiniteQuery(storeId);
  const store = storeQuery.currentData;

  const emptyState = isOwner ? (
    <EmptyState
      icon="bullhorn-outline"
      title={t('storeFeed.ownerEmptyTitle')}
      message={t('storeFeed.ownerEmpty')}
    />
  ) : (
    <EmptyState
      icon="bullhorn-outline"
      message={t('storeFeed.empty')}
      action={{
        label: t('storeFeed.openStore'),
        onPress: () => navigation.navigate('Storefront', {storeId}),
      }}
    />
  );

  return (
    <Screen title={t('common:drawer.storeFeed')} subtitle={store?.name}>
      <PostFeed
        query={postsQuery}
        header={isOwner && store?.offers.length ? <ValidOffersCard offers={store.offers} /> : null}
        emptyState={emptyState}
        onRefreshHeader={storeQuery.refetch}
        onCompose={isOwner ? () => navigation.navigate('PostComposer', {}) : undefined}
      />
    </Screen>
  );
}
