import type {Role} from '@gallihaat/models/primitives';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipGroup} from '../../components/ChipGroup';
import {Screen} from '../../components/Screen';
import {useCurrentUser, useMode} from '../../context/currentUserContext';
import {NoOrders} from './components/NoOrders';
import {OrderList} from './components/OrderList';
import {ORDER_FILTERS, type OrderFilterName} from './orderFilters';

const FILTER_NAMES: Record<Role, OrderFilterName[]> = {
  buyer: ['all', 'inProgress', 'completed', 'void'],
  seller: ['all', 'new', 'inProgress', 'claimed', 'refundDue', 'completed', 'void'],
};

function FilteredOrderList({role}: {role: Role}): React.JSX.Element {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const {storeId} = useCurrentUser();
  const [filterName, setFilterName] = useState<OrderFilterName>('all');

  function openFirstStep(): void {
    if (role === 'seller' && storeId) {
      navigation.navigate('ShareCatalog', {storeId});
    } else {
      navigation.navigate('Tabs', {screen: 'Home'});
    }
  }

  return (
    <>
      <View className="pt-1">
        <ChipGroup
          isScrollable
          label={t('filters.label')}
          options={FILTER_NAMES[role].map(name => ({value: name, label: t(`filters.${name}`)}))}
          value={filterName}
          onChange={setFilterName}
        />
      </View>
      <OrderList
        key={filterName}
        filter={{role, ...ORDER_FILTERS[filterName]}}
        emptyState={
          filterName === 'all' ? (
            <NoOrders scope={role} onPress={openFirstStep} />
          ) : (
            <NoOrders scope="filter" onPress={() => setFilterName('all')} />
          )
        }
      />
    </>
  );
}

export function OrderListScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const mode = useMode();
  return (
    <Screen title={t('tabs.Orders')}>
      <FilteredOrderList key={mode} role={mode} />
    </Screen>
  );
}
