import type {Storage} from 'redux-persist';
import type {PlatformServices} from '../platform/platformServices';

const READ_RETRY_COUNT = 3;
const READ_RETRY_DELAY_MS = 500;

/**
 * The storage of the persisted slices. After a failed read, redux-persist silently overwrites the
 * stored slice with its initial state, so a read is retried, and reported if it keeps failing.
 */
export function createSliceStorage({keyValueStorage, crashReporter}: PlatformServices): Storage {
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

  return {
    getItem: (key: string) => readItem(key, READ_RETRY_COUNT),
    setItem: (key: string, value: string) => keyValueStorage.setItem(key, value),
    removeItem: (key: string) => keyValueStorage.removeItem(key),
  };
}
