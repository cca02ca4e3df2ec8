import type {ScreenLoaders} from '../../navigations/routeTypes';

export type ShoppingListParamList = {
  ShoppingList: {storeId: string};
};

export const SHOPPING_LIST_SCREENS: ScreenLoaders<ShoppingListParamList> = {};
