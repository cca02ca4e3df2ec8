import type {Page} from '@gallihaat/models/pagination';
import {userSchema} from '@gallihaat/models/user';
import type {InfiniteData} from '@reduxjs/toolkit/query';
import type {Storage} from 'redux-persist';
import {z} from 'zod';
import type {RootState} from '../features/reduxStore';
import type {CrashReporter, KeyValueStorage} from '../platform/platformServices';
import {isRefusal} from '../services/requestFailure';
import {createSerialQueue} from '../utils/serialQueue';

type Queries = RootState['api']['queries'];
type QueryEntry = NonNullable<Queries[string]>;
type CachedList = InfiniteData<Page<unknown>, unknown>;

interface EntryChange {
  storageKey: string;
  json: string;
  data: unknown;
}

/** Raise this when a cached response changes shape. Of other versions, only the profile is kept. */
const CACHE_VERSION = 1;
const CACHE_PREFIX = 'cache:';
const ENTRY_PREFIX = `${CACHE_PREFIX}${CACHE_VERSION}:`;
// Every screen waits for the profile: without it a start is a round slower, and fails offline.
const PROFILE_CACHE_KEY = 'getCurrentUser(undefined)';

export const MAX_ENTRY_COUNT = 200;
// Android fails to read a value over 2 MB, and a character takes up to 3 bytes.
export const MAX_ENTRY_LENGTH = 500_000;
const MAX_TOTAL_LENGTH = 2_000_000;
const MAX_PAGE_COUNT = 20;

const storedEntrySchema = z.object({status: z.literal('fulfilled'), endpointName: z.string()});
const profileEntrySchema = storedEntrySchema.extend({data: userSchema});

function isPersistable({data, error, originalArgs}: QueryEntry): boolean {
  const isSearch = Boolean((originalArgs as {query?: string} | undefined)?.query);
  return Boolean(data) && !isSearch && !isRefusal(error);
}

function getPriority([cacheKey, entry]: [string, QueryEntry]): number {
  return cacheKey === PROFILE_CACHE_KEY ? Infinity : (entry.fulfilledTimeStamp ?? 0);
}

/** The most recently fetched entries that have data, by cache key, highest priority first. */
export function selectPersistableEntries(queries: Queries): Map<string, QueryEntry> {
  const entries = Object.entries(queries as Record<string, QueryEntry>)
    .filter(([, entry]) => isPersistable(entry))
    .sort((first, second) => getPriority(second) - getPriority(first));
  return new Map(entries.slice(0, MAX_ENTRY_COUNT));
}

function isList(data: unknown): data is CachedList {
  return Array.isArray((data as Partial<CachedList>).pages);
}

function takePages({pages, pageParams}: CachedList, pageCount: number): CachedList {
  return {pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount)};
}

/** The first half of the pages, or of the only page's items. Undefined if neither can be halved. */
function halveList(list: CachedList): CachedList | undefined {
  if (list.pages.length > 1) {
    return takePages(list, Math.floor(list.pages.length / 2));
  }
  const allItems = list.pages[0]?.items ?? [];
  const items = allItems.slice(0, Math.floor(allItems.length / 2));
  // The page's cursor would skip the removed items. The next refetch supplies a new one.
  return items.length > 0 ? {...list, pages: [{items, nextCursor: null}]} : undefined;
}

/** A list is cut to MAX_PAGE_COUNT pages, then halved until it fits in MAX_ENTRY_LENGTH. */
function serializeEntry(entry: QueryEntry): string {
  const data = isList(entry.data) ? takePages(entry.data, MAX_PAGE_COUNT) : entry.data;
  // RTK Query does not restore a pending entry, and a restored error would be out of date.
  const json = JSON.stringify({...entry, data, status: 'fulfilled', error: undefined});
  const halvedList = json.length > MAX_ENTRY_LENGTH && isList(data) && halveList(data);
  return halvedList ? serializeEntry({...entry, data: halvedList} as QueryEntry) : json;
}

/** A redux-persist storage with one key per query, so that a change writes only that query. */
export function createCacheStorage(
  storage: KeyValueStorage,
  crashReporter: CrashReporter,
): Storage {
  const storedEntries = new Map<string, {data: unknown; length: number}>();
  const enqueueWrite = createSerialQueue();

  async function listStorageKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter(storageKey => storageKey.startsWith(CACHE_PREFIX));
  }

  async function readEntry(
    storageKey: string,
    schema: z.ZodType = storedEntrySchema,
  ): Promise<QueryEntry> {
    const json = (await storage.getItem(storageKey)) ?? '';
    const entry: QueryEntry = JSON.parse(json);
    schema.parse(entry);
    storedEntries.set(storageKey, {data: entry.data, length: json.length});
    return entry;
  }

  /** Skips an unreadable entry, which the next write deletes. */
  async function readQueries(): Promise<Queries> {
    const queries: Queries = {};
    const storageKeys = await listStorageKeys();
    await Promise.all(
      storageKeys.map(async storageKey => {
        try {
          if (storageKey.startsWith(ENTRY_PREFIX)) {
            queries[storageKey.slice(ENTRY_PREFIX.length)] = await readEntry(storageKey);
          } else if (storageKey.endsWith(`:${PROFILE_CACHE_KEY}`)) {
            queries[PROFILE_CACHE_KEY] = await readEntry(storageKey, profileEntrySchema);
          }
        } catch (error) {
          crashReporter.reportError(error);
        }
      }),
    );
    return queries;
  }

  /** The storage keys of the entries that fit the limits, and those among them that changed. */
  function planWrite(queries: Queries): {retainedKeys: Set<string>; changes: EntryChange[]} {
    const retainedKeys = new Set<string>();
    const changes: EntryChange[] = [];
    let totalLength = 0;
    for (const [cacheKey, entry] of selectPersistableEntries(queries)) {
      const storageKey = ENTRY_PREFIX + cacheKey;
      const stored = storedEntries.get(storageKey);
      const json = stored?.data === entry.data ? undefined : serializeEntry(entry);
      const length = json?.length ?? stored?.length ?? 0;
      if (length > MAX_ENTRY_LENGTH || totalLength + length > MAX_TOTAL_LENGTH) {
        continue;
      }
      totalLength += length;
      retainedKeys.add(storageKey);
      if (json !== undefined) {
        changes.push({storageKey, json, data: entry.data});
      }
    }
    return {retainedKeys, changes};
  }

  // Deletions come first, so that they also happen when a full disk fails the writes.
  async function writeQueries(queries: Queries): Promise<void> {
    const {retainedKeys, changes} = planWrite(queries);
    for (const storageKey of await listStorageKeys()) {
      if (!retainedKeys.has(storageKey)) {
        storedEntries.delete(storageKey);
        await storage.removeItem(storageKey);
      }
    }
    for (const {storageKey, json, data} of changes) {
      await storage.setItem(storageKey, json);
      storedEntries.set(storageKey, {data, length: json.length});
    }
  }

  return {
    getItem: async () => ({queries: await readQueries(), mutations: {}, provided: {}}),
    setItem: (_key: string, state: {queries: Queries}) =>
      enqueueWrite(() => writeQueries(state.queries)),
    removeItem: () => enqueueWrite(() => writeQueries({})),
  };
}
