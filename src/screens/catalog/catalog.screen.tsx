import type {StoreItem} from '@gallihaat/models/storeItem';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PaginatedList} from '../../components/PaginatedList';
import {Screen} from '../../components/Screen';
import {useOwnStoreId} from '../../context/currentUserContext';
import {AddItemSheet} from './components/AddItemSheet';
import {CatalogCard} from './components/CatalogCard';
import {CatalogEmptyState} from './components/CatalogEmptyState';
import {CatalogMenu} from './components/CatalogMenu';
import {CatalogSearchBar} from './components/CatalogSearchBar';
import {EditItemSheet} from './components/EditItemSheet';
import {sumCounts, useCatalogSearch} from './useCatalogSearch';

const ROWS_PER_SCREEN = 4;

export function CatalogScreen(): React.JSX.Element {
  const {t} = useTranslation(['catalog', 'common']);
  const navigation = useNavigation();
  const storeId = useOwnStoreId();
  const search = useCatalogSearch(storeId);
  const [isAdding, setIsAdding] = useState(false);
  const [editedItem, setEditedItem] = useState<StoreItem | null>(null);
  const itemCount = sumCounts(search.categoryCounts, 'itemCount');

  return (
    <Screen
      title={t('common:tabs.Catalog')}
      subtitle={itemCount > 0 ? t('itemCount', {count: itemCount}) : undefined}
      actions={[
        {
          icon: 'share-variant-outline',
          label: t('common:drawer.shareCatalog'),
          onPress: () => navigation.navigate('ShareCatalog', {storeId}),
        },
      ]}>
      <CatalogSearchBar search={search} />
      <PaginatedList
        key={search.listKey}
        query={search.itemsQuery}
        hasFloatingControl
        numColumns={2}
        columnWrapperClassName="-mx-1.5"
        initialNumToRender={ROWS_PER_SCREEN}
        maxToRenderPerBatch={ROWS_PER_SCREEN}
        keyExtractor={item => item.id}
        renderItem={({item}) => <CatalogCard item={item} onEdit={setEditedItem} />}
        emptyState={<CatalogEmptyState search={search} />}
      />
      {isAdding && <AddItemSheet storeId={storeId} onClose={() => setIsAdding(false)} />}
      {editedItem && <EditItemSheet item={editedItem} onClose={() => setEditedItem(null)} />}
      <CatalogMenu onAddItem={() => setIsAdding(true)} />
    </Screen>
  );
}
