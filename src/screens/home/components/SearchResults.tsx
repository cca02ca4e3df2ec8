import type {SearchArea} from '@gallihaat/models/store';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {QueryFallback} from '../../../components/QueryFallback';
import {ScrollContent} from '../../../components/ScrollContent';
import {SectionTitle} from '../../../components/SectionTitle';
import {usePageItems} from '../../../hooks/usePageItems';
import {useListNearbyStoresInfiniteQuery} from '../../../services/storesApi';
import {NearbyItemResults} from './NearbyItemResults';
import {NearbyStoreRow} from './NearbyStoreRow';
import {WidenRadiusButton} from './WidenRadiusButton';

// Few enough that the items below start on the first screen.
const COLLAPSED_STORE_COUNT = 3;

type SearchProps = SearchArea & {query: string};

function StoreResults(search: SearchProps): React.JSX.Element | null {
  const {t} = useTranslation('home');
  const storesQuery = useListNearbyStoresInfiniteQuery(search);
  const stores = usePageItems(storesQuery);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!stores) {
    return <QueryFallback query={storesQuery} />;
  }
  if (stores.length === 0) {
    return null;
  }
  const visibleStores = isExpanded ? stores : stores.slice(0, COLLAPSED_STORE_COUNT);

  return (
    <>
      <SectionTitle title={t('search.stores')} />
      {visibleStores.map(store => (
        <NearbyStoreRow key={store.id} store={store} />
      ))}
      {(visibleStores.length < stores.length || storesQuery.hasNextPage) && (
        <AppButton
          variant="secondary"
          label={t('search.moreStores')}
          isLoading={storesQuery.isFetchingNextPage}
          onPress={isExpanded ? storesQuery.fetchNextPage : () => setIsExpanded(true)}
        />
      )}
    </>
  );
}

export function SearchResults(search: SearchProps): React.JSX.Element {
  return (
    <ScrollContent>
      <StoreResults {...search} />
      <NearbyItemResults {...search} />
      <WidenRadiusButton variant="text" />
    </ScrollContent>
  );
}
