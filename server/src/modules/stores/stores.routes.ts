import {buildPageSchema} from '@gallihaat/models/pagination';
import {
  createStoreSchema,
  nearbyStoreQuerySchema,
  nearbyStoreSchema,
  storeParamsSchema,
  storeSchema,
  updateStoreSchema,
} from '@gallihaat/models/store';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {listNearbyStores} from './nearbyStores.service';
import {createStore, getStore, updateStore} from './stores.service';

export function registerStoreRoutes(app: HttpApp, context: ServiceContext): void {
  app.get(
    '/stores',
    {
      schema: {
        querystring: nearbyStoreQuerySchema,
        response: {200: buildPageSchema(nearbyStoreSchema)},
      },
    },
    request => listNearbyStores(context, request.userId, request.query),
  );

  app.post(
    '/stores',
    {schema: {body: createStoreSchema, response: {201: storeSchema}}},
    async (request, reply) =>
      reply.code(201).send(await createStore(context, request.userId, request.body)),
  );

  app.get(
    '/stores/:storeId',
    {schema: {params: storeParamsSchema, response: {200: storeSchema}}},
    request => getStore(context, request.params.storeId, request.userId),
  );

  app.patch(
    '/stores/:storeId',
    {schema: {params: storeParamsSchema, body: updateStoreSchema, response: {200: storeSchema}}},
    request => updateStore(context, request.params.storeId, request.userId, request.body),
  );
}
