import {
  shoppingListInputSchema,
  shoppingListMatchesSchema,
} from '@gallihaat/models/shoppingList/matches';
import {storeParamsSchema} from '@gallihaat/models/store';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {matchShoppingList} from './shoppingLists.service';

export function registerShoppingListRoutes(app: HttpApp, context: ServiceContext): void {
  app.post(
    '/stores/:storeId/shopping-list-matches',
    {
      schema: {
        params: storeParamsSchema,
        body: shoppingListInputSchema,
        response: {200: shoppingListMatchesSchema},
      },
    },
    request => matchShoppingList(context, request, request.params.storeId, request.body.text),
  );
}
