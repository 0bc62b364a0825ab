import {Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import {
  backgroundService,
  registerHeadlessTask,
} from '../../src/native/backgroundService';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const library = jest.mocked(BackgroundFetch);

beforeEach(() => {
  jest.clearAllMocks();
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('finishes a fetch event only after its task', async () => {
  const steps: string[] = [];
  library.finish.mockImplementationOnce(() => steps.push('finish'));
  await backgroundService.scheduleTask(async () => {
    await Promise.resolve();
    steps.push('task');
  });

  await library.configure.mock.calls[0][1]('fetch');

  expect(steps).toEqual(['task', 'finish']);
});

it('finishes a fetch event whose task fails', async () => {
  await backgroundService.scheduleTask(() => Promise.reject(new Error('I/O')));

  await library.configure.mock.calls[0][1]('fetch');

  expect(library.finish).toHaveBeenCalledWith('fetch');
});

it('runs the headless task for a fetch event on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const task = jest.fn().mockResolvedValue(undefined);
  registerHeadlessTask(task);

  await library.configure.mock.calls[0][1]('fetch');

  expect(task).toHaveBeenCalledTimes(1);
});

it.each([
  [false, 1],
  [true, 0],
])(
  'runs an Android headless event with timeout %p %i times, and finishes it',
  async (timeout, expectedRunCount) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const task = jest.fn().mockResolvedValue(undefined);
    registerHeadlessTask(task);

    await library.registerHeadlessTask.mock.calls[0][0]({
      taskId: 'fetch',
      timeout,
    });

    expect(task).toHaveBeenCalledTimes(expectedRunCount);
    expect(library.finish).toHaveBeenCalledWith('fetch');
  },
);
