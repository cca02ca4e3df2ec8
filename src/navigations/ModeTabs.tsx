import type {Role} from '@gallihaat/models/primitives';
import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ComponentType} from 'react';
import {useMode} from '../context/currentUserContext';
import {CatalogScreen} from '../screens/catalog/catalog.screen';
import {ThreadListScreen} from '../screens/chat/threadList.screen';
import {PendingOrderBanners} from '../screens/checkout/components/PendingOrderBanners';
import {SalesDashboardScreen} from '../screens/dashboard/dashboard.screen';
import {GroupListScreen} from '../screens/groups/groupList.screen';
import {HomeScreen} from '../screens/home/home.screen';
import {BalanceListScreen} from '../screens/ledger/balanceList.screen';
import {CustomerListScreen} from '../screens/ledger/customerList.screen';
import {OrderListScreen} from '../screens/orders/orderList.screen';
import type {TabParamList} from './routeTypes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_LOADERS: Record<keyof TabParamList, () => ComponentType> = {
  Home: () => HomeScreen,
  Orders: () => OrderListScreen,
  Chats: () => ThreadListScreen,
  Groups: () => GroupListScreen,
  Balances: () => BalanceListScreen,
  Dashboard: () => SalesDashboardScreen,
  Catalog: () => CatalogScreen,
  Customers: () => CustomerListScreen,
};

const TABS_BY_MODE: Record<Role, (keyof TabParamList)[]> = {
  buyer: ['Home', 'Orders', 'Chats', 'Groups', 'Balances'],
  seller: ['Dashboard', 'Orders', 'Catalog', 'Customers', 'Chats'],
};

function renderTabBar(props: BottomTabBarProps): React.JSX.Element {
  return (
    <>
      <PendingOrderBanners />
      <TabBar {...props} />
    </>
  );
}

export function ModeTabs(): React.JSX.Element {
  const mode = useMode();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TABS_BY_MODE[mode].map(name => (
        // navigationKey discards the shared tabs' state when the mode changes.
        <Tab.Screen key={name} navigationKey={mode} name={name} getComponent={TAB_LOADERS[name]} />
      ))}
    </Tab.Navigator>
  );
}
