import {languageSchema} from '@gallihaat/models/language';
import {z} from 'zod';
import type {ServiceContext} from '../context';
import {reportError} from '../http/errorResponse';
import {consumeRateLimit} from '../http/rateLimits';
import {assertSessionActive, authenticateAccessToken} from '../modules/auth/sessions.service';
import {getSessionRoom, getUserRoom} from './eventPublisher';
import type {SocketServer} from './socketServer';

const handshakeAuthSchema = z.object({
  token: z.string().catch(''),
  language: languageSchema.catch('en'),
});

/** A refused handshake reaches the client as `connect_error`, with `{code, message}` in `data`. */
export function registerSocketAuthentication(
  socketServer: SocketServer,
  context: ServiceContext,
): void {
  socketServer.use(async (socket, next) => {
    const {token, language} = handshakeAuthSchema.parse({...socket.handshake.auth});
    try {
      socket.data = {...(await authenticateAccessToken(context, token)), language};
      await consumeRateLimit(
        context.rateLimiters.requestsPerUser,
        socket.data.userId,
        'RATE_LIMITED',
      );
      next();
    } catch (error) {
      const {body} = reportError(error, language, context.logger);
      next(Object.assign(new Error(body.code), {data: body}));
    }
  });

  socketServer.on('connection', async socket => {
    socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);
    // A revocation during the handshake found the socket in no room, so the session is read again.
    // Closing the transport makes the client repeat the handshake, which reports the reason.
    await assertSessionActive(context, socket.data.sessionId).catch(() => socket.conn.close());
  });
}
