import {access, constants, mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

export interface MediaStorage {
  writeFile(fileName: string, content: Buffer): Promise<void>;
  /** Resolves to null when `fileName` does not exist. */
  readFile(fileName: string): Promise<Buffer | null>;
  deleteFile(fileName: string): Promise<void>;
}

export async function ensureWritableDirectory(directory: string): Promise<void> {
  await mkdir(directory, {recursive: true});
  await access(directory, constants.W_OK);
}

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  // Two-character subdirectories keep each directory small.
  const getFilePath = (fileName: string): string =>
    path.join(mediaDirectory, fileName.slice(0, 2), fileName);

  return {
    writeFile: async (fileName, content) => {
      await mkdir(path.dirname(getFilePath(fileName)), {recursive: true});
      await writeFile(getFilePath(fileName), content, {flush: true});
    },
    readFile: fileName =>
      readFile(getFilePath(fileName)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') {
          return null;
        }
        throw error;
      }),
    deleteFile: fileName => rm(getFilePath(fileName), {force: true}),
  };
}
