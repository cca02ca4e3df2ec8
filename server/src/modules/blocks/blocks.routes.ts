import {blockedUserSchema, blockParamsSchema} from '@gallihaat/models/moderation';
import {buildPageSchema, pageQuerySchema} from '@gallihaat/models/pagination';
import {emptyResponseSchema} from '@gallihaat/models/primitives';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {blockUser, listBlockedUsers, unblockUser} from './blockList.service';

export function registerBlockRoutes(app: HttpApp, context: ServiceContext): void {
  const {database} = context;
  const blockSchema = {params: blockParamsSchema, response: {204: emptyResponseSchema}};

  app.get(
    '/me/blocks',
    {schema: {querystring: pageQuerySchema, response: {200: buildPageSchema(blockedUserSchema)}}},
    request => listBlockedUsers(database, request.userId, request.query),
  );

  app.put('/me/blocks/:userId', {schema: blockSchema}, async (request, reply) => {
    await blockUser(context, request.userId, request.params.userId);
    return reply.code(204).send();
  });

  app.delete('/me/blocks/:userId', {schema: blockSchema}, async (request, reply) => {
    await unblockUser(database, request.userId, request.params.userId);
    return reply.code(204).send();
  });
}
