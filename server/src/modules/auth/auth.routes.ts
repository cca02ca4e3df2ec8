import {
  refreshTokenBodySchema,
  requestCodeSchema,
  sessionTokensSchema,
  signInResultSchema,
  verifyCodeSchema,
} from '@gallihaat/models/auth';
import {emptyResponseSchema} from '@gallihaat/models/primitives';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {findOrCreateActiveUser} from '../users/users.service';
import {consumeOneTimeCode, sendOneTimeCode} from './oneTimeCodes.service';
import {createSession, refreshSession, revokeSession} from './sessions.service';

export function registerAuthRoutes(app: HttpApp, context: ServiceContext): void {
  const config = {isPublic: true};

  app.post(
    '/auth/otp/request',
    {config, schema: {body: requestCodeSchema, response: {204: emptyResponseSchema}}},
    async ({body, language, ip}, reply) => {
      await sendOneTimeCode(context, {phone: body.phone, language, ipAddress: ip});
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/otp/verify',
    {config, schema: {body: verifyCodeSchema, response: {200: signInResultSchema}}},
    async ({body, language}) => {
      await consumeOneTimeCode(context, body);
      const user = await findOrCreateActiveUser(context, body.phone, language);
      return {...(await createSession(context, user.id)), user};
    },
  );

  app.post(
    '/auth/refresh',
    {config, schema: {body: refreshTokenBodySchema, response: {200: sessionTokensSchema}}},
    request => refreshSession(context, request.body.refreshToken),
  );

  app.post(
    '/auth/logout',
    {config, schema: {body: refreshTokenBodySchema, response: {204: emptyResponseSchema}}},
    async (request, reply) => {
      await revokeSession(context, request.body.refreshToken);
      return reply.code(204).send();
    },
  );
}
