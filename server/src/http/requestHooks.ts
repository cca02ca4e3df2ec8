import type {ServiceContext} from '../context';
import {authenticateAccessToken} from '../modules/auth/sessions.service';
import {ApiError} from './apiError';
import {reportError} from './errorResponse';
import type {HttpApp} from './httpApp';
import {negotiateLanguage} from './language';
import {consumeRateLimit} from './rateLimits';

/** Holds the `reqId` of the request's log lines. */
export const REQUEST_ID_HEADER = 'x-request-id';

/** Sets `request.language` and `request.userId`, applies the rate limit, and translates errors. */
export function registerRequestHooks(app: HttpApp, context: ServiceContext): void {
  app.decorateRequest('language', 'en');
  app.decorateRequest('userId', '');

  app.addHook('onRequest', async (request, reply) => {
    reply.header(REQUEST_ID_HEADER, request.id);
    request.language = negotiateLanguage(request.headers['accept-language']);
    if (request.routeOptions.config.isPublic || request.is404) {
      return;
    }
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '');
    request.userId = (await authenticateAccessToken(context, accessToken)).userId;
    await consumeRateLimit(context.rateLimiters.requestsPerUser, request.userId, 'RATE_LIMITED');
  });

  // The route pattern is logged in place of the URL, whose query can hold coordinates or a phone.
  app.addHook('onResponse', async (request, reply) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
  });

  app.setNotFoundHandler(async request => {
    throw new ApiError('NOT_FOUND', `No ${request.method} route matches the path`);
  });

  app.setErrorHandler(async (error, request, reply) => {
    const {statusCode, body} = reportError(error, request.language, request.log);
    return reply.code(statusCode).type('application/json').send(body);
  });
}
