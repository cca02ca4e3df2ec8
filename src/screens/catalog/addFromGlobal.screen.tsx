import {amountFieldSchema} from '@gallihaat/models/money';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {UnsavedChangesGuard} from '../../components/UnsavedChangesGuard';
import {useOwnStoreId} from '../../context/currentUserContext';
import {useShowToast} from '../../context/toastContext';
import {usePageItems} from '../../hooks/usePageItems';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {
  useCreateItemBatchMutation,
  useListStoreProductsInfiniteQuery,
} from '../../services/catalogApi';
import {AddItemSheet} from './components/AddItemSheet';
import {PriceEntryFooter} from './components/PriceEntryFooter';
import {PriceEntryList} from './components/PriceEntryList';
import {ProductPriceRow, type ProductEntry} from './components/ProductPriceRow';
import {useFocusOrder} from './useFocusOrder';
import {usePriceEntries} from './usePriceEntries';

export function AddFromGlobalScreen({
  navigation,
}: StackScreenProps<'AddFromGlobal'>): React.JSX.Element {
  const {t} = useTranslation('catalog');
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const storeId = useOwnStoreId();
  const [query, setQuery] = useState('');
  const [isAddingOwnItem, setIsAddingOwnItem] = useState(false);
  const productsQuery = useListStoreProductsInfiniteQuery({storeId, query: query || undefined});
  const focusOrder = useFocusOrder(usePageItems(productsQuery));
  const entries = usePriceEntries<ProductEntry>('addFromGlobal');
  const [createItemBatch, {error, isLoading, isSuccess}] = useCreateItemBatchMutation();
  const pricedEntries = Object.values(entries.entriesById).filter(entry => entry.priceText.trim());
  const count = pricedEntries.length;

  // Leaves after the render that switches UnsavedChangesGuard off.
  useEffect(() => {
    if (isSuccess && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isSuccess, navigation]);

  async function addItems(): Promise<void> {
    if (!entries.validateEntries()) {
      return;
    }
    const items = pricedEntries.map(({id, name, unit, priceText}) => ({
      globalProductId: id,
      name,
      unit,
      priceMinor: amountFieldSchema.parse(priceText),
    }));
    const result = await createItemBatch({storeId, items});
    if (!result.error) {
      showToast({tone: 'success', message: t('global.added', {count})});
    }
  }

  return (
    <Screen title={t('global.title')} subtitle={t('global.subtitle')}>
      <View className="px-4 pb-1 pt-3">
        <SearchField label={t('global.search')} onQueryChange={setQuery} />
      </View>
      <PriceEntryList
        query={productsQuery}
        renderItem={({item: product}) => (
          <ProductPriceRow
            product={product}
            entry={entries.entriesById[product.id]}
            isValidated={entries.isValidated}
            isSaving={isLoading}
            focusOrder={focusOrder}
            onChange={entries.setEntry}
          />
        )}
        emptyState={
          <EmptyState
            icon="magnify"
            message={t('global.noMatch', {query})}
            action={{
              label: t('global.addOwn'),
              variant: 'secondary',
              onPress: () => setIsAddingOwnItem(true),
            }}
          />
        }
      />
      {isAddingOwnItem && (
        <AddItemSheet storeId={storeId} name={query} onClose={() => setIsAddingOwnItem(false)} />
      )}
      <UnsavedChangesGuard isDirty={count > 0 && !isSuccess} />
      <PriceEntryFooter
        entries={entries}
        saveError={error}
        action={{
          label: count > 0 ? t('global.submit', {count}) : t('global.submitEmpty'),
          isDisabled: count === 0,
          isLoading,
          onPress: addItems,
        }}
      />
    </Screen>
  );
}
