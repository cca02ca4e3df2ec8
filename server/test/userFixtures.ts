import {createSession} from '../src/modules/auth/sessions.service';
import {createApiClient} from './apiClient';

export const TEST_LOCATION = {lat: 18.5074, lng: 73.8077};

let phoneCount = 0;

export function generatePhone() {
  phoneCount += 1;
  return `+91${9_100_000_000 + phoneCount}`;
}

/** A signed-in user at TEST_LOCATION: the user's row, and an API client whose token never expires. */
export async function createTestUser(server, columns = {}) {
  const user = await server.database
    .insertInto('users')
    .values({
      phone: generatePhone(),
      name: 'Test User',
      language: 'en',
      ...TEST_LOCATION,
      createdAt: server.clock.getTimestamp(),
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const {accessToken, refreshToken} = await createSession(server.context, user.id);
  const identity = server.context.accessTokens.verifyToken(accessToken);
  const getAccessToken = () => server.context.accessTokens.signToken(identity);
  const client = createApiClient(server.app, () => ({authorization: `Bearer ${getAccessToken()}`}));
  return {...user, ...client, refreshToken, getAccessToken};
}
