import {FileSystem} from 'react-native-file-access';
import {fileStorage} from './fileStorage';

jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache', DocumentDir: '/documents'},
  FileSystem: {
    cp: jest.fn(),
    exists: jest.fn(),
    ls: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
  },
}));

const CACHED_PHOTO = {uri: 'file:///cache/1.jpg', name: 'photo.jpg', mimeType: 'image/jpeg'};
const PERSISTED_PHOTO = {...CACHED_PHOTO, uri: 'file:///documents/persisted-files/1.jpg'};

beforeEach(() => {
  Object.values(FileSystem).forEach(method => method.mockReset());
  jest.mocked(FileSystem.exists).mockResolvedValue(true);
});

test('copies a file into the documents directory under a unique name', async () => {
  const {uri} = await fileStorage.persistFile(CACHED_PHOTO);

  expect(uri).toMatch(/^file:\/\/\/documents\/persisted-files\/[\da-f-]{36}-photo\.jpg$/);
  expect(FileSystem.cp).toHaveBeenCalledWith('file:///cache/1.jpg', uri);
});

test('copies a file when the directory already exists', async () => {
  jest.mocked(FileSystem.mkdir).mockRejectedValue(new Error('EEXIST'));

  await fileStorage.persistFile(CACHED_PHOTO);

  expect(FileSystem.cp).toHaveBeenCalledTimes(1);
});

test('rejects when the directory cannot be created', async () => {
  jest.mocked(FileSystem.mkdir).mockRejectedValue(new Error('EPERM'));
  jest.mocked(FileSystem.exists).mockResolvedValue(false);

  await expect(fileStorage.persistFile(CACHED_PHOTO)).rejects.toThrow('EPERM');
});

test('deletes a persisted file', async () => {
  await fileStorage.deletePersistedFile(PERSISTED_PHOTO);

  expect(FileSystem.unlink).toHaveBeenCalledWith('file:///documents/persisted-files/1.jpg');
});

test('skips a file that is already deleted', async () => {
  jest.mocked(FileSystem.exists).mockResolvedValue(false);

  await fileStorage.deletePersistedFile(PERSISTED_PHOTO);

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});

test('never deletes a file outside its directory', async () => {
  await fileStorage.deletePersistedFile(CACHED_PHOTO);

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});

test('deleteAllFiles deletes persisted and cached files, except crash reports', async () => {
  jest.mocked(FileSystem.ls).mockResolvedValue(['Statement.pdf', 'http-cache', 'sentry']);

  await fileStorage.deleteAllFiles();

  expect(jest.mocked(FileSystem.unlink).mock.calls.flat()).toEqual([
    'file:///documents/persisted-files',
    '/cache/Statement.pdf',
    '/cache/http-cache',
  ]);
});

test.each([
  ['file:///cache/1.jpg', 'file:///cache/1.jpg'],
  ['file:///previous-container/persisted-files/1.jpg', 'file:///documents/persisted-files/1.jpg'],
])('uploads %s from %s', async (uri, expectedUri) => {
  const form = {append: jest.fn()};

  await fileStorage.appendFormFile(form, 'file', {...CACHED_PHOTO, uri});

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: expectedUri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
