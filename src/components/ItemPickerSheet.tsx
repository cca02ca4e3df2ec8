import type {StoreItem} from '@gallihaat/models/storeItem';
import {memo, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../hooks/useFormatters';
import {useListItemsInfiniteQuery} from '../services/itemsApi';
import {ITEM_CATEGORY_ICONS} from '../utils/categoryIcons';
import {EmptyState} from './EmptyState';
import {PaginatedList} from './PaginatedList';
import {RowCard} from './RowCard';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';
import {StatusBadge} from './StatusBadge';
import {Thumbnail} from './Thumbnail';

interface ItemPickerSheetProps extends PropsWithChildren {
  storeId: string;
  title?: string;
  /** The sheet stays open; the caller closes it or opens a child sheet over it. */
  onPick: (item: StoreItem) => void;
  onClose: () => void;
}

const ItemOption = memo(function ItemOptionRow({
  item,
  onPick,
}: Pick<ItemPickerSheetProps, 'onPick'> & {item: StoreItem}): React.JSX.Element {
  const {t} = useTranslation('catalog');
  const {formatUnitPrice} = useFormatters();
  return (
    <RowCard
      title={item.name}
      subtitle={formatUnitPrice(item.resolvedPriceMinor, item.unit)}
      leading={<Thumbnail photoUrl={item.photoUrl} icon={ITEM_CATEGORY_ICONS[item.category]} />}
      trailing={item.inStock ? undefined : <StatusBadge tone="danger" label={t('outOfStock')} />}
      onPress={() => onPick(item)}
    />
  );
});

export function ItemPickerSheet({
  storeId,
  title,
  onPick,
  onClose,
  children,
}: ItemPickerSheetProps): React.JSX.Element {
  const {t} = useTranslation('catalog');
  const [query, setQuery] = useState('');
  const itemsQuery = useListItemsInfiniteQuery({storeId, query: query || undefined});

  return (
    <Sheet hasList title={title ?? t('picker.title')} onClose={onClose}>
      <View className="px-4">
        <SearchField label={t('searchItems')} onQueryChange={setQuery} />
      </View>
      <PaginatedList
        query={itemsQuery}
        keyExtractor={item => item.id}
        renderItem={({item}) => <ItemOption item={item} onPick={onPick} />}
        emptyState={
          <EmptyState icon="magnify" message={query ? t('noMatch', {query}) : t('picker.empty')} />
        }
      />
      {children}
    </Sheet>
  );
}
