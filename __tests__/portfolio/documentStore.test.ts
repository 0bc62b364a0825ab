import {FakeFileService, type FileFault} from '../../dev/fakes/FakeFileService';
import {
  createDisk,
  encodeDocument,
  injectFaultAtEveryStep,
  launchStore,
  listFileNames,
  TRUNCATED,
  TWO_GENERATIONS,
} from './storageSteps';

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

  it('reads one file in a save', async () => {
    const {files, store} = await launchStore(createDisk(TWO_GENERATIONS));
    const firstStep = files.operations.length;

    await store.save(['new']);

    expect(
      files.operations.slice(firstStep).filter(({type}) => type === 'readFile'),
    ).toHaveLength(1);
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

  it('keeps every file when it is replaced', async () => {
    const disk = createDisk(files);
    const {store} = await launchStore(disk);

    await store.replace(['new']);

    expect([...disk.values()]).toEqual(
      expect.arrayContaining(Object.values(files)),
    );
  });
});

describe('an interrupted replacement', () => {
  const files = {...TWO_GENERATIONS, 'notes.3.json': encodeDocument({}, 2)};

  function injectFaults(fault: FileFault) {
    return injectFaultAtEveryStep(createDisk(files), fault, store =>
      store.replace(['new']),
    );
  }

  it.each(['reject', 'truncate', 'crash'] as const)(
    'leaves the old document or the new one after a %s',
    async fault => {
      for (const {disk} of await injectFaults(fault)) {
        expect([
          {status: 'newerVersion'},
          {status: 'loaded', data: ['new']},
        ]).toContainEqual((await launchStore(disk)).result);
      }
    },
  );

  // Archiving never reads a file, so it cannot detect a silently truncated move.
  it.each(['reject', 'crash'] as const)(
    'keeps every old file through later saves after a %s',
    async fault => {
      for (const {disk} of await injectFaults(fault)) {
        const {store, result} = await launchStore(disk);

        await (result.data ? store.save(['a']) : store.replace(['a']));
        await store.save(['b']);

        expect([...disk.values()]).toEqual(
          expect.arrayContaining(Object.values(files)),
        );
      }
    },
  );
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
