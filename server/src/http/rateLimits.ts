import {CompiledQuery} from 'kysely';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type {Database} from '../database/database';
import type {Settings} from '../settings';
import {ApiError} from './apiError';
import type {ErrorCode} from './errorCodes';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export type RateLimiters = Record<
  | 'requestsPerUser'
  | 'codesPerPhone'
  | 'codesPerAddress'
  | 'uploadsPerUser'
  | 'wrongInviteCodesPerUser'
  | 'smsPerDay',
  RateLimiterAbstract
>;

export function createRateLimiters(database: Database, settings: Settings): RateLimiters {
  const storeClient = {
    query: async ({text, values}: {text: string; values?: unknown[]}) => {
      const {rows, numAffectedRows} = await database.executeQuery(CompiledQuery.raw(text, values));
      return {rows, rowCount: Number(numAffectedRows ?? rows.length)};
    },
  };
  const createSharedLimiter = (
    keyPrefix: string,
    points: number,
    duration: number,
  ): RateLimiterAbstract =>
    new RateLimiterPostgres({
      storeClient,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration,
    });

  return {
    // Counted per process: a shared counter would add a database write to every request.
    requestsPerUser: new RateLimiterMemory({
      points: settings.RATE_LIMIT_PER_MINUTE,
      duration: MINUTE_SECONDS,
    }),
    codesPerPhone: createSharedLimiter('codesPerPhone', 5, 15 * MINUTE_SECONDS),
    codesPerAddress: createSharedLimiter('codesPerAddress', 300, HOUR_SECONDS),
    uploadsPerUser: createSharedLimiter('uploadsPerUser', 500, DAY_SECONDS),
    wrongInviteCodesPerUser: createSharedLimiter('wrongInviteCodesPerUser', 20, HOUR_SECONDS),
    smsPerDay: createSharedLimiter('smsPerDay', settings.SMS_DAILY_LIMIT, DAY_SECONDS),
  };
}

/** Counts one use of `key`. Past the limit, throws `errorCode` with `limit` and `minutes` to wait. */
export async function consumeRateLimit(
  limiter: RateLimiterAbstract,
  key: string,
  errorCode: ErrorCode,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    throw new ApiError(errorCode, `Rate limit of ${limiter.points} exceeded`, {
      values: {limit: limiter.points, minutes: Math.ceil(rejection.msBeforeNext / 60_000)},
    });
  }
}
