import {MAX_SOCKET_PAYLOAD_BYTES} from '@gallihaat/models/limits';
import type {ErrorResponse} from '@gallihaat/models/primitives';
import type {z} from 'zod';
import type {ServiceContext} from '../context';
import {ApiError, parseInput} from '../http/apiError';
import {reportError} from '../http/errorResponse';
import {consumeRateLimit} from '../http/rateLimits';
import {assertSessionActive} from '../modules/auth/sessions.service';
import type {SocketCaller} from './socketServer';

function getJsonByteCount(payload: unknown): number {
  try {
    return Buffer.byteLength(JSON.stringify(payload ?? null));
  } catch (error) {
    throw new ApiError('INVALID_INPUT', 'payload is nested too deeply', {cause: error});
  }
}

function assertPayloadSize(payload: unknown): void {
  if (getJsonByteCount(payload) > MAX_SOCKET_PAYLOAD_BYTES) {
    throw new ApiError('PAYLOAD_TOO_LARGE', `payload exceeds ${MAX_SOCKET_PAYLOAD_BYTES} bytes`, {
      values: {limitKb: MAX_SOCKET_PAYLOAD_BYTES / 1024},
    });
  }
}

/**
 * Gives a socket event what a route gets: rate and size limits, validation, the session check and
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
      assertPayloadSize(payload);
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
