import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {AccountParamList} from '../screens/account/routes';
import type {CatalogParamList} from '../screens/catalog/routes';
import type {ChatParamList} from '../screens/chat/routes';
import type {CheckoutParamList} from '../screens/checkout/routes';
import type {GroupParamList} from '../screens/groups/routes';
import type {LedgerParamList} from '../screens/ledger/routes';
import type {ModerationParamList} from '../screens/moderation/routes';
import type {OrderParamList} from '../screens/orders/routes';
import type {PostParamList} from '../screens/posts/routes';
import type {PriceListParamList} from '../screens/priceLists/routes';
import type {SharingParamList} from '../screens/sharing/routes';
import type {ShoppingListParamList} from '../screens/shoppingLists/routes';
import type {StorefrontParamList} from '../screens/storefront/routes';
import type {StoreParamList} from '../screens/stores/routes';

export type TabParamList = Record<
  'Home' | 'Orders' | 'Chats' | 'Groups' | 'Balances' | 'Dashboard' | 'Catalog' | 'Customers',
  undefined
>;

/** Each area declares its stack screens in `screens/<area>/routes.ts`. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  CatalogParamList &
  ChatParamList &
  CheckoutParamList &
  GroupParamList &
  LedgerParamList &
  ModerationParamList &
  OrderParamList &
  PostParamList &
  PriceListParamList &
  SharingParamList &
  ShoppingListParamList &
  StorefrontParamList &
  StoreParamList;

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

/** Metro inlines imports at their use, so a screen's module loads when its loader first runs. */
export type ScreenLoaders<ParamList> = {
  [Name in keyof ParamList & keyof StackParamList]: () => ComponentType<StackScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    // Types useNavigation() in every stack and tab screen.
    interface RootParamList extends StackParamList {}
  }
}
