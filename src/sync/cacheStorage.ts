import type {InfiniteData} from '@reduxjs/toolkit/query';
import type {Storage} from 'redux-persist';
import type {RootState} from '../features/reduxStore';
import type {KeyValueStorage} from '../platform/platformServices';
import {isRefusal} from '../services/requestFailure';

type Queries = RootState['api']['queries'];
type QueryEntry = NonNullable<Queries[string]>;

/** Raise this when a cached response changes shape; entries of other versions are deleted. */
const CACHE_VERSION = 1;
const CACHE_PREFIX = 'cache:';
const ENTRY_PREFIX = `${CACHE_PREFIX}${CACHE_VERSION}:`;

export const MAX_ENTRY_COUNT = 200;
// Android fails to read a value over 2 MB, and a character takes up to 3 bytes.
export const MAX_ENTRY_LENGTH = 500_000;
const MAX_TOTAL_LENGTH = 2_000_000;
const MAX_PAGE_COUNT = 20;

function isPersistable({data, error, originalArgs}: QueryEntry): boolean {
  const isSearch = Boolean((originalArgs as {query?: string} | undefined)?.query);
  return Boolean(data) && !isSearch && !isRefusal(error);
}

function getPriority(entry: QueryEntry): number {
  // The app cannot start offline without the profile.
  return entry.endpointName === 'getCurrentUser' ? Infinity : (entry.fulfilledTimeStamp ?? 0);
}

/** The most recently fetched entries that have data, by cache key, highest priority first. */
export function selectPersistableEntries(queries: Queries): Map<string, QueryEntry> {
  const entries = Object.entries(queries as Record<string, QueryEntry>)
    .filter(([, entry]) => isPersistable(entry))
    .sort(([, first], [, second]) => getPriority(second) - getPriority(first));
  return new Map(entries.slice(0, MAX_ENTRY_COUNT));
}

function serializeEntry(entry: QueryEntry): string {
  const {pages, pageParams} = entry.data as Partial<InfiniteData<unknown, unknown>>;
  const data =
    pages && pageParams
      ? {pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT)}
      : entry.data;
  // A restored entry that is pending would stay pending for ever.
  return JSON.stringify({...entry, data, status: 'fulfilled', error: undefined});
}

/** A redux-persist storage with one key per query, so that a change writes only that query. */
export function createCacheStorage(storage: KeyValueStorage): Storage {
  const storedEntries = new Map<string, {data: unknown; length: number}>();
  let lastWrite: Promise<void> = Promise.resolve();

  async function readQueries(): Promise<Queries> {
    const queries: Queries = {};
    const storageKeys = (await storage.getAllKeys()).filter(key => key.startsWith(CACHE_PREFIX));
    await Promise.all(
      storageKeys.map(async storageKey => {
        const json = storageKey.startsWith(ENTRY_PREFIX) ? await storage.getItem(storageKey) : null;
        if (json === null) {
          await storage.removeItem(storageKey);
          return;
        }
        const cacheKey = storageKey.slice(ENTRY_PREFIX.length);
        const entry: QueryEntry = JSON.parse(json);
        queries[cacheKey] = entry;
        storedEntries.set(cacheKey, {data: entry.data, length: json.length});
      }),
    );
    return queries;
  }

  async function writeQueries(queries: Queries): Promise<void> {
    const obsoleteKeys = new Set(storedEntries.keys());
    let totalLength = 0;
    for (const [cacheKey, entry] of selectPersistableEntries(queries)) {
      const stored = storedEntries.get(cacheKey);
      const json = stored?.data === entry.data ? undefined : serializeEntry(entry);
      const length = json?.length ?? stored?.length ?? 0;
      if (length > MAX_ENTRY_LENGTH || totalLength + length > MAX_TOTAL_LENGTH) {
        continue;
      }
      totalLength += length;
      obsoleteKeys.delete(cacheKey);
      if (json !== undefined) {
        await storage.setItem(ENTRY_PREFIX + cacheKey, json);
        storedEntries.set(cacheKey, {data: entry.data, length});
      }
    }
    for (const cacheKey of obsoleteKeys) {
      await storage.removeItem(ENTRY_PREFIX + cacheKey);
      storedEntries.delete(cacheKey);
    }
  }

  function enqueueWrite(queries: Queries): Promise<void> {
    const startWrite = (): Promise<void> => writeQueries(queries);
    lastWrite = lastWrite.then(startWrite, startWrite);
    return lastWrite;
  }

  return {
    getItem: async () => ({queries: await readQueries(), mutations: {}, provided: {}}),
    setItem: (_key: string, state: {queries: Queries}) => enqueueWrite(state.queries),
    removeItem: () => enqueueWrite({}),
  };
}
