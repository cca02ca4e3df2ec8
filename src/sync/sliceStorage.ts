import type {Storage} from 'redux-persist';
import type {PlatformServices} from '../platform/platformServices';

const READ_RETRY_COUNT = 3;
const READ_RETRY_DELAY_MS = 500;

export interface SliceStorage extends Storage {
  /** redux-persist ignores a failed write. This repeats each, and resolves to whether all succeed. */
  retryFailedWrites: () => Promise<boolean>;
}

export function createSliceStorage({
  keyValueStorage,
  crashReporter,
}: PlatformServices): SliceStorage {
  const unsavedValues = new Map<string, string>();

  // After a failed read, redux-persist silently overwrites the stored slice with its initial state.
  async function readItem(key: string, remainingRetryCount: number): Promise<string | null> {
    try {
      return await keyValueStorage.getItem(key);
    } catch (error) {
      if (remainingRetryCount === 0) {
        crashReporter.reportError(error);
        throw error;
      }
      await new Promise<void>(resolve => setTimeout(resolve, READ_RETRY_DELAY_MS));
      return readItem(key, remainingRetryCount - 1);
    }
  }

  async function writeItem(key: string, value: string): Promise<void> {
    unsavedValues.set(key, value);
    await keyValueStorage.setItem(key, value);
    if (unsavedValues.get(key) === value) {
      unsavedValues.delete(key);
    }
  }

  async function retryFailedWrites(): Promise<boolean> {
    const writes = [...unsavedValues].map(([key, value]) => writeItem(key, value));
    return (await Promise.allSettled(writes)).every(({status}) => status === 'fulfilled');
  }

  return {
    getItem: (key: string) => readItem(key, READ_RETRY_COUNT),
    setItem: writeItem,
    removeItem: (key: string) => keyValueStorage.removeItem(key),
    retryFailedWrites,
  };
}
