import {expect, test, vi} from 'vitest';
import {setUpTestServer, TEST_START_TIME} from '../../../test/testServer';
import {createTestUser, generatePhone} from '../../../test/userFixtures';
import {setUserSuspendedAt} from '../users/users.service';

const server = setUpTestServer({LOG_LEVEL: 'silent'});

const requestCode = phone => server.anonymous.post('/auth/otp/request', {phone});
const verifyCode = (phone, code) => server.anonymous.post('/auth/otp/verify', {phone, code});

async function createCode(phone = generatePhone()) {
  await requestCode(phone);
  const code = server.mailer.getLatestCode(phone);
  return {phone, code, wrongCode: code === '000000' ? '000001' : '000000'};
}

function submitWrongCodes({phone, wrongCode}, attemptCount) {
  return Promise.all(Array.from({length: attemptCount}, () => verifyCode(phone, wrongCode)));
}

test('a correct code creates a user without a name and returns tokens', async () => {
  const {phone, code} = await createCode();

  const response = await verifyCode(phone, code);

  expect(response.body).toMatchObject({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    user: {phone, name: '', storeId: null},
  });
});

test('another spelling of the phone signs in to the same user', async () => {
  const user = await createTestUser(server, {phone: '+919876543210'});
  await requestCode('098765-43210');

  const response = await verifyCode('९८७६५ ४३२१०', server.mailer.getLatestCode(user.phone));

  expect(response.body.user.id).toBe(user.id);
});

test('the SMS is in the language of the request', async () => {
  await server.anonymous.withLanguage('mr').post('/auth/otp/request', {phone: generatePhone()});

  expect(server.mailer.sentMessages.at(-1).text).toContain('हा तुमचा गल्लीहाट कोड आहे');
});

test('the database does not hold the code', async () => {
  const {phone, code} = await createCode();

  const {codeHash} = await server.database
    .selectFrom('oneTimeCodes')
    .select('codeHash')
    .where('phone', '=', phone)
    .executeTakeFirst();

  expect(codeHash).not.toContain(code);
});

test('a wrong code returns 401', async () => {
  const {phone, wrongCode} = await createCode();

  const response = await verifyCode(phone, wrongCode);

  expect(response).toMatchObject({status: 401, body: {message: 'Wrong or expired code.'}});
});

test('a code works once', async () => {
  const {phone, code} = await createCode();
  await verifyCode(phone, code);

  expect((await verifyCode(phone, code)).status).toBe(401);
});

test('a code expires after 5 minutes', async () => {
  const {phone, code} = await createCode();
  server.clock.advanceMinutes(5);

  expect((await verifyCode(phone, code)).status).toBe(401);
});

test('five wrong codes lock the phone', async () => {
  const credentials = await createCode();
  await submitWrongCodes(credentials, 5);

  const response = await verifyCode(credentials.phone, credentials.code);

  expect(response).toMatchObject({status: 429, body: {code: 'PHONE_LOCKED'}});
});

test('20 parallel wrong codes get five attempts in all', async () => {
  const responses = await submitWrongCodes(await createCode(), 20);

  expect(responses.filter(response => response.body.code === 'WRONG_CODE')).toHaveLength(5);
});

test('a resend does not reset the count of wrong codes', async () => {
  const first = await createCode();
  await submitWrongCodes(first, 4);
  const second = await createCode(first.phone);
  await submitWrongCodes(second, 1);

  expect((await verifyCode(second.phone, second.code)).body.code).toBe('PHONE_LOCKED');
});

test('the lock ends after 10 minutes', async () => {
  const locked = await createCode();
  await submitWrongCodes(locked, 5);
  server.clock.advanceMinutes(10);
  const {phone, code} = await createCode(locked.phone);

  expect((await verifyCode(phone, code)).status).toBe(200);
});

test('the lock leaves existing sessions valid', async () => {
  const user = await createTestUser(server);
  await submitWrongCodes(await createCode(user.phone), 5);

  expect((await user.get('/me')).status).toBe(200);
});

test('the sixth code request for a phone returns 429', async () => {
  const phone = generatePhone();
  await Promise.all(Array.from({length: 5}, () => requestCode(phone)));

  expect(await requestCode(phone)).toMatchObject({status: 429, body: {code: 'CODE_REQUEST_LIMIT'}});
});

test('a failed SMTP delivery returns 503', async () => {
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('Connection refused'));

  expect(await requestCode(generatePhone())).toMatchObject({
    status: 503,
    body: {code: 'SMS_UNAVAILABLE'},
  });
});

test('a suspended user cannot sign in', async () => {
  const user = await createTestUser(server);
  await setUserSuspendedAt(server.database, user.id, TEST_START_TIME);
  const {phone, code} = await createCode(user.phone);

  expect(await verifyCode(phone, code)).toMatchObject({
    status: 403,
    body: {code: 'ACCOUNT_SUSPENDED'},
  });
});
