import type {FileFault} from '../../dev/fakes/FakeFileService';
import {
  createDisk,
  injectFaultAtEveryStep,
  type Launch,
  launchStore,
  TRUNCATED,
  TWO_GENERATIONS,
} from './storageSteps';

const FAULTS: FileFault[] = ['reject', 'truncate', 'crash'];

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
