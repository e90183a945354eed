import { createRetryingTask } from '@/services/sync/createRetryingTask';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.restoreAllMocks());

function createSlowAttempt(shouldRetry) {
  return jest.fn((_signal) => new Promise((resolve) => setTimeout(resolve, 100, { shouldRetry })));
}

it('doubles the retry delay up to one minute', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const attemptTimesSec = [];
  const task = createRetryingTask(async () => {
    attemptTimesSec.push(Date.now() / 1000);
    return { shouldRetry: attemptTimesSec.length < 9 };
  });

  await task.run();
  await jest.runAllTimersAsync();

  expect(attemptTimesSec).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

it('runs one more attempt for all the calls made during an attempt', async () => {
  const attempt = createSlowAttempt(false);
  const task = createRetryingTask(attempt);
  void task.run();
  await jest.advanceTimersByTimeAsync(50);

  void task.run();
  void task.run();
  await jest.runAllTimersAsync();

  expect(attempt).toHaveBeenCalledTimes(2);
});

it('neither retries nor runs a waiting attempt after cancel', async () => {
  const attempt = createSlowAttempt(true);
  const task = createRetryingTask(attempt);
  void task.run();
  await jest.advanceTimersByTimeAsync(50);
  void task.run();

  void task.cancel();
  await jest.runAllTimersAsync();

  expect(attempt).toHaveBeenCalledTimes(1);
});

it('runs with a new signal after cancel', async () => {
  const attempt = createSlowAttempt(false);
  const task = createRetryingTask(attempt);
  void task.run();
  await jest.advanceTimersByTimeAsync(50);

  void task.cancel();
  void task.run();
  await jest.runAllTimersAsync();

  expect(attempt.mock.calls.map(([signal]) => signal.aborted)).toEqual([true, false]);
});
