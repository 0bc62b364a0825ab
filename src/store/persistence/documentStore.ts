import type {FileService} from '../../services/FileService';
import {createSerialQueue} from './serialQueue';

export interface DocumentFormat<T> {
  /** File name prefix: generations are `<name>.<generation>.json`. */
  name: string;
  version: number;
  /** Validates the stored data, and throws when it is invalid. */
  parse(data: unknown): T;
}

export type LoadResult<T> =
  | {status: 'loaded' | 'recovered'; data: T}
  | {status: 'empty' | 'unreadable' | 'newerVersion'; data?: undefined};

/** One versioned JSON document. Operations run one at a time, in call order. */
export interface DocumentStore<T> {
  /** `recovered` means that the newest file is invalid and an older one loaded. */
  load(): Promise<LoadResult<T>>;
  /** Rejects unless the last `load` found a usable document, or none at all. */
  save(data: T): Promise<void>;
  /** Commits `data` whatever `load` found, and then archives the older files. */
  replace(data: T): Promise<void>;
  /** Deletes every generation, and every temporary and archived file. */
  deleteAll(): Promise<void>;
}

const DIRECTORY = 'documents';

type Extension = 'json' | 'tmp' | 'archived';

function decodeDocument<T>(
  text: string,
  format: DocumentFormat<T>,
): LoadResult<T> {
  try {
    const {version, data} = JSON.parse(text);
    if (version > format.version) {
      return {status: 'newerVersion'};
    }
    return version === format.version
      ? {status: 'loaded', data: format.parse(data)}
      : {status: 'unreadable'};
  } catch {
    return {status: 'unreadable'};
  }
}

export function createDocumentStore<T>(
  files: FileService,
  format: DocumentFormat<T>,
): DocumentStore<T> {
  const enqueue = createSerialQueue();
  let isWritable = false;
  let validGeneration = 0;

  function getFileName(
    generation: number,
    extension: Extension = 'json',
  ): string {
    return `${format.name}.${generation}.${extension}`;
  }

  async function listOwnFiles(): Promise<string[]> {
    const names = await files.listFiles(DIRECTORY);
    return names.filter(name => name.startsWith(`${format.name}.`));
  }

  /** Returns the numbers of the files with `extension`, highest first. */
  async function listGenerations(
    extension: Extension = 'json',
  ): Promise<number[]> {
    const pattern = new RegExp(`\\.(\\d+)\\.${extension}$`);
    return (await listOwnFiles())
      .flatMap(name => pattern.exec(name)?.[1] ?? [])
      .map(Number)
      .sort((left, right) => right - left);
  }

  /** `generations` is highest first. */
  async function archiveGenerations(generations: number[]): Promise<void> {
    // The newest file goes last, so a failure cannot expose an older one.
    for (const generation of [...generations].reverse()) {
      const [lastArchive = 0] = await listGenerations('archived');
      await files.moveFile(
        DIRECTORY,
        getFileName(generation),
        getFileName(lastArchive + 1, 'archived'),
      );
    }
  }

  async function readNewestValid(): Promise<LoadResult<T>> {
    const uncommitted = await listGenerations('tmp');
    let hasInvalidFile = false;
    validGeneration = 0;
    for (const generation of await listGenerations()) {
      const text = await files.readFile(DIRECTORY, getFileName(generation));
      const result = decodeDocument(text, format);
      if (result.status === 'newerVersion') {
        return result;
      }
      if (result.status === 'loaded') {
        validGeneration = generation;
        return {...result, status: hasInvalidFile ? 'recovered' : 'loaded'};
      }
      // A partial file beside its temporary file is a save that never completed.
      hasInvalidFile ||= !uncommitted.includes(generation);
    }
    return {status: hasInvalidFile ? 'unreadable' : 'empty'};
  }

  async function verifyFile(name: string, expected: string): Promise<void> {
    if ((await files.readFile(DIRECTORY, name)) !== expected) {
      throw new Error(`File ${name} was written incompletely.`);
    }
  }

  /**
   * Keeps the current and the previous generation. `replace` skips a number, so
   * generations below a gap belong to a replaced document and are archived.
   */
  async function removeObsoleteFiles(): Promise<void> {
    const generations = await listGenerations();
    const consecutive = generations.filter(
      (generation, index) => generation === validGeneration - index,
    );
    await archiveGenerations(generations.slice(consecutive.length));
    const obsoleteNames = [
      // The oldest file goes first, so a failure leaves no gap.
      ...consecutive
        .slice(2)
        .reverse()
        .map(generation => getFileName(generation)),
      ...(await listGenerations('tmp')).map(generation =>
        getFileName(generation, 'tmp'),
      ),
    ];
    for (const name of obsoleteNames) {
      await files.deleteFile(DIRECTORY, name);
    }
  }

  /** One read after the move verifies both the write and the move. */
  async function commitGeneration(generation: number, data: T): Promise<void> {
    const name = getFileName(generation);
    const temporaryName = getFileName(generation, 'tmp');
    const text = JSON.stringify({version: format.version, data});
    await files.writeFile(DIRECTORY, temporaryName, text);
    try {
      await files.moveFile(DIRECTORY, temporaryName, name);
      await verifyFile(name, text);
    } catch (error) {
      // The save is reported as failed, so the next launch must not load it.
      await files.deleteFile(DIRECTORY, name).catch(() => undefined);
      throw error;
    }
    validGeneration = generation;
    // The data is stored; the next save retries a failed clean-up.
    await removeObsoleteFiles().catch(() => undefined);
  }

  return {
    load: () =>
      enqueue(async () => {
        // An I/O error may be transient, so it never selects an older generation.
        const result = await readNewestValid().catch((): LoadResult<T> => ({
          status: 'unreadable',
        }));
        isWritable =
          result.status !== 'unreadable' && result.status !== 'newerVersion';
        return result;
      }),

    save: data =>
      enqueue(async () => {
        if (!isWritable) {
          throw new Error(`Document ${format.name} is not loaded.`);
        }
        const generations = await listGenerations();
        await archiveGenerations(
          generations.filter(generation => generation > validGeneration),
        );
        await commitGeneration(validGeneration + 1, data);
      }),

    replace: data =>
      enqueue(async () => {
        const [newestGeneration = 0] = await listGenerations();
        await commitGeneration(newestGeneration + 2, data);
        isWritable = true;
      }),

    deleteAll: () =>
      enqueue(async () => {
        // The current generation goes last, so a failure cannot expose an older one.
        const [newestGeneration = 0] = await listGenerations();
        const currentName = getFileName(validGeneration || newestGeneration);
        const names = await listOwnFiles();
        names.sort(
          (left, right) =>
            Number(left === currentName) - Number(right === currentName),
        );
        for (const name of names) {
          await files.deleteFile(DIRECTORY, name);
        }
        validGeneration = 0;
        isWritable = true;
      }),
  };
}
