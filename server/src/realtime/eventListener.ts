import type {ErrorResponse} from '@gallihaat/models/primitives';
import type {z} from 'zod';
import type {ServiceContext} from '../context';
import {parseInput} from '../http/apiError';
import {reportError} from '../http/errorResponse';
import {consumeRateLimit} from '../http/rateLimits';
import {assertSessionActive} from '../modules/auth/sessions.service';
import type {SocketCaller} from './socketServer';

/**
 * Gives a socket event what a route gets: the rate limit, validation, the session check and
 * translated errors. The event is acknowledged with the result of `handleEvent`, or with `{error}`.
 */
export function createEventListener<Input, Result>(
  context: ServiceContext,
  {userId, sessionId, language}: SocketCaller,
  schema: z.ZodType<Input>,
  handleEvent: (input: Input) => Promise<Result>,
): (...eventArguments: unknown[]) => Promise<void> {
  let previousEvent: Promise<unknown> = Promise.resolve();

  // One at a time, so that events commit in order even if the client awaits no acknowledgement.
  function enqueueEvent(input: Input): Promise<Result> {
    const result = Promise.allSettled([previousEvent]).then(async () => {
      await assertSessionActive(context, sessionId);
      return handleEvent(input);
    });
    previousEvent = result;
    return result;
  }

  async function processPayload(payload: unknown): Promise<Result | {error: ErrorResponse}> {
    try {
      await consumeRateLimit(context.rateLimiters.requestsPerUser, userId, 'RATE_LIMITED');
      return await enqueueEvent(parseInput(schema, payload));
    } catch (error) {
      return {error: reportError(error, language, context.logger).body};
    }
  }

  return async (...eventArguments) => {
    const acknowledgement = await processPayload(eventArguments[0]);
    // The client chooses the arguments, so the callback can be absent.
    const acknowledge = eventArguments.at(-1);
    if (typeof acknowledge === 'function') {
      acknowledge(acknowledgement);
    }
  };
}
