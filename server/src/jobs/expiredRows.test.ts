import {MINUTES_PER_DAY} from '@gallihaat/models/calendar';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {setUpTestServer} from '../../test/testServer';
import {createTestUser, generatePhone} from '../../test/userFixtures';
import {deleteExpiredRows} from './expiredRows';

const server = setUpTestServer();

function requestCode(phone) {
  return server.anonymous.post('/auth/otp/request', {phone});
}

async function submitWrongCodes(phone, attemptCount) {
  await requestCode(phone);
  const code = server.mailer.getLatestCode(phone) === '000000' ? '111111' : '000000';
  for (let index = 0; index < attemptCount; index++) {
    await server.anonymous.post('/auth/otp/verify', {phone, code});
  }
}

async function runJobAfterMinutes(minuteCount) {
  server.clock.advanceMinutes(minuteCount);
  await deleteExpiredRows(server.context);
}

function findRows(tableName, columnName, operator, value) {
  return server.database
    .selectFrom(tableName)
    .selectAll()
    .where(columnName, operator, value)
    .execute();
}

function insertCounters(keyPrefix, rowCount, expiresInMinutes) {
  const expiryMs = Date.parse(server.clock.getTimestamp()) + expiresInMinutes * 60_000;
  return sql`
    INSERT INTO rate_limits
    SELECT ${keyPrefix} || number, 1, ${expiryMs} FROM generate_series(1, ${rowCount}) AS number
  `.execute(server.database);
}

test('a code is deleted a day after it expires', async () => {
  const phone = generatePhone();
  await requestCode(phone);

  await runJobAfterMinutes(MINUTES_PER_DAY + 5);

  expect(await findRows('oneTimeCodes', 'phone', '=', phone)).toEqual([]);
});

test('a lock outlives the clean-up of its expired code', async () => {
  const phone = generatePhone();
  await submitWrongCodes(phone, 5);

  await runJobAfterMinutes(9);

  expect((await requestCode(phone)).body.code).toBe('PHONE_LOCKED');
});

test('the count of wrong attempts outlives the clean-up of its expired code', async () => {
  const phone = generatePhone();
  await submitWrongCodes(phone, 4);

  await runJobAfterMinutes(60);
  await submitWrongCodes(phone, 1);

  expect((await requestCode(phone)).body.code).toBe('PHONE_LOCKED');
});

test.each([
  [179, 1],
  [180, 0],
])('after %i idle days a user has %i sessions', async (dayCount, expectedCount) => {
  const user = await createTestUser(server);

  await runJobAfterMinutes(dayCount * MINUTES_PER_DAY);

  expect(await findRows('sessions', 'userId', '=', user.id)).toHaveLength(expectedCount);
});

test('more than one batch of expired rate-limit counters is deleted in one run', async () => {
  await insertCounters('expired:', 5001, 10);

  await runJobAfterMinutes(10);

  expect(await findRows('rateLimits', 'key', 'like', 'expired:%')).toEqual([]);
});

test('a running rate-limit counter is kept', async () => {
  await insertCounters('running:', 1, 10);

  await runJobAfterMinutes(9);

  expect(await findRows('rateLimits', 'key', 'like', 'running:%')).toHaveLength(1);
});
