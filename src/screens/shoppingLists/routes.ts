import type {ScreenLoaders} from '../../navigations/routeTypes';
import {ShoppingListScreen} from './shoppingList.screen';

export type ShoppingListParamList = {
  ShoppingList: {storeId: string};
};

export const SHOPPING_LIST_SCREENS: ScreenLoaders<ShoppingListParamList> = {
  ShoppingList: () => ShoppingListScreen,
};
