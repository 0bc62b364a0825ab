import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type {FileService, StorageDirectory} from '../services/FileService';

const DIRECTORY_PATHS: Record<StorageDirectory, string> = {
  documents: `${DocumentDirectoryPath}/records`,
  cache: `${CachesDirectoryPath}/market`,
  // On Android, react-native-share serves files of the cache directory only.
  exports: `${CachesDirectoryPath}/exports`,
};

export function getFilePath(directory: StorageDirectory, name: string): string {
  return `${DIRECTORY_PATHS[directory]}/${name}`;
}

/**
 * Runs before every listing and write, because the system may delete a cache
 * directory at any time. Android's backup rules are in its manifest.
 */
function createDirectory(directory: StorageDirectory): Promise<void> {
  return mkdir(DIRECTORY_PATHS[directory], {
    NSURLIsExcludedFromBackupKey: true,
  });
}

export const fileService: FileService = {
  async listFiles(directory) {
    await createDirectory(directory);
    return readdir(DIRECTORY_PATHS[directory]);
  },

  readFile: (directory, name) => readFile(getFilePath(directory, name), 'utf8'),

  async writeFile(directory, name, contents) {
    await createDirectory(directory);
    await writeFile(getFilePath(directory, name), contents, 'utf8');
  },

  moveFile: (directory, sourceName, destinationName) =>
    moveFile(
      getFilePath(directory, sourceName),
      getFilePath(directory, destinationName),
    ),

  deleteFile: (directory, name) => unlink(getFilePath(directory, name)),
};
