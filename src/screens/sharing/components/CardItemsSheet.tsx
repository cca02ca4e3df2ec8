import type {StoreItem} from '@gallihaat/models/storeItem';
import {memo, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {Icon} from '../../../components/Icon';
import {MenuRow} from '../../../components/MenuRow';
import {PaginatedList} from '../../../components/PaginatedList';
import {SearchField} from '../../../components/SearchField';
import {Sheet} from '../../../components/Sheet';
import {useFormatters} from '../../../hooks/useFormatters';
import {useListItemsInfiniteQuery} from '../../../services/itemsApi';
import {ITEM_CATEGORY_ICONS} from '../../../utils/categoryIcons';
import {MAX_CARD_ITEM_COUNT} from '../useInitialCardItems';

interface ItemCheckboxProps {
  item: StoreItem;
  isChecked: boolean;
  isCardFull: boolean;
  onToggle: (item: StoreItem) => void;
}

const ItemCheckbox = memo(function ItemCheckboxRow({
  item,
  isChecked,
  isCardFull,
  onToggle,
}: ItemCheckboxProps): React.JSX.Element {
  const {t} = useTranslation('catalog');
  const {formatUnitPrice} = useFormatters();
  return (
    <MenuRow
      role="checkbox"
      aria-checked={isChecked}
      icon={ITEM_CATEGORY_ICONS[item.category]}
      label={item.name}
      description={item.inStock ? formatUnitPrice(item.priceMinor, item.unit) : t('outOfStock')}
      isDisabled={!isChecked && (isCardFull || !item.inStock)}
      trailing={
        <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} tone="accent" />
      }
      onPress={() => onToggle(item)}
    />
  );
});

interface CardItemsSheetProps {
  storeId: string;
  initialItems: StoreItem[];
  onConfirm: (items: StoreItem[]) => void;
  onClose: () => void;
}

export function CardItemsSheet({
  storeId,
  initialItems,
  onConfirm,
  onClose,
}: CardItemsSheetProps): React.JSX.Element {
  const {t} = useTranslation(['sharing', 'catalog', 'common']);
  const [query, setQuery] = useState('');
  const [checkedItems, setCheckedItems] = useState(initialItems);
  const itemsQuery = useListItemsInfiniteQuery({storeId, query: query || undefined});

  const toggleItem = useCallback((item: StoreItem): void => {
    setCheckedItems(items =>
      items.some(({id}) => id === item.id)
        ? items.filter(({id}) => id !== item.id)
        : [...items, item],
    );
  }, []);

  function confirmItems(): void {
    onConfirm(checkedItems);
    onClose();
  }

  return (
    <Sheet
      hasList
      title={t('picker.title')}
      action={{label: t('common:done'), onPress: confirmItems}}
      onClose={onClose}>
      <View className="px-4">
        <SearchField label={t('catalog:searchItems')} onQueryChange={setQuery} />
        <View className="flex-row items-center">
          <AppText
            variant="secondary"
            tone="muted"
            accessibilityLiveRegion="polite"
            className="flex-1">
            {t('picker.count', {itemCount: checkedItems.length, limit: MAX_CARD_ITEM_COUNT})}
          </AppText>
          <AppButton
            variant="text"
            label={t('picker.clear')}
            isDisabled={checkedItems.length === 0}
            onPress={() => setCheckedItems([])}
          />
        </View>
      </View>
      <PaginatedList
        query={itemsQuery}
        keyExtractor={item => item.id}
        renderItem={({item}) => (
          <ItemCheckbox
            item={item}
            isChecked={checkedItems.some(({id}) => id === item.id)}
            isCardFull={checkedItems.length >= MAX_CARD_ITEM_COUNT}
            onToggle={toggleItem}
          />
        )}
        emptyState={
          <EmptyState
            icon="magnify"
            message={query ? t('catalog:noMatch', {query}) : t('picker.empty')}
          />
        }
      />
    </Sheet>
  );
}
