import {formatMoney} from '@gallihaat/models/money';
import {OPEN_ORDER_STATES} from '@gallihaat/models/order';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AlertBanner} from '../../components/AlertBanner';
import {AppText} from '../../components/AppText';
import {ErrorBanner} from '../../components/ErrorBanner';
import {IconTile} from '../../components/IconTile';
import {QueryView} from '../../components/QueryView';
import {RowCard} from '../../components/RowCard';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StoreOpenSwitch} from '../../components/StoreOpenSwitch';
import {useCurrentUser, useOwnStoreId} from '../../context/currentUserContext';
import {useIsOnline} from '../../context/networkStatusContext';
import type {StackParamList} from '../../navigations/routeTypes';
import {useGetStoreDashboardQuery} from '../../services/dashboardApi';
import {useListOrdersInfiniteQuery} from '../../services/ordersApi';
import {useGetStoreQuery} from '../../services/storesApi';
import {DailySalesCard} from './components/DailySalesCard';
import {OnboardingChecklist} from './components/OnboardingChecklist';
import {OrderPreviewSection} from './components/OrderPreviewSection';
import {SalesTotalsCard} from './components/SalesTotalsCard';
import {TopItemsCard} from './components/TopItemsCard';

const ORDER_PREVIEW = {role: 'seller', limit: 3} as const;

export function SalesDashboardScreen(): React.JSX.Element {
  const {t} = useTranslation(['dashboard', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {storeName} = useCurrentUser();
  const storeId = useOwnStoreId();
  // Every query starts here, so that none waits for another's response.
  const dashboardQuery = useGetStoreDashboardQuery(storeId);
  const storeQuery = useGetStoreQuery(storeId);
  const pendingQuery = useListOrdersInfiniteQuery({
    ...ORDER_PREVIEW,
    state: [...OPEN_ORDER_STATES],
  });
  const claimedQuery = useListOrdersInfiniteQuery({...ORDER_PREVIEW, payment: 'claimed'});
  const queries = [dashboardQuery, storeQuery, pendingQuery, claimedQuery];
  const refetchError = queries.find(query => query.error && !query.isFetching)?.error;
  const store = storeQuery.currentData;

  function refetchQueries(): Promise<unknown> {
    return Promise.all(queries.map(query => query.refetch()));
  }

  function openOrders(filterName: StackParamList['FilteredOrders']['filterName']): void {
    navigation.navigate('FilteredOrders', {filterName});
  }

  return (
    <Screen
      title={t('common:tabs.Dashboard')}
      subtitle={storeName ?? undefined}
      actions={[
        {
          icon: 'share-variant-outline',
          label: t('common:drawer.shareCatalog'),
          onPress: () => navigation.navigate('ShareCatalog', {storeId}),
        },
        {
          icon: 'store-cog-outline',
          label: t('common:drawer.storeSettings'),
          onPress: () => navigation.navigate('StoreSettings'),
        },
      ]}>
      <QueryView query={dashboardQuery}>
        {dashboard => (
          <ScrollContent onRefresh={refetchQueries}>
            {isOnline && <ErrorBanner error={refetchError} onRetry={refetchQueries} />}
            {store && <StoreOpenSwitch store={store} />}
            {dashboard.placedOrderCount > 0 && (
              <AlertBanner
                tone="warning"
                icon="bell-ring-outline"
                message={t('newOrders', {count: dashboard.placedOrderCount})}
                action={{label: t('viewOrders'), onPress: () => openOrders('new')}}
              />
            )}
            {dashboard.refundDueCount > 0 && (
              <AlertBanner
                tone="danger"
                icon="cash-refund"
                message={t('refundsDue', {count: dashboard.refundDueCount})}
                action={{label: t('viewOrders'), onPress: () => openOrders('refundDue')}}
              />
            )}
            <SalesTotalsCard dashboard={dashboard} />
            {(dashboard.hasSales || dashboard.dueMinor > 0) && (
              <RowCard
                title={t('due.title')}
                subtitle={t('due.subtitle')}
                leading={<IconTile icon="notebook-outline" tone="warning" />}
                trailing={<AppText variant="title">{formatMoney(dashboard.dueMinor)}</AppText>}
                onPress={() => navigation.navigate('Tabs', {screen: 'Customers'})}
              />
            )}
            <OrderPreviewSection
              title={t('paymentsToConfirm', {total: dashboard.claimedPaymentCount})}
              query={claimedQuery}
              onViewAll={() => openOrders('claimed')}
            />
            <OrderPreviewSection
              title={t('pendingOrders', {total: dashboard.pendingOrderCount})}
              query={pendingQuery}
              onViewAll={() => openOrders('inProgress')}
            />
            {dashboard.hasSales && <DailySalesCard dailySales={dashboard.dailySales} />}
            {dashboard.topItems.length > 0 && <TopItemsCard dashboard={dashboard} />}
            {!dashboard.hasSales && store && (
              <OnboardingChecklist store={store} dashboard={dashboard} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
