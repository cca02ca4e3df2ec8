import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import {MAX_JSON_BODY_BYTES} from '@gallihaat/models/limits';
import Fastify, {LogController, type FastifyReply} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import helmet from 'helmet';
import {randomUUID} from 'node:crypto';
import type {AppDependencies, ServiceContext} from './context';
import {reportError} from './http/errorResponse';
import type {HttpApp} from './http/httpApp';
import {negotiateLanguage} from './http/language';
import {registerOpenApi} from './http/openApi';
import {createRateLimiters} from './http/rateLimits';
import {registerRequestHooks, REQUEST_ID_HEADER} from './http/requestHooks';
import {registerSchemaCompilers} from './http/schemaCompilers';
import {createAccessTokenCodec} from './modules/auth/accessToken';
import {createSessionLookup} from './modules/auth/sessionLookup';
import {createEventPublisher} from './realtime/eventPublisher';
import {registerSocketAuthentication} from './realtime/socketAuthentication';
import {createSocketServer, type SocketServer} from './realtime/socketServer';
import {registerRoutes} from './routes';
import type {Settings} from './settings';

// Long enough for a 5 MB import over a 2G connection.
const REQUEST_TIMEOUT_MS = 600_000;

function createHttpApp(settings: Settings): HttpApp {
  const app = Fastify({
    logger: {level: settings.LOG_LEVEL},
    logController: new LogController({disableRequestLogging: true}),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUST_PROXY,
    frameworkErrors: (error, request, reply: FastifyReply) => {
      const language = negotiateLanguage(request.headers['accept-language']);
      const {statusCode, body} = reportError(error, language, request.log);
      reply.code(statusCode).header(REQUEST_ID_HEADER, request.id).send(body);
    },
  }).withTypeProvider<ZodTypeProvider>();

  registerSchemaCompilers(app);
  return app;
}

/** Uses helmet directly, because its Fastify plugin rebuilds the middleware for each request. */
function registerSecurityHeaders(app: HttpApp): void {
  const setHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}

/** `registerPlugins` lets an entry point add plugins whose hooks run before authentication. */
export async function buildApp(
  dependencies: AppDependencies,
  registerPlugins?: (app: HttpApp) => Promise<void>,
): Promise<{app: HttpApp; context: ServiceContext; socketServer: SocketServer}> {
  const {settings, database, clock} = dependencies;
  const app = createHttpApp(settings);
  const socketServer = createSocketServer(app, settings.DATABASE_URL);
  const context: ServiceContext = {
    ...dependencies,
    accessTokens: createAccessTokenCodec(settings.JWT_SECRET, clock),
    events: createEventPublisher(socketServer),
    isSessionActive: createSessionLookup(database),
    logger: app.log,
    rateLimiters: createRateLimiters(database, settings),
  };

  await registerPlugins?.(app);
  registerSecurityHeaders(app);
  await app.register(compress, {encodings: ['gzip'], globalDecompression: false});
  await app.register(multipart);
  registerRequestHooks(app, context);
  await registerOpenApi(app);
  registerSocketAuthentication(socketServer, context);
  registerRoutes(app, socketServer, context);
  return {app, context, socketServer};
}
