import {
  groupParamsSchema,
  groupSchema,
  groupUserParamsSchema,
  groupUserSchema,
} from '@gallihaat/models/group';
import {buildPageSchema, pageQuerySchema} from '@gallihaat/models/pagination';
import {emptyResponseSchema} from '@gallihaat/models/primitives';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {listJoinRequests, listMembers} from './groupUserLists.service';
import {approveJoinRequest, createJoinRequest, deleteJoinRequest} from './joinRequests.service';
import {removeMember} from './members.service';

export function registerMemberRoutes(app: HttpApp, context: ServiceContext): void {
  const {database} = context;
  const listSchema = {
    params: groupParamsSchema,
    querystring: pageQuerySchema,
    response: {200: buildPageSchema(groupUserSchema)},
  };
  const changeSchema = {params: groupUserParamsSchema, response: {204: emptyResponseSchema}};

  app.get('/groups/:groupId/members', {schema: listSchema}, ({userId, params, query}) =>
    listMembers(database, userId, params.groupId, query),
  );

  app.delete('/groups/:groupId/members/:userId', {schema: changeSchema}, async (request, reply) => {
    await removeMember(context, request.userId, request.params);
    return reply.code(204).send();
  });

  app.get('/groups/:groupId/join-requests', {schema: listSchema}, ({userId, params, query}) =>
    listJoinRequests(database, userId, params.groupId, query),
  );

  app.post(
    '/groups/:groupId/join-requests',
    {schema: {params: groupParamsSchema, response: {200: groupSchema}}},
    request => createJoinRequest(context, request.userId, request.params.groupId),
  );

  app.post(
    '/groups/:groupId/join-requests/:userId/approve',
    {schema: changeSchema},
    async (request, reply) => {
      await approveJoinRequest(context, request.userId, request.params);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/groups/:groupId/join-requests/:userId',
    {schema: changeSchema},
    async (request, reply) => {
      await deleteJoinRequest(database, request.userId, request.params);
      return reply.code(204).send();
    },
  );
}
