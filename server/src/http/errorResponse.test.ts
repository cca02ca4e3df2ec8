import {LANGUAGES} from '@gallihaat/models/language';
import {expect, test} from 'vitest';
import {setUpTestServer} from '../../test/testServer';
import {translateErrorCode} from '../locales/translator';
import {ERROR_STATUSES} from './errorCodes';

const server = setUpTestServer();

test.each(LANGUAGES)('every error code has a message in %s', language => {
  const codes = Object.keys(ERROR_STATUSES);

  expect(codes.filter(code => !translateErrorCode(code, language))).toEqual([]);
});

test.each([
  ['en', 'Enter a 10-digit Indian mobile number.'],
  ['hi', '10 अंकों का मोबाइल नंबर डालें।'],
  ['mr-IN,mr;q=0.9,en;q=0.8', '10 अंकी मोबाइल नंबर टाका.'],
  ['ta', 'Enter a 10-digit Indian mobile number.'],
])('translates a validation error for Accept-Language "%s"', async (acceptLanguage, message) => {
  const response = await server.anonymous
    .withLanguage(acceptLanguage)
    .post('/auth/otp/request', {phone: '123'});

  expect(response.body).toEqual({
    code: 'INVALID_INPUT',
    message,
    details: {issues: [{path: 'phone', message}]},
  });
});

test('returns 400 for malformed JSON', async () => {
  const response = await server.anonymous.sendRequest('POST', '/auth/otp/request', {
    payload: '{"phone":',
    headers: {'content-type': 'application/json'},
  });

  expect(response).toMatchObject({status: 400, body: {code: 'INVALID_INPUT'}});
});

test('returns 400 for a malformed URL', async () => {
  expect(await server.anonymous.get('/media/%E0%A4')).toMatchObject({
    status: 400,
    body: {code: 'INVALID_INPUT'},
  });
});

test('returns 413 and names the limit for a body over 100 KB', async () => {
  const response = await server.anonymous.post('/auth/otp/request', {phone: '9'.repeat(102_400)});

  expect(response).toMatchObject({status: 413, body: {message: expect.stringContaining('100 KB')}});
});

test('returns 404 for an unknown path', async () => {
  expect(await server.anonymous.get('/unknown')).toMatchObject({
    status: 404,
    body: {code: 'NOT_FOUND'},
  });
});
