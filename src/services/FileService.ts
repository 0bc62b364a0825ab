/**
 * `documents` is durable and excluded from cloud backups. The system may clear
 * `cache` and `exports` at any time.
 */
export type StorageDirectory = 'documents' | 'cache' | 'exports';

/** UTF-8 text files. No operation is assumed to be atomic. */
export interface FileService {
  listFiles(directory: StorageDirectory): Promise<string[]>;
  /** Rejects when the file does not exist. */
  readFile(directory: StorageDirectory, name: string): Promise<string>;
  writeFile(
    directory: StorageDirectory,
    name: string,
    contents: string,
  ): Promise<void>;
  /** May reject when `destinationName` exists. */
  moveFile(
    directory: StorageDirectory,
    sourceName: string,
    destinationName: string,
  ): Promise<void>;
  /** Rejects when the file does not exist. */
  deleteFile(directory: StorageDirectory, name: string): Promise<void>;
}
