import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {PaginatedList} from '../../../components/PaginatedList';
import {useAppDispatch} from '../../../hooks/reduxHooks';
import {usePageItems} from '../../../hooks/usePageItems';
import {api} from '../../../services/api';
import {useListItemsInfiniteQuery, type ItemListArguments} from '../../../services/itemsApi';
import {StoreItemRow} from './StoreItemRow';

interface StoreCatalogProps {
  filters: ItemListArguments;
  header: ReactElement | null;
  isReadOnly: boolean;
  onRequestItem: (text: string) => void;
}

export function StoreCatalog({
  filters,
  header,
  isReadOnly,
  onRequestItem,
}: StoreCatalogProps): React.JSX.Element {
  const {t} = useTranslation('storefront');
  const dispatch = useAppDispatch();
  const itemsQuery = useListItemsInfiniteQuery(filters);
  const items = usePageItems(itemsQuery);
  const {query} = filters;

  function refreshPage(): unknown {
    dispatch(api.util.invalidateTags(['Store', 'Item', 'Post', 'Quote']));
    return itemsQuery.refetch();
  }

  const emptyState = query ? (
    <EmptyState
      icon="magnify"
      message={t('empty.noMatch', {query})}
      action={
        isReadOnly ? undefined : {label: t('request.open'), onPress: () => onRequestItem(query)}
      }
    />
  ) : (
    <EmptyState icon="basket-outline" message={t(isReadOnly ? 'empty.owner' : 'empty.buyer')} />
  );

  return (
    <PaginatedList
      query={{...itemsQuery, refetch: refreshPage}}
      hasFloatingControl
      ListHeaderComponent={header}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => (
        <StoreItemRow
          item={item}
          isReadOnly={isReadOnly}
          hasCategoryTitle={!query && items?.[index - 1]?.category !== item.category}
        />
      )}
      emptyState={emptyState}
    />
  );
}
