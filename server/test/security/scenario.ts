import {randomUUID} from 'node:crypto';
import {beforeAll} from 'vitest';
import {suspendUser} from '../../src/modules/moderation/operatorActions.service';
import {uploadTestPhoto} from '../imageFixtures';
import {findProduct} from '../itemFixtures';
import {setUpTestServer} from '../testServer';
import {createTestUser, generatePhone} from '../userFixtures';
import {createDatabaseSnapshot} from './databaseSnapshot';
import {createStoreScenario, requireSuccess} from './storeScenario';
import {createWriteTracker} from './writeTracker';

const ENVIRONMENT = {
  RATE_LIMIT_PER_MINUTE: '1000000',
  ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
  APPLE_TEAM_ID: 'ABCDE12345',
};

/** A user with unique coordinates and `pushToken`, an uploaded photo and an unused sign-in code. */
async function createScenarioUser(server, userIndex) {
  const user = await createTestUser(server, {
    lat: Number(`18.5074${10 + userIndex}1`),
    lng: Number(`73.8077${10 + userIndex}1`),
    pushToken: randomUUID(),
  });
  await requireSuccess(user.post('/auth/otp/request', {phone: user.phone}));
  const oneTimeCode = server.mailer.getLatestCode(user.phone);
  return {...user, oneTimeCode, photoUrl: await uploadTestPhoto(user)};
}

function createAnonymousCaller(server) {
  return {
    ...server.anonymous,
    phone: generatePhone(),
    oneTimeCode: '123456',
    refreshToken: 'unknown',
    photoUrl: 'unknown',
    getAccessToken: () => undefined,
  };
}

async function createScenario(server) {
  const users = [];
  async function createUsers(...names) {
    const usersByName = {};
    for (const name of names) {
      usersByName[name] = await createScenarioUser(server, users.length);
      users.push(usersByName[name]);
    }
    return usersByName;
  }

  const storeUserNames = ['owner', 'buyer', 'applicant', 'removedMember'];
  const store = await createStoreScenario(server, await createUsers(...storeUserNames), 0);
  const otherStore = await createStoreScenario(server, await createUsers(...storeUserNames), 1);
  const {stranger, suspended, deleted} = await createUsers('stranger', 'suspended', 'deleted');
  await suspendUser({...server.context, ...server.context.events}, suspended.id);
  await requireSuccess(deleted.delete('/me'));

  const callers = {
    anonymous: createAnonymousCaller(server),
    stranger,
    buyer: store.buyer,
    otherSeller: otherStore.owner,
    owner: store.owner,
    removedMember: store.removedMember,
    suspended,
    deleted,
  };
  return {users, callers, store, otherStore, productId: (await findProduct(server, 'Potato')).id};
}

/**
 * Gives the calling test file a server with two unrelated stores and every kind of caller.
 * `restore` undoes every write since set-up, `settleOrders` lets a deletion proceed, and
 * `trackWrites` is that of `createWriteTracker`.
 */
export function setUpScenario(environment = {}) {
  const server = setUpTestServer({...ENVIRONMENT, ...environment});
  const scenario = {
    server,
    settleOrders: () => server.database.updateTable('orders').set({state: 'cancelled'}).execute(),
  };

  beforeAll(async () => {
    Object.assign(scenario, await createScenario(server));
    const restoreDatabase = await createDatabaseSnapshot(server.database);
    const mediaFiles = new Map(server.mediaStorage.files);
    scenario.trackWrites = await createWriteTracker(server.database);
    scenario.restore = async () => {
      await restoreDatabase();
      mediaFiles.forEach((content, fileName) => server.mediaStorage.files.set(fileName, content));
    };
  });

  return scenario;
}
