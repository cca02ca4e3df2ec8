import type {ShoppingListInput, ShoppingListMatches} from '@gallihaat/models/shoppingList/matches';
import {api} from './api';

const shoppingListsApi = api.injectEndpoints({
  endpoints: build => ({
    matchShoppingList: build.mutation<ShoppingListMatches, ShoppingListInput & {storeId: string}>({
      query: ({storeId, ...data}) => ({
        method: 'POST',
        url: `/stores/${storeId}/shopping-list-matches`,
        data,
      }),
    }),
  }),
});

export const {useMatchShoppingListMutation} = shoppingListsApi;
