import type {StoreItem} from '@gallihaat/models/storeItem';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useCurrentUser} from '../../context/currentUserContext';
import {useCopyText} from '../../hooks/useCopyText';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {useGetStoreQuery} from '../../services/storesApi';
import {CardItemsSheet} from './components/CardItemsSheet';
import {CardPreview, listPhotoUrls} from './components/CardPreview';
import {useInitialCardItems} from './useInitialCardItems';

export function ShareCatalogScreen({route}: StackScreenProps<'ShareCatalog'>): React.JSX.Element {
  const {storeId, itemIds} = route.params;
  const {t} = useTranslation('sharing');
  const copyText = useCopyText();
  const isOwner = useCurrentUser().storeId === storeId;
  const storeQuery = useGetStoreQuery(storeId);
  const initialItemsQuery = useInitialCardItems(storeId, itemIds);
  const [pickedItems, setPickedItems] = useState<StoreItem[] | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const items = pickedItems ?? initialItemsQuery.currentData ?? [];
  const shareUrl = storeQuery.currentData?.shareUrl;

  return (
    <Screen
      title={isOwner ? t('ownerTitle') : t('buyerTitle')}
      actions={
        shareUrl
          ? [{icon: 'link-variant', label: t('copyLink'), onPress: () => copyText(shareUrl)}]
          : []
      }>
      <QueryView query={storeQuery}>
        {store => (
          <CardPreview
            key={[items.length, ...listPhotoUrls(store, items)].join()}
            store={store}
            items={items}
            isFetching={storeQuery.isFetching || (!pickedItems && initialItemsQuery.isFetching)}
            itemsError={pickedItems ? undefined : initialItemsQuery.error}
            onRetry={initialItemsQuery.refetch}
            onPickItems={() => setIsPickerOpen(true)}
          />
        )}
      </QueryView>
      {isPickerOpen && (
        <CardItemsSheet
          storeId={storeId}
          initialItems={items}
          onConfirm={setPickedItems}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
