import {nearbyItemQuerySchema, nearbyItemSchema} from '@gallihaat/models/itemSearch';
import {buildPageSchema} from '@gallihaat/models/pagination';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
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
    request => searchNearbyItems(context, request, request.query),
  );
}
