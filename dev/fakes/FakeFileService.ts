import type {
  FileService,
  StorageDirectory,
} from '../../src/services/FileService';

/** Maps `<directory>/<name>` to file contents. A `Map` satisfies it. */
export interface FileBackend {
  get(path: string): string | undefined | Promise<string | undefined>;
  set(path: string, contents: string): unknown;
  delete(path: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

/**
 * `reject` fails before any change. `truncate` stores half of the contents and
 * reports success. `crash` stores half of the contents, and fails this and every
 * later operation, as a terminated process would.
 */
export type FileFault = 'reject' | 'truncate' | 'crash';

export interface FileOperation {
  type: keyof FileService;
  path: string;
}

/** Behaves like the worst real file system: nothing is atomic or overwrites. */
export class FakeFileService implements FileService {
  readonly operations: FileOperation[] = [];

  /** Decides the fault of each operation; `index` counts from the first one. */
  selectFault: (
    operation: FileOperation,
    index: number,
  ) => FileFault | undefined = () => undefined;

  private hasCrashed = false;

  constructor(readonly backend: FileBackend = new Map<string, string>()) {}

  async listFiles(directory: StorageDirectory): Promise<string[]> {
    this.beginOperation('listFiles', directory);
    return [...(await this.backend.keys())]
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => path.slice(directory.length + 1));
  }

  async readFile(directory: StorageDirectory, name: string): Promise<string> {
    this.beginOperation('readFile', `${directory}/${name}`);
    return this.getContents(`${directory}/${name}`);
  }

  async writeFile(
    directory: StorageDirectory,
    name: string,
    contents: string,
  ): Promise<void> {
    const path = `${directory}/${name}`;
    const fault = this.beginOperation('writeFile', path);
    await this.setContents(path, contents, fault);
  }

  async moveFile(
    directory: StorageDirectory,
    sourceName: string,
    destinationName: string,
  ): Promise<void> {
    const source = `${directory}/${sourceName}`;
    const destination = `${directory}/${destinationName}`;
    const fault = this.beginOperation('moveFile', destination);
    if ((await this.backend.get(destination)) !== undefined) {
      throw new Error(`EEXIST: ${destination} already exists`);
    }
    await this.setContents(destination, await this.getContents(source), fault);
    await this.backend.delete(source);
  }

  async deleteFile(directory: StorageDirectory, name: string): Promise<void> {
    const path = `${directory}/${name}`;
    this.beginOperation('deleteFile', path);
    await this.getContents(path);
    await this.backend.delete(path);
  }

  private beginOperation(
    type: FileOperation['type'],
    path: string,
  ): FileFault | undefined {
    const operation = {type, path};
    const fault = this.hasCrashed
      ? 'reject'
      : this.selectFault(operation, this.operations.length);
    this.operations.push(operation);
    this.hasCrashed ||= fault === 'crash';
    const isWrite = type === 'writeFile' || type === 'moveFile';
    if (fault === 'reject' || (fault === 'crash' && !isWrite)) {
      throw new Error('ENOSPC: no space left on device');
    }
    return fault;
  }

  private async getContents(path: string): Promise<string> {
    const contents = await this.backend.get(path);
    if (contents === undefined) {
      throw new Error(`ENOENT: ${path} does not exist`);
    }
    return contents;
  }

  private async setContents(
    path: string,
    contents: string,
    fault: FileFault | undefined,
  ): Promise<void> {
    const length = fault ? Math.floor(contents.length / 2) : contents.length;
    await this.backend.set(path, contents.slice(0, length));
    if (fault === 'crash') {
      throw new Error('EINTR: the process was terminated');
    }
  }
}
