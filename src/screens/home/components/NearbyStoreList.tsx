import type {NearbyStoreFilter} from '@gallihaat/models/store';
import {View} from 'react-native';
import {PaginatedList} from '../../../components/PaginatedList';
import {useListNearbyStoresInfiniteQuery} from '../../../services/storesApi';
import {NearbyStoreRow} from './NearbyStoreRow';
import {NoStoresState} from './NoStoresState';
import {OpenStoreCard} from './OpenStoreCard';

const MAX_ROWS_BEFORE_PROMPT = 6;

export function NearbyStoreList({filter}: {filter: NearbyStoreFilter}): React.JSX.Element {
  const storesQuery = useListNearbyStoresInfiniteQuery(filter);
  const firstPageCount = storesQuery.currentData?.pages[0]?.items.length ?? 0;
  const promptIndex = Math.min(MAX_ROWS_BEFORE_PROMPT, firstPageCount) - 1;

  return (
    <PaginatedList
      // Another filter is another list, which starts at the top.
      key={JSON.stringify(filter)}
      query={storesQuery}
      contentContainerClassName="grow gap-2 px-4 pb-4 pt-1"
      keyExtractor={store => store.id}
      renderItem={({item, index}) => (
        <View className="gap-2">
          <NearbyStoreRow store={item} />
          {index === promptIndex && <OpenStoreCard />}
        </View>
      )}
      emptyState={<NoStoresState />}
    />
  );
}
