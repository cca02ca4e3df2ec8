import {createMemoryStorage} from '../../dev/fakes/memoryStorage';
import {createCacheStorage, MAX_ENTRY_COUNT, MAX_ENTRY_LENGTH} from './cacheStorage';

function buildEntry(fields = {}) {
  return {
    status: 'fulfilled',
    endpointName: 'getStore',
    fulfilledTimeStamp: 1,
    data: {name: 'Test'},
    ...fields,
  };
}

async function saveAndRestore(queries) {
  const storage = createMemoryStorage();
  await createCacheStorage(storage).setItem('api', {queries});
  return (await createCacheStorage(storage).getItem('api')).queries;
}

test('restores an entry that was refetching as fulfilled', async () => {
  expect(await saveAndRestore({store: buildEntry({status: 'pending'})})).toEqual({
    store: buildEntry(),
  });
});

test('keeps the data of an entry whose refetch failed on the network', async () => {
  const queries = await saveAndRestore({
    store: buildEntry({status: 'rejected', error: {status: null}}),
  });

  expect(queries).toEqual({store: buildEntry()});
});

test.each([
  ['without data', {data: undefined}],
  ['of a search', {originalArgs: {query: 'dal'}}],
  ['that the server now refuses', {error: {status: 404, code: 'NOT_FOUND'}}],
  ['over MAX_ENTRY_LENGTH', {data: 'x'.repeat(MAX_ENTRY_LENGTH)}],
])('does not persist an entry %s', async (_description, fields) => {
  expect(await saveAndRestore({store: buildEntry(fields)})).toEqual({});
});

test('persists the first 20 pages of a long list', async () => {
  const pageIndexes = Array.from({length: 100}, (_, index) => index);

  const {list} = await saveAndRestore({
    list: buildEntry({data: {pages: pageIndexes, pageParams: pageIndexes}}),
  });

  expect(list.data).toEqual({
    pages: pageIndexes.slice(0, 20),
    pageParams: pageIndexes.slice(0, 20),
  });
});

test('past MAX_ENTRY_COUNT, drops the oldest entry other than the profile', async () => {
  const stores = Array.from({length: MAX_ENTRY_COUNT}, (_, index) => [
    `store${index}`,
    buildEntry({fulfilledTimeStamp: index + 2}),
  ]);
  const queries = {
    profile: buildEntry({endpointName: 'getCurrentUser'}),
    ...Object.fromEntries(stores),
  };

  const restoredQueries = await saveAndRestore(queries);

  expect(Object.keys(queries).filter(key => !restoredQueries[key])).toEqual(['store0']);
});

test('writes only the entry that changed', async () => {
  const storage = createMemoryStorage();
  const cacheStorage = createCacheStorage(storage);
  const queries = {first: buildEntry(), second: buildEntry()};
  await cacheStorage.setItem('api', {queries});
  jest.spyOn(storage, 'setItem');

  await cacheStorage.setItem('api', {queries: {...queries, second: buildEntry({data: 'changed'})}});

  expect(storage.setItem.mock.calls.map(([key]) => key)).toEqual(['cache:1:second']);
});

test('deletes the entries of another cache version', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('cache:0:store', JSON.stringify(buildEntry()));

  await createCacheStorage(storage).getItem('api');

  expect(await storage.getAllKeys()).toEqual([]);
});
