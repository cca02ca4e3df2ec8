import {createMemoryStorage} from '../../dev/fakes/memoryStorage';
import {createCacheStorage, MAX_ENTRY_COUNT, MAX_ENTRY_LENGTH} from './cacheStorage';

const CRASH_REPORTER = {reportError: () => {}};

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
  await createCacheStorage(storage, CRASH_REPORTER).setItem('api', {queries});
  return (await createCacheStorage(storage, CRASH_REPORTER).getItem('api')).queries;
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

test('persists fewer pages of a list over MAX_ENTRY_LENGTH', async () => {
  const pages = Array.from({length: 20}, () => 'x'.repeat(30_000));

  const {list} = await saveAndRestore({
    list: buildEntry({data: {pages, pageParams: [...pages.keys()]}}),
  });

  expect(list.data.pages).toHaveLength(10);
});

test('persists the first items, and no cursor, of one page over MAX_ENTRY_LENGTH', async () => {
  const items = Array.from({length: 500}, (_, id) => ({id, text: 'x'.repeat(1500)}));

  const {list} = await saveAndRestore({
    list: buildEntry({data: {pages: [{items, nextCursor: 'after-499'}], pageParams: [null]}}),
  });

  expect(list.data).toEqual({
    pages: [{items: items.slice(0, 250), nextCursor: null}],
    pageParams: [null],
  });
});

test('past MAX_ENTRY_COUNT, drops the oldest entry other than the profile', async () => {
  const stores = Array.from({length: MAX_ENTRY_COUNT}, (_, index) => [
    `store${index}`,
    buildEntry({fulfilledTimeStamp: index + 2}),
  ]);
  const queries = {
    'getCurrentUser(undefined)': buildEntry(),
    ...Object.fromEntries(stores),
  };

  const restoredQueries = await saveAndRestore(queries);

  expect(Object.keys(queries).filter(key => !restoredQueries[key])).toEqual(['store0']);
});

test('writes only the entry that changed', async () => {
  const storage = createMemoryStorage();
  const cacheStorage = createCacheStorage(storage, CRASH_REPORTER);
  const queries = {first: buildEntry(), second: buildEntry()};
  await cacheStorage.setItem('api', {queries});
  jest.spyOn(storage, 'setItem');

  await cacheStorage.setItem('api', {queries: {...queries, second: buildEntry({data: 'changed'})}});

  expect(storage.setItem.mock.calls.map(([key]) => key)).toEqual(['cache:1:second']);
});

describe.each([
  ['of another cache version', 'cache:0:other', JSON.stringify(buildEntry())],
  ['that is truncated', 'cache:1:other', '{"status":"fulf'],
  ['of another shape', 'cache:1:other', 'null'],
])('an entry %s', (_description, storageKey, json) => {
  async function createStorages() {
    const storage = createMemoryStorage();
    await storage.setItem(storageKey, json);
    await storage.setItem('cache:1:store', JSON.stringify(buildEntry()));
    return {storage, cacheStorage: createCacheStorage(storage, CRASH_REPORTER)};
  }

  test('is left out of the restored entries', async () => {
    const {cacheStorage} = await createStorages();

    expect((await cacheStorage.getItem('api')).queries).toEqual({store: buildEntry()});
  });

  test('is deleted by the next write', async () => {
    const {storage, cacheStorage} = await createStorages();

    await cacheStorage.setItem('api', await cacheStorage.getItem('api'));

    expect(await storage.getAllKeys()).toEqual(['cache:1:store']);
  });
});
