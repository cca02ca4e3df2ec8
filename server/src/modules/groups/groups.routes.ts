import {
  createGroupSchema,
  groupOriginSchema,
  groupParamsSchema,
  groupSchema,
  joinGroupSchema,
  nearbyGroupQuerySchema,
  ownGroupQuerySchema,
} from '@gallihaat/models/group';
import {buildPageSchema} from '@gallihaat/models/pagination';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {getGroup, listNearbyGroups, listOwnGroups} from './groupQueries.service';
import {createGroup, joinGroupByCode} from './groups.service';
import {registerMemberRoutes} from './members.routes';

export function registerGroupRoutes(app: HttpApp, context: ServiceContext): void {
  const groupPageSchema = buildPageSchema(groupSchema);

  app.get(
    '/groups',
    {schema: {querystring: nearbyGroupQuerySchema, response: {200: groupPageSchema}}},
    request => listNearbyGroups(context, request.userId, request.query),
  );

  app.get(
    '/me/groups',
    {schema: {querystring: ownGroupQuerySchema, response: {200: groupPageSchema}}},
    request => listOwnGroups(context, request.userId, request.query),
  );

  app.get(
    '/groups/:groupId',
    {
      schema: {
        params: groupParamsSchema,
        querystring: groupOriginSchema,
        response: {200: groupSchema},
      },
    },
    ({userId, params, query}) => getGroup(context, userId, params.groupId, query),
  );

  app.post(
    '/groups',
    {schema: {body: createGroupSchema, response: {201: groupSchema}}},
    async ({userId, body}, reply) => reply.code(201).send(await createGroup(context, userId, body)),
  );

  app.post(
    '/groups/join',
    {schema: {body: joinGroupSchema, response: {200: groupSchema}}},
    request => joinGroupByCode(context, request.userId, request.body.inviteCode),
  );

  registerMemberRoutes(app, context);
}
