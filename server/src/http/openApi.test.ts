import {expect, test} from 'vitest';
import {setUpTestServer} from '../../test/testServer';

const server = setUpTestServer();

test('/openapi.json describes request bodies', async () => {
  const {body} = await server.anonymous.get('/openapi.json');

  const {schema} = body.paths['/auth/otp/verify'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['phone', 'code']);
});

test('/openapi.json marks the routes that need an access token', async () => {
  const {body} = await server.anonymous.get('/openapi.json');

  expect(body.paths['/me'].get.security).toEqual([{accessToken: []}]);
});
