import {createActivityMonitor} from '@/tasks/activityMonitor';
import {startTask} from '@/tasks/taskRunner';

const START_DELAY_MS = 10_000;
const RETRY_DELAY_MS = 3_600_000;

function startTestTask(waitsForIdle: boolean) {
  const listPendingKeys = jest.fn(async () => []);
  const isJobRunning = jest.fn(() => false);
  const {recordActivity, waitUntilIdle} = createActivityMonitor(isJobRunning);
  startTask(
    {
      startDelayMs: START_DELAY_MS,
      retryDelayMs: RETRY_DELAY_MS,
      waitsForIdle,
      listPendingKeys,
    },
    {archive: {changeListeners: new Set()}, waitUntilIdle},
  );

  async function simulateActivity(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) {
      await jest.advanceTimersByTimeAsync(1000);
      recordActivity();
    }
  }
  return {listPendingKeys, isJobRunning, simulateActivity};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a task with waitsForIdle starts one delay after the last activity', async () => {
  const {listPendingKeys, simulateActivity} = startTestTask(true);
  await simulateActivity(30_000);
  expect(listPendingKeys).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(START_DELAY_MS);
  expect(listPendingKeys).toHaveBeenCalledTimes(1);
});

test('continuous activity postpones a task by at most a minute', async () => {
  const {listPendingKeys, simulateActivity} = startTestTask(true);
  await simulateActivity(60_000 + START_DELAY_MS);
  expect(listPendingKeys).toHaveBeenCalledTimes(1);
});

test('activity does not postpone a task without waitsForIdle', async () => {
  const {listPendingKeys, simulateActivity} = startTestTask(false);
  await simulateActivity(START_DELAY_MS);
  expect(listPendingKeys).toHaveBeenCalledTimes(1);
});

test('a task with waitsForIdle starts only after a running job', async () => {
  const {listPendingKeys, isJobRunning} = startTestTask(true);
  isJobRunning.mockReturnValue(true);
  await jest.advanceTimersByTimeAsync(100 * START_DELAY_MS);
  expect(listPendingKeys).not.toHaveBeenCalled();
  isJobRunning.mockReturnValue(false);
  await jest.advanceTimersByTimeAsync(START_DELAY_MS);
  expect(listPendingKeys).toHaveBeenCalledTimes(1);
});

test('a retry also waits for a running job', async () => {
  const {listPendingKeys, isJobRunning} = startTestTask(true);
  await jest.advanceTimersByTimeAsync(START_DELAY_MS);
  isJobRunning.mockReturnValue(true);
  await jest.advanceTimersByTimeAsync(2 * RETRY_DELAY_MS);
  expect(listPendingKeys).toHaveBeenCalledTimes(1);
});
