import {expect, test} from 'vitest';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const server = setUpTestServer();

test('PATCH /me changes only the given fields', async () => {
  const user = await createTestUser(server, {locality: 'Kothrud'});

  const response = await user.patch('/me', {name: '  आशा ', language: 'mr'});

  expect(response.body).toMatchObject({name: 'आशा', language: 'mr', locality: 'Kothrud'});
});

test('PATCH /me ignores phone', async () => {
  const user = await createTestUser(server);

  const response = await user.patch('/me', {phone: '+919999999999'});

  expect(response.body.phone).toBe(user.phone);
});

test('PATCH /me refuses lat without lng', async () => {
  const user = await createTestUser(server);

  expect((await user.patch('/me', {lat: 19})).status).toBe(400);
});
