import type { BackgroundTaskRequest } from '../../src/device/system';
import type { DeviceHarness } from './device-harness';
import { HARNESSES } from './harnesses';

describe.each(HARNESSES)('BackgroundTasks (%s)', (_name, createHarness) => {
  let harness: DeviceHarness;
  let request: BackgroundTaskRequest;
  const startTask = () =>
    harness.device.backgroundTasks.startTask({ ...request });

  beforeEach(() => {
    harness = createHarness();
    request = { kind: 'download', title: 'Downloading', onExpire: jest.fn() };
  });

  test('resolves null when the system refuses', async () => {
    harness.refuseBackgroundTasks();
    expect(await startTask()).toBeNull();
  });

  test('finishes only its own task, however often it is called', async () => {
    const task = await startTask();
    await startTask();
    task.finishTask();
    task.finishTask();
    expect(harness.countBackgroundTasks()).toBe(1);
  });

  test('reports the expiry of every active task', async () => {
    await startTask();
    await startTask();
    harness.expireBackgroundTasks();
    expect(request.onExpire).toHaveBeenCalledTimes(2);
  });

  test('reports no expiry for a finished task', async () => {
    const task = await startTask();
    task.finishTask();
    harness.expireBackgroundTasks();
    expect(request.onExpire).not.toHaveBeenCalled();
  });
});
