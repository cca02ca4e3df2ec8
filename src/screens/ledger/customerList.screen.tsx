import {CUSTOMER_SORTS, type Customer, type CustomerSort} from '@gallihaat/models/customer';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipGroup} from '../../components/ChipGroup';
import {EmptyState} from '../../components/EmptyState';
import {FloatingActionButton} from '../../components/FloatingActionButton';
import {PaginatedList} from '../../components/PaginatedList';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useOwnStoreId} from '../../context/currentUserContext';
import {useIsOnline} from '../../context/networkStatusContext';
import {useHasPendingLedgerWrite} from '../../hooks/useLedgerWrite';
import {
  useGetStoreBalanceSummaryQuery,
  useListCustomersInfiniteQuery,
} from '../../services/ledgerApi';
import {BalanceSummaryCard} from './components/BalanceSummaryCard';
import {CustomerRow} from './components/CustomerRow';
import {NewCustomerSheet} from './components/NewCustomerSheet';
import {UnconfirmedWriteBanner} from './components/UnconfirmedWriteBanner';
import {useScrollToTopOnWrite} from './useScrollToTopOnWrite';

export function CustomerListScreen(): React.JSX.Element {
  const {t} = useTranslation(['ledger', 'common']);
  const listRef = useScrollToTopOnWrite<Customer>();
  const navigation = useNavigation();
  const storeId = useOwnStoreId();
  const isOnline = useIsOnline();
  const hasPendingWrite = useHasPendingLedgerWrite();
  const [query, setQuery] = useState('');
  const [sort, setSort] = useState<CustomerSort>('activity');
  const [isAdding, setIsAdding] = useState(false);
  const summaryQuery = useGetStoreBalanceSummaryQuery(storeId);
  const customersQuery = useListCustomersInfiniteQuery({storeId, sort, query: query || undefined});
  const hasNoCustomers = !query && customersQuery.currentData?.pages[0]?.items.length === 0;

  const openLedger = useCallback(
    (customer: Customer) => navigation.navigate('CustomerLedger', {customerId: customer.id}),
    [navigation],
  );

  const summaryAndFilters = (
    <>
      {summaryQuery.currentData && !query && (
        <BalanceSummaryCard summary={summaryQuery.currentData} viewerRole="seller" />
      )}
      <SearchField label={t('customers.search')} onQueryChange={setQuery} />
      <View className="-my-1.5">
        <ChipGroup
          label={t('customers.sort')}
          options={CUSTOMER_SORTS.map(value => ({value, label: t(`customers.sorts.${value}`)}))}
          value={sort}
          onChange={setSort}
        />
      </View>
    </>
  );

  return (
    <Screen
      title={t('common:tabs.Customers')}
      actions={[
        {
          icon: 'tray-arrow-down',
          label: t('export.title'),
          onPress: () => navigation.navigate('DataExport'),
        },
      ]}>
      <PaginatedList
        ref={listRef}
        hasFloatingControl
        query={{
          ...customersQuery,
          refetch: () => Promise.all([customersQuery.refetch(), summaryQuery.refetch()]),
        }}
        keyExtractor={customer => customer.id}
        renderItem={({item}) => <CustomerRow customer={item} onPress={openLedger} />}
        ListHeaderComponent={
          <View className="gap-3">
            <UnconfirmedWriteBanner />
            {!hasNoCustomers && summaryAndFilters}
          </View>
        }
        emptyState={
          query ? (
            <EmptyState icon="account-search-outline" message={t('customers.noMatch', {query})} />
          ) : (
            <EmptyState
              icon="notebook-outline"
              title={t('customers.emptyTitle')}
              message={t('customers.emptyMessage')}
            />
          )
        }
      />
      <FloatingActionButton
        icon="account-plus"
        label={t('customers.add')}
        isDisabled={!isOnline || hasPendingWrite}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <NewCustomerSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
