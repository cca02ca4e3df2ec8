import {nearbyItemQuerySchema, nearbyItemSchema} from '@gallihaat/models/itemSearch';
import {buildPageSchema} from '@gallihaat/models/pagination';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {searchWithSpellingFallback} from '../products/spelling.service';
import {searchNearbyItems} from './itemSearch.service';

export function registerItemSearchRoutes(app: HttpApp, context: ServiceContext): void {
  app.get(
    '/items',
    {
      schema: {
        querystring: nearbyItemQuerySchema,
        response: {200: buildPageSchema(nearbyItemSchema)},
      },
    },
    request =>
      searchWithSpellingFallback(context.database, request.query, input =>
        searchNearbyItems(context, request, input),
      ),
  );
}
