import {Dirs, FileSystem} from 'react-native-file-access';
import {v4 as generateUuid} from 'uuid';
import type {FileStorage, LocalFile} from './platformServices';

const DIRECTORY_NAME = 'persisted-files';
const DIRECTORY_URI = `file://${Dirs.DocumentDir}/${DIRECTORY_NAME}`;
// Unsent crash reports contain no personal data.
const CRASH_REPORT_DIRECTORY_PATTERN = /sentry/i;

/** iOS moves the app's container on each update, which invalidates a stored absolute URI. */
function resolvePersistedUri(file: LocalFile): string | null {
  const [, fileName] = file.uri.split(`/${DIRECTORY_NAME}/`);
  return fileName ? `${DIRECTORY_URI}/${fileName}` : null;
}

/** Android's mkdir rejects an existing directory, including one that a concurrent call created. */
async function ensureDirectory(uri: string): Promise<void> {
  try {
    await FileSystem.mkdir(uri);
  } catch (error) {
    if (!(await FileSystem.exists(uri))) {
      throw error;
    }
  }
}

async function deleteIfExists(uri: string): Promise<void> {
  if (await FileSystem.exists(uri)) {
    await FileSystem.unlink(uri);
  }
}

export const fileStorage: FileStorage = {
  async persistFile(file) {
    await ensureDirectory(DIRECTORY_URI);
    const uri = `${DIRECTORY_URI}/${generateUuid()}-${file.name.replace(/[^\w.]/g, '_')}`;
    await FileSystem.cp(file.uri, uri);
    return {...file, uri};
  },

  async deletePersistedFile(file) {
    const uri = resolvePersistedUri(file);
    if (uri) {
      await deleteIfExists(uri);
    }
  },

  async deleteAllFiles() {
    await deleteIfExists(DIRECTORY_URI);
    const entryNames = await FileSystem.ls(Dirs.CacheDir);
    await Promise.all(
      entryNames
        .filter(name => !CRASH_REPORT_DIRECTORY_PATTERN.test(name))
        .map(name => FileSystem.unlink(`${Dirs.CacheDir}/${name}`)),
    );
  },

  async appendFormFile(form, fieldName, file) {
    const uri = resolvePersistedUri(file) ?? file.uri;
    form.append(fieldName, {uri, name: file.name, type: file.mimeType});
  },
};
