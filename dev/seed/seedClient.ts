import type {UpdateUserInput} from '@gallihaat/models/user';
import {subMinutes} from 'date-fns/subMinutes';
import type {ServiceContext} from '../../server/src/context';
import type {HttpApp} from '../../server/src/http/httpApp';
import {createSession} from '../../server/src/modules/auth/sessions.service';
import {
  findOrCreateActiveUser,
  updateUserProfile,
} from '../../server/src/modules/users/users.service';
import type {FakeClock} from '../fakes/server/fakeClock';
import {KOTHRUD} from '../sampleLocation';

export interface SeedServer {
  app: HttpApp;
  context: ServiceContext;
  clock: FakeClock;
}

/** A signed-in user. The seed goes through the API, so its data obeys every business rule. */
export interface SeedUser {
  id: string;
  sendRequest<Body>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    url: string,
    payload?: object,
  ): Promise<Body>;
}

export function setClockBack({clock}: SeedServer, minuteCount: number): void {
  clock.freezeAt(subMinutes(Date.now(), minuteCount).toISOString());
}

export async function createSeedUser(
  {app, context}: SeedServer,
  phone: string,
  profile: UpdateUserInput,
): Promise<SeedUser> {
  const {id} = await findOrCreateActiveUser(context, phone, 'en');
  await updateUserProfile(context.database, id, {
    ...KOTHRUD,
    locality: 'Kothrud, Pune',
    ...profile,
  });
  const {accessToken} = await createSession(context, id);
  const identity = context.accessTokens.verifyToken(accessToken);

  return {
    id,
    sendRequest: async (method, url, payload) => {
      const headers = {authorization: `Bearer ${context.accessTokens.signToken(identity)}`};
      const response = await app.inject({method, url, payload, headers});
      if (response.statusCode >= 400) {
        throw new Error(`${method} ${url} returned ${response.statusCode}: ${response.body}`);
      }
      return JSON.parse(response.body || 'null');
    },
  };
}
