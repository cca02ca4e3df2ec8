import type {ItemCategory} from '@gallihaat/models/categories';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AlertBanner} from '../../components/AlertBanner';
import {AppButton} from '../../components/AppButton';
import type {IconAction} from '../../components/IconButton';
import {QueryFallback} from '../../components/QueryFallback';
import {ReportSheet} from '../../components/ReportSheet';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useCurrentUser} from '../../context/currentUserContext';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {isRefusal} from '../../services/requestFailure';
import {useGetStoreQuery} from '../../services/storesApi';
import {CartBar} from './components/CartBar';
import {CategoryFilter} from './components/CategoryFilter';
import {RequestItemSheet} from './components/RequestItemSheet';
import {StoreCatalog} from './components/StoreCatalog';
import {StoreCover} from './components/StoreCover';
import {StoreFeedPreview} from './components/StoreFeedPreview';

export function StorefrontScreen({
  navigation,
  route,
}: StackScreenProps<'Storefront'>): React.JSX.Element {
  const {storeId} = route.params;
  const {t} = useTranslation(['storefront', 'moderation']);
  const user = useCurrentUser();
  const storeQuery = useGetStoreQuery(storeId);
  const [query, setQuery] = useState(route.params.query ?? '');
  const [category, setCategory] = useState<ItemCategory | null>(null);
  /** The initial text of the request sheet, which is closed while this is undefined. */
  const [requestText, setRequestText] = useState(route.params.requestText);
  const [isReporting, setIsReporting] = useState(false);
  const store = storeQuery.currentData;
  const isOwner = user.storeId === storeId;

  if (isRefusal(storeQuery.error)) {
    return (
      <Screen title={t('title')}>
        <QueryFallback query={storeQuery} />
      </Screen>
    );
  }

  const chatAction: IconAction = {
    icon: 'chat-outline',
    label: t('chat'),
    onPress: () => navigation.navigate('Thread', {storeId, buyerId: user.id}),
  };
  const shareAction: IconAction = {
    icon: 'share-variant-outline',
    label: t('share'),
    onPress: () => navigation.navigate('ShareCatalog', {storeId}),
  };
  const reportAction: IconAction = {
    icon: 'flag-outline',
    label: t('moderation:report.titles.store'),
    onPress: () => setIsReporting(true),
  };

  // No part waits for the store, so that every request of the page starts at once.
  const header = (
    <View className="-mb-2 gap-2">
      {isOwner && <AlertBanner tone="accent" icon="eye-outline" message={t('ownerPreview')} />}
      <StoreCover storeQuery={storeQuery} />
      <StoreFeedPreview storeId={storeId} />
      {!isOwner && (
        <View className="flex-row flex-wrap gap-2">
          <AppButton
            variant="secondary"
            icon="basket-plus-outline"
            label={t('request.open')}
            onPress={() => setRequestText('')}
            className="grow"
          />
          <AppButton
            variant="secondary"
            icon="clipboard-list-outline"
            label={t('pasteList')}
            onPress={() => navigation.navigate('ShoppingList', {storeId})}
            className="grow"
          />
        </View>
      )}
      <CategoryFilter storeId={storeId} value={category} onChange={setCategory} />
    </View>
  );

  return (
    <Screen
      title={store?.name ?? t('title')}
      actions={isOwner ? [shareAction] : [chatAction, shareAction, reportAction]}>
      <View className="border-b border-border bg-surface px-4 py-2">
        <SearchField
          label={t('search')}
          initialQuery={route.params.query}
          onQueryChange={setQuery}
        />
      </View>
      <StoreCatalog
        filters={query ? {storeId, query} : {storeId, category: category ?? undefined}}
        header={query ? null : header}
        isReadOnly={isOwner}
        onRequestItem={setRequestText}
      />
      <CartBar storeId={storeId} offers={store?.offers} />
      {requestText !== undefined && !isOwner && (
        <RequestItemSheet
          storeId={storeId}
          storeCategory={store?.category}
          initialText={requestText}
          onClose={() => setRequestText(undefined)}
        />
      )}
      {isReporting && store && (
        <ReportSheet
          targetType="store"
          targetId={storeId}
          author={{id: store.ownerId, name: store.name}}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Screen>
  );
}
