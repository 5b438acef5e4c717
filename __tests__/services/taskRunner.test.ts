import {startTask} from '@/tasks/taskRunner';

const START_DELAY_MS = 10_000;

function startTestTask(waitsForIdle: boolean) {
  const listPendingKeys = jest.fn(async () => []);
  const {postponeRun} = startTask(
    {
      startDelayMs: START_DELAY_MS,
      retryDelayMs: 3_600_000,
      waitsForIdle,
      listPendingKeys,
    },
    {archive: {changeListeners: new Set()}},
  );

  async function simulateActivity(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) {
      await jest.advanceTimersByTimeAsync(1000);
      postponeRun();
    }
  }
  return {listPendingKeys, simulateActivity};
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
