import {parseInviteCode} from '@gallihaat/models/inviteCode';
import {languageSchema} from '@gallihaat/models/language';
import {pageQuerySchema} from '@gallihaat/models/pagination';
import {storeParamsSchema} from '@gallihaat/models/store';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import {reportError} from '../../http/errorResponse';
import type {HttpApp} from '../../http/httpApp';
import {consumeRateLimit} from '../../http/rateLimits';
import {buildAppleAssociation, buildAssetLinks} from './associationFiles';
import {renderPage, type PageView} from './pageRenderer';
import {buildErrorView, buildInviteView, buildLegalView, LEGAL_PAGES} from './pageViews.service';
import {buildStoreView} from './storeView.service';

const languageQuerySchema = z.object({lang: languageSchema});

// Mobile carriers put many phones behind one IP address.
const WRONG_INVITE_CODE_LIMIT = {points: 300, duration: 3600};

export function registerPageRoutes(app: HttpApp, context: ServiceContext): void {
  const {settings, rateLimiters} = context;
  const wrongInviteCodesPerAddress = new RateLimiterMemory(WRONG_INVITE_CODE_LIMIT);

  async function sendPage(reply: FastifyReply, view: PageView): Promise<FastifyReply> {
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .header('vary', 'accept-language')
      .send(await renderPage(settings, reply.request.language, view));
  }

  const pageOptions = {
    config: {isPublic: true},
    onRequest: async (request: FastifyRequest): Promise<void> => {
      request.language =
        languageQuerySchema.safeParse(request.query).data?.lang ?? request.language;
      await consumeRateLimit(rateLimiters.requestsPerUser, request.ip, 'RATE_LIMITED');
    },
    errorHandler: (error: Error, request: FastifyRequest, reply: FastifyReply) => {
      const {statusCode, body} = reportError(error, request.language, request.log);
      // A truncated link fails validation, and to a visitor that is a missing page.
      return statusCode === 400 || statusCode === 404
        ? sendPage(reply.code(404), buildErrorView(request.language))
        : sendPage(reply.code(statusCode), buildErrorView(request.language, body.message));
    },
  };

  app.get(
    '/s/:storeId',
    {
      ...pageOptions,
      schema: {
        hide: true,
        params: storeParamsSchema,
        querystring: pageQuerySchema.pick({cursor: true}),
      },
    },
    async ({params, query, language}, reply) =>
      sendPage(reply, await buildStoreView(context, language, params.storeId, query.cursor)),
  );

  app.get(
    '/g/:inviteCode',
    {...pageOptions, schema: {hide: true, params: z.object({inviteCode: z.string()})}},
    async ({params, language, ip}, reply) => {
      // The attempt is counted first and refunded on success, so parallel guesses all count.
      await consumeRateLimit(wrongInviteCodesPerAddress, ip, 'RATE_LIMITED');
      const view = await buildInviteView(context, language, parseInviteCode(params.inviteCode));
      await wrongInviteCodesPerAddress.reward(ip);
      return sendPage(reply, view);
    },
  );

  for (const legalPage of LEGAL_PAGES) {
    app.get(legalPage.path, {...pageOptions, schema: {hide: true}}, (request, reply) =>
      sendPage(reply, buildLegalView(request.language, legalPage)),
    );
  }

  const fileOptions = {config: {isPublic: true}, schema: {hide: true}};
  app.get('/.well-known/assetlinks.json', fileOptions, async () => buildAssetLinks(settings));
  app.get('/.well-known/apple-app-site-association', fileOptions, async () =>
    buildAppleAssociation(settings),
  );
}
