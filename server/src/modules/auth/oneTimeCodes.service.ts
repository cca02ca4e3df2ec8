import {ONE_TIME_CODE_LENGTH, type VerifyCodeInput} from '@gallihaat/models/auth';
import type {Language} from '@gallihaat/models/language';
import type {Timestamp} from '@gallihaat/models/primitives';
import {addMinutes} from 'date-fns/addMinutes';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {createHmac, randomInt} from 'node:crypto';
import type {ServiceContext} from '../../context';
import {ApiError} from '../../http/apiError';
import {consumeRateLimit} from '../../http/rateLimits';
import {getTranslator} from '../../locales/translator';
import {sendSms} from '../sms/sms.service';

const CODE_LIFETIME_MINUTES = 5;
const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCK_MINUTES = 10;

// A keyed hash: an unkeyed hash of six digits could be reversed from a copy of the database.
function hashCode(secret: string, {phone, code}: VerifyCodeInput): string {
  return createHmac('sha256', secret).update(`one-time-code:${phone}:${code}`).digest('base64url');
}

function assertNotLocked(lockedUntil: Timestamp | null | undefined, now: Timestamp): void {
  if (lockedUntil && lockedUntil > now) {
    throw new ApiError('PHONE_LOCKED', `Phone is locked until ${lockedUntil}`, {
      values: {minutes: differenceInMinutes(lockedUntil, now, {roundingMethod: 'ceil'})},
    });
  }
}

/** Replaces the phone's code. The count of failed attempts carries over to the new code. */
export async function sendOneTimeCode(
  context: ServiceContext,
  {phone, language, ipAddress}: {phone: string; language: Language; ipAddress: string},
): Promise<void> {
  const {clock, database, rateLimiters, settings} = context;
  const now = clock.getTimestamp();
  const previousCode = await database
    .selectFrom('oneTimeCodes')
    .select('lockedUntil')
    .where('phone', '=', phone)
    .executeTakeFirst();
  assertNotLocked(previousCode?.lockedUntil, now);
  await consumeRateLimit(rateLimiters.codesPerAddress, ipAddress, 'CODE_REQUEST_LIMIT');
  await consumeRateLimit(rateLimiters.codesPerPhone, phone, 'CODE_REQUEST_LIMIT');

  const code = String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, '0');
  const storedCode = {
    codeHash: hashCode(settings.JWT_SECRET, {phone, code}),
    expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES).toISOString(),
  };
  await database
    .insertInto('oneTimeCodes')
    .values({phone, ...storedCode})
    .onConflict(conflict => conflict.column('phone').doUpdateSet(storedCode))
    .execute();

  const text =
    settings.SMS_CODE_TEMPLATE?.replace('{code}', code) ??
    getTranslator(language, 'auth')('codeSms', {code});
  await sendSms(context, phone, text);
}

/** Uses up a correct code. A wrong one is counted, and the fifth locks the phone. */
export async function consumeOneTimeCode(
  context: ServiceContext,
  input: VerifyCodeInput,
): Promise<void> {
  const now = context.clock.getTimestamp();
  const isCorrect = await context.database.transaction().execute(async transaction => {
    // FOR UPDATE makes parallel attempts count one after another.
    const storedCode = await transaction
      .selectFrom('oneTimeCodes')
      .selectAll()
      .where('phone', '=', input.phone)
      .forUpdate()
      .executeTakeFirst();
    assertNotLocked(storedCode?.lockedUntil, now);
    if (!storedCode?.codeHash || storedCode.expiresAt <= now) {
      return false;
    }

    const update = transaction.updateTable('oneTimeCodes').where('phone', '=', input.phone);
    if (storedCode.codeHash === hashCode(context.settings.JWT_SECRET, input)) {
      await update.set({codeHash: null, failedAttemptCount: 0}).execute();
      return true;
    }
    const failedAttemptCount = storedCode.failedAttemptCount + 1;
    if (failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT) {
      await update.set({failedAttemptCount}).execute();
    } else {
      const lockedUntil = addMinutes(now, LOCK_MINUTES).toISOString();
      await update.set({codeHash: null, failedAttemptCount: 0, lockedUntil}).execute();
    }
    return false;
  });

  // Thrown after commit, so that the failed attempt is not rolled back.
  if (!isCorrect) {
    throw new ApiError('WRONG_CODE', 'code is wrong, used or expired');
  }
}
