import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from '../backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function runDefinedTask() {
  const [taskName = '', executor] = jest.mocked(defineTask).mock.lastCall ?? [];
  return executor?.({ data: null, error: null, executionInfo: { eventId: 'event', taskName } });
}

test('the task that is registered is the one that was defined', () => {
  registerBackgroundTask(() => Promise.resolve());

  expect(registerTaskAsync).toHaveBeenLastCalledWith(jest.mocked(defineTask).mock.lastCall?.[0], {
    minimumInterval: 30,
  });
});

test('a finished run reports success to the system', async () => {
  registerBackgroundTask(() => Promise.resolve());

  await expect(runDefinedTask()).resolves.toBe('success');
});

test('a rejected run reports failure to the system', async () => {
  registerBackgroundTask(() => Promise.reject(new Error('Publishing failed.')));

  await expect(runDefinedTask()).resolves.toBe('failed');
});
