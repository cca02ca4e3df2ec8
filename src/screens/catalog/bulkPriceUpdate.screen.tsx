import {optionalAmountFieldSchema} from '@gallihaat/models/money';
import {deletedItemsSchema} from '@gallihaat/models/storeItem';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Screen} from '../../components/Screen';
import {UnsavedChangesGuard} from '../../components/UnsavedChangesGuard';
import {useOwnStoreId} from '../../context/currentUserContext';
import {usePageItems} from '../../hooks/usePageItems';
import {useUpdatePricesMutation} from '../../services/catalogApi';
import {isRefusal} from '../../services/requestFailure';
import {CatalogEmptyState} from './components/CatalogEmptyState';
import {CatalogSearchBar} from './components/CatalogSearchBar';
import {ItemPriceRow, type ItemEntry} from './components/ItemPriceRow';
import {PriceEntryFooter} from './components/PriceEntryFooter';
import {PriceEntryList} from './components/PriceEntryList';
import {PricesSavedSheet} from './components/PricesSavedSheet';
import {useCatalogSearch} from './useCatalogSearch';
import {useFocusOrder} from './useFocusOrder';
import {usePriceEntries} from './usePriceEntries';

export function BulkPriceUpdateScreen(): React.JSX.Element {
  const {t} = useTranslation(['catalog', 'common']);
  const isFocused = useIsFocused();
  const storeId = useOwnStoreId();
  const search = useCatalogSearch(storeId);
  const focusOrder = useFocusOrder(usePageItems(search.itemsQuery));
  const entries = usePriceEntries<ItemEntry>('bulkPriceUpdate');
  const [updatePrices, update] = useUpdatePricesMutation();
  const changedEntries = Object.values(entries.entriesById).filter(
    entry => entry.priceText.trim() || entry.inStock !== undefined,
  );
  const count = changedEntries.length;

  async function savePrices(): Promise<void> {
    if (!entries.validateEntries()) {
      return;
    }
    Keyboard.dismiss();
    const items = changedEntries.map(({id, priceText, inStock}) => ({
      id,
      priceMinor: optionalAmountFieldSchema.parse(priceText) ?? undefined,
      inStock,
    }));
    const {error} = await updatePrices({storeId, items});
    if (!error) {
      entries.removeEntries(items.map(item => item.id));
    } else if (isRefusal(error) && error.code === 'ITEMS_DELETED') {
      // A deleted item has no row in which the seller could clear its entry.
      entries.removeEntries(deletedItemsSchema.parse(error.details).itemIds);
    }
  }

  return (
    <Screen title={t('prices.title')} subtitle={t('prices.subtitle')}>
      <CatalogSearchBar search={search} />
      <PriceEntryList
        key={search.listKey}
        query={search.itemsQuery}
        renderItem={({item}) => (
          <ItemPriceRow
            item={item}
            entry={entries.entriesById[item.id]}
            isValidated={entries.isValidated}
            isSaving={update.isLoading}
            focusOrder={focusOrder}
            onChange={entries.setEntry}
          />
        )}
        emptyState={<CatalogEmptyState search={search} />}
      />
      {update.data && isFocused && <PricesSavedSheet storeId={storeId} items={update.data.items} />}
      <UnsavedChangesGuard isDirty={count > 0} />
      <PriceEntryFooter
        entries={entries}
        saveError={update.error}
        action={{
          label: count > 0 ? t('prices.submit', {count}) : t('common:save'),
          isDisabled: count === 0,
          isLoading: update.isLoading,
          onPress: savePrices,
        }}
      />
    </Screen>
  );
}
