import {z} from 'zod';

import {FakeFileService, type FileFault} from '../../dev/fakes/FakeFileService';
import {createDocumentStore} from '../../src/store/persistence/documentStore';

const FORMAT = {name: 'notes', version: 1, parse: z.array(z.string()).parse};
const FAULTS: FileFault[] = ['reject', 'truncate', 'crash'];

type Disk = Map<string, string>;

function encodeDocument(data: unknown, version = 1): string {
  return JSON.stringify({version, data});
}

function createDisk(files: Record<string, string> = {}): Disk {
  return new Map(
    Object.entries(files).map(([name, text]) => [`documents/${name}`, text]),
  );
}

function listFileNames(disk: Disk): string[] {
  return [...disk.keys()].map(path => path.replace('documents/', '')).sort();
}

/** Starts a new process on `disk`, and loads the document. */
async function launchStore(disk: Disk) {
  const files = new FakeFileService(disk);
  const store = createDocumentStore(files, FORMAT);
  return {files, store, result: await store.load()};
}

type Launch = Awaited<ReturnType<typeof launchStore>>;

/** Runs `operation` once for each of its file operations, with `fault` in that one. */
async function injectFaultAtEveryStep(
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

const TWO_GENERATIONS = {
  'notes.1.json': encodeDocument(['older']),
  'notes.2.json': encodeDocument(['old']),
};
const TRUNCATED = '{"version":1,"data":["lo';

describe.each([
  ['no document', {}, undefined],
  ['two generations', TWO_GENERATIONS, ['old']],
  [
    'a damaged newest file',
    {...TWO_GENERATIONS, 'notes.3.json': TRUNCATED},
    ['old'],
  ],
])('a save on %s', (_description, files, oldData) => {
  const saveNew = (store: Launch['store']) => store.save(['new']);

  it.each(FAULTS)(
    'leaves the old or the new document after a %s at any step',
    async fault => {
      const runs = await injectFaultAtEveryStep(
        createDisk(files),
        fault,
        saveNew,
      );

      for (const {disk, hasSucceeded} of runs) {
        const {result} = await launchStore(disk);
        expect(result.status).not.toBe('unreadable');
        expect(hasSucceeded ? [['new']] : [oldData, ['new']]).toContainEqual(
          result.data,
        );
      }
    },
  );

  it.each(['reject', 'truncate'] as const)(
    'is not loaded after it reported a %s as a failure',
    async fault => {
      const runs = await injectFaultAtEveryStep(
        createDisk(files),
        fault,
        saveNew,
      );

      for (const {disk} of runs.filter(run => !run.hasSucceeded)) {
        expect((await launchStore(disk)).result.data).toEqual(oldData);
      }
    },
  );

  it.each(['reject', 'truncate'] as const)(
    'can be retried after a %s at any step',
    async fault => {
      const runs = await injectFaultAtEveryStep(
        createDisk(files),
        fault,
        saveNew,
      );

      for (const {disk, store} of runs) {
        await store.save(['retry']);
        expect((await launchStore(disk)).result).toEqual({
          status: 'loaded',
          data: ['retry'],
        });
      }
    },
  );

  it('survives a second crash at any step after a first one', async () => {
    const firstRuns = await injectFaultAtEveryStep(
      createDisk(files),
      'crash',
      saveNew,
    );

    for (const first of firstRuns) {
      const {data} = (await launchStore(first.disk)).result;
      const secondRuns = await injectFaultAtEveryStep(
        first.disk,
        'crash',
        store => store.save(['newer']),
      );
      for (const {disk} of secondRuns) {
        const {result} = await launchStore(disk);
        expect(result.status).not.toBe('unreadable');
        expect([data, ['newer']]).toContainEqual(result.data);
      }
    }
  });
});

describe('generations', () => {
  it('keeps the current and the previous one of concurrent saves', async () => {
    const disk = createDisk();
    const {store} = await launchStore(disk);

    await Promise.all(
      Array.from({length: 10}, (_, index) => store.save([`${index}`])),
    );

    expect(listFileNames(disk)).toEqual(['notes.10.json', 'notes.9.json']);
    expect((await launchStore(disk)).result.data).toEqual(['9']);
  });

  it.each([TRUNCATED, '', 'null', encodeDocument([1]), encodeDocument([], 0)])(
    'loads the previous one when the newest is %j',
    async text => {
      const disk = createDisk({...TWO_GENERATIONS, 'notes.3.json': text});

      expect((await launchStore(disk)).result).toEqual({
        status: 'recovered',
        data: ['old'],
      });
    },
  );

  it('keeps a damaged file through later saves', async () => {
    const disk = createDisk({...TWO_GENERATIONS, 'notes.3.json': TRUNCATED});
    const {store} = await launchStore(disk);

    await Promise.all(['a', 'b', 'c'].map(note => store.save([note])));

    expect(disk.get('documents/notes.1.archived')).toBe(TRUNCATED);
  });

  it('does not fall back to an older one when a read fails', async () => {
    const {files, store} = await launchStore(createDisk(TWO_GENERATIONS));
    files.selectFault = ({path}) =>
      path.endsWith('2.json') ? 'reject' : undefined;

    expect(await store.load()).toEqual({status: 'unreadable'});
  });
});

describe.each([
  ['unreadable', {'notes.1.json': TRUNCATED}],
  ['newerVersion', {...TWO_GENERATIONS, 'notes.3.json': encodeDocument({}, 2)}],
])('a document with status %s', (status, files) => {
  it('is never overwritten', async () => {
    const disk = createDisk(files);
    const {store, result} = await launchStore(disk);

    await expect(store.save([])).rejects.toThrow('not loaded');

    expect(result).toEqual({status});
    expect(disk).toEqual(createDisk(files));
  });

  it('keeps every file when it is archived', async () => {
    const disk = createDisk(files);
    const {store} = await launchStore(disk);

    await store.archiveAll();
    await store.save(['new']);

    expect([...disk.values()]).toEqual(
      expect.arrayContaining(Object.values(files)),
    );
  });
});

it('never exposes an older generation when archiving is interrupted', async () => {
  const disk = createDisk({
    ...TWO_GENERATIONS,
    'notes.3.json': encodeDocument({}, 2),
  });

  const runs = await injectFaultAtEveryStep(disk, 'crash', store =>
    store.archiveAll(),
  );

  for (const run of runs) {
    expect((await launchStore(run.disk)).result.status).toBe('newerVersion');
  }
});

describe('deleteAll', () => {
  const files = {
    'notes.1.archived': TRUNCATED,
    'notes.3.tmp': TRUNCATED,
    'notes.2.json': encodeDocument(['old']),
    'notes.1.json': encodeDocument(['older']),
    'settings.1.json': encodeDocument({}),
  };

  it('deletes every file of its own document only', async () => {
    const disk = createDisk(files);
    const {store} = await launchStore(disk);

    await store.deleteAll();

    expect(listFileNames(disk)).toEqual(['settings.1.json']);
  });

  it('leaves the current document when it is interrupted', async () => {
    const runs = await injectFaultAtEveryStep(
      createDisk(files),
      'crash',
      store => store.deleteAll(),
    );

    for (const {disk} of runs) {
      expect((await launchStore(disk)).result.data).toEqual(['old']);
    }
  });
});

it('uses a fake that refuses to overwrite on move', async () => {
  const files = new FakeFileService(
    createDisk({source: 'a', destination: 'b'}),
  );

  await expect(
    files.moveFile('documents', 'source', 'destination'),
  ).rejects.toThrow('EEXIST');
});
