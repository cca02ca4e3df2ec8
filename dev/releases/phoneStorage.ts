import type {User} from '@gallihaat/models/user';
import {randomUUID} from 'node:crypto';
import {buildItemLine} from '../../src/features/cartLines';
import {cartEdited} from '../../src/features/cartsSlice';
import {draftSaved} from '../../src/features/draftsSlice';
import {messageQueued} from '../../src/features/outboxSlice';
import {preferencesChanged} from '../../src/features/preferencesSlice';
import {createReduxStore} from '../../src/features/reduxStore';
import {startSession} from '../../src/features/sessionThunks';
import type {KeyValueStorage, PlatformServices} from '../../src/platform/platformServices';
import {LEDGER_WRITE_DRAFT_KEY, type LedgerWrite} from '../../src/services/ledgerWritesApi';
import {ordersApi} from '../../src/services/ordersApi';
import {createMemoryStorage} from '../fakes/memoryStorage';
import {waitUntil} from '../production/waitUntil';
import type {SampleData} from './sampleData';

type StorageContent = Record<string, string | null>;

async function readStorage(storage: KeyValueStorage): Promise<StorageContent> {
  const keys = [...(await storage.getAllKeys())].sort();
  return Object.fromEntries(
    await Promise.all(keys.map(async key => [key, await storage.getItem(key)])),
  );
}

/** Runs the app's Redux store as the sample buyer, and resolves to what it has persisted. */
export async function recordPhoneStorage(
  {buyer, storeId, item, customerUrl}: SampleData,
  {apiUrl, appVersion, accessToken}: {apiUrl: string; appVersion: string; accessToken: string},
): Promise<Record<'keyValueStorage' | 'secureStorage', StorageContent>> {
  const storages = {keyValueStorage: createMemoryStorage(), secureStorage: createMemoryStorage()};
  // The complete fake imports React Native, which Node cannot load. These actions need only a part.
  const platformServices = {
    ...storages,
    fileStorage: {deleteAllFiles: async () => {}},
    crashReporter: {reportError: console.error},
  } as unknown as PlatformServices;
  const {reduxStore, persistor} = createReduxStore(platformServices, {
    apiUrl,
    appVersion,
  });
  const {dispatch} = reduxStore;
  await waitUntil('rehydration', () => persistor.getState().bootstrapped);

  const user = await buyer.sendRequest<User>('GET', '/me');
  const session = {user, accessToken: 'sample-access-token', refreshToken: 'sample-refresh-token'};
  // The valid access token serves one request, and stays out of the fixture.
  await dispatch(startSession({...session, accessToken}));
  await dispatch(ordersApi.endpoints.listOrders.initiate({role: 'buyer'})).unwrap();
  await dispatch(startSession(session));

  const ledgerWrite: LedgerWrite = {
    url: `${customerUrl}/ledger-entries`,
    data: {id: randomUUID(), type: 'payment', amountMinor: 2500},
    customerName: user.name,
    amountMinor: 2500,
  };
  dispatch(draftSaved({draftKey: LEDGER_WRITE_DRAFT_KEY, json: JSON.stringify(ledgerWrite)}));
  dispatch(preferencesChanged({theme: 'dark', radiusKm: 5}));
  dispatch(cartEdited({storeId, lines: [buildItemLine(item, 0.5)]}));
  dispatch(messageQueued({storeId, buyerId: user.id}, {type: 'text', body: 'उद्या येते'}));
  await persistor.flush();

  return {
    keyValueStorage: await readStorage(storages.keyValueStorage),
    secureStorage: await readStorage(storages.secureStorage),
  };
}
