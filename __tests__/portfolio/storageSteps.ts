import {z} from 'zod';

import {FakeFileService, type FileFault} from '../../dev/fakes/FakeFileService';
import {createDocumentStore} from '../../src/store/persistence/documentStore';

const FORMAT = {name: 'notes', version: 1, parse: z.array(z.string()).parse};

type Disk = Map<string, string>;

export function encodeDocument(data: unknown, version = 1): string {
  return JSON.stringify({version, data});
}

export function createDisk(files: Record<string, string> = {}): Disk {
  return new Map(
    Object.entries(files).map(([name, text]) => [`documents/${name}`, text]),
  );
}

export function listFileNames(disk: Disk): string[] {
  return [...disk.keys()].map(path => path.replace('documents/', '')).sort();
}

/** Starts a new process on `disk`, and loads the document. */
export async function launchStore(disk: Disk) {
  const files = new FakeFileService(disk);
  const store = createDocumentStore(files, FORMAT);
  return {files, store, result: await store.load()};
}

export type Launch = Awaited<ReturnType<typeof launchStore>>;

/** Runs `operation` once for each of its file operations, with `fault` in that one. */
export async function injectFaultAtEveryStep(
  initialDisk: Disk,
  fault: FileFault,
  operation: (store: Launch['store']) => Promise<void>,
) {
  const cleanRun = await launchStore(new Map(initialDisk));
  const firstStep = cleanRun.files.operations.length;
  await operation(cleanRun.store);

  const runs = [];
  for (let step = firstStep; step < cleanRun.files.operations.length; step++) {
    const disk = new Map(initialDisk);
    const {files, store} = await launchStore(disk);
    files.selectFault = (_, index) => (index === step ? fault : undefined);
    const [{status}] = await Promise.allSettled([operation(store)]);
    runs.push({disk, store, hasSucceeded: status === 'fulfilled'});
  }
  expect(runs.length).toBeGreaterThan(3);
  return runs;
}

export const TWO_GENERATIONS = {
  'notes.1.json': encodeDocument(['older']),
  'notes.2.json': encodeDocument(['old']),
};
export const TRUNCATED = '{"version":1,"data":["lo';
