import {deletionPreviewSchema} from '@gallihaat/models/deletion';
import {emptyResponseSchema} from '@gallihaat/models/primitives';
import {storeParamsSchema} from '@gallihaat/models/store';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {requireOwnedStore} from '../stores/storeAccess.service';
import {getUser} from '../users/users.service';
import {deleteAccount, deleteStore} from './deletion.service';
import {getDeletionPreview} from './deletionPreview.service';

export function registerDeletionRoutes(app: HttpApp, context: ServiceContext): void {
  app.get(
    '/me/deletion-preview',
    {schema: {response: {200: deletionPreviewSchema}}},
    async ({userId, language}) => {
      const {storeId} = await getUser(context.database, userId);
      return getDeletionPreview(context, {buyerId: userId, storeId}, language);
    },
  );

  app.delete('/me', {schema: {response: {204: emptyResponseSchema}}}, async (request, reply) => {
    await deleteAccount(context, request);
    return reply.code(204).send();
  });

  app.get(
    '/stores/:storeId/deletion-preview',
    {schema: {params: storeParamsSchema, response: {200: deletionPreviewSchema}}},
    async ({params, userId, language}) => {
      const store = await requireOwnedStore(context.database, params.storeId, userId);
      return getDeletionPreview(context, {buyerId: null, storeId: store.id}, language);
    },
  );

  app.delete(
    '/stores/:storeId',
    {schema: {params: storeParamsSchema, response: {204: emptyResponseSchema}}},
    async (request, reply) => {
      await deleteStore(context, request, request.params.storeId);
      return reply.code(204).send();
    },
  );
}
