import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import {ACCOUNT_SCREENS} from '../screens/account/routes';
import {CATALOG_SCREENS} from '../screens/catalog/routes';
import {CHAT_SCREENS} from '../screens/chat/routes';
import {CHECKOUT_SCREENS} from '../screens/checkout/routes';
import {GROUP_SCREENS} from '../screens/groups/routes';
import {LEDGER_SCREENS} from '../screens/ledger/routes';
import {MODERATION_SCREENS} from '../screens/moderation/routes';
import {ORDER_SCREENS} from '../screens/orders/routes';
import {POST_SCREENS} from '../screens/posts/routes';
import {PRICE_LIST_SCREENS} from '../screens/priceLists/routes';
import {SHARING_SCREENS} from '../screens/sharing/routes';
import {SHOPPING_LIST_SCREENS} from '../screens/shoppingLists/routes';
import {STOREFRONT_SCREENS} from '../screens/storefront/routes';
import {STORE_SCREENS} from '../screens/stores/routes';
import {ModeTabs} from './ModeTabs';
import {overrideStackRouter} from './stackRouter';

const Stack = createNativeStackNavigator();

const SCREEN_LOADERS = {
  ...ACCOUNT_SCREENS,
  ...CATALOG_SCREENS,
  ...CHAT_SCREENS,
  ...CHECKOUT_SCREENS,
  ...GROUP_SCREENS,
  ...LEDGER_SCREENS,
  ...MODERATION_SCREENS,
  ...ORDER_SCREENS,
  ...POST_SCREENS,
  ...PRICE_LIST_SCREENS,
  ...SHARING_SCREENS,
  ...SHOPPING_LIST_SCREENS,
  ...STOREFRONT_SCREENS,
  ...STORE_SCREENS,
};

export function MainStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}} UNSTABLE_router={overrideStackRouter}>
      <Stack.Screen name="Tabs" component={ModeTabs} />
      {Object.entries(SCREEN_LOADERS).map(([name, loadScreen]) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={loadScreen as () => ComponentType}
          // Other params open a new instance, so state never carries over to another order or chat.
          getId={({params}) => JSON.stringify(params)}
        />
      ))}
    </Stack.Navigator>
  );
}
