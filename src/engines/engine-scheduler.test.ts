import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { startTestApp } from '../../test/support/test-app';
import { waitUntil } from '../../test/support/wait-until';
import { AbortError } from '../common/abort';

function runSteps(app, steps, options = {}) {
  return app.scheduler.runJob(
    {
      modelKind: 'stt',
      priority: 'backlog',
      signal: new AbortController().signal,
      ...options,
    },
    async job => {
      for (const step of steps) {
        await job.runStep(step);
      }
    },
  );
}

async function rejectOnAbort(signal) {
  await once(signal, 'abort');
  throw new Error('Cancelled');
}

/** The step's first run lasts until it is suspended. Its second returns. */
async function startSuspendableJob(app) {
  const gpuUsage = [];
  const completion = runSteps(app, [
    async signal =>
      gpuUsage.push(app.engines.transcriber.loadedOptions.useGpu) === 1 &&
      rejectOnAbort(signal),
  ]);
  await waitUntil(() => gpuUsage.length === 1);
  return { gpuUsage, completion };
}

test('jobs of higher priority run between the steps of a long job', async () => {
  const app = await startTestApp();
  const order = [];
  const createStep = name => async () => order.push(name);

  await Promise.all([
    runSteps(app, [createStep('backlog 1'), createStep('backlog 2')]),
    runSteps(app, [createStep('interactive 1'), createStep('interactive 2')], {
      priority: 'interactive',
    }),
    runSteps(app, [createStep('live')], { priority: 'live' }),
  ]);

  expect(order).toEqual([
    'backlog 1',
    'live',
    'interactive 1',
    'interactive 2',
    'backlog 2',
  ]);
});

test('aborting a waiting job rejects it without running its step', async () => {
  const app = await startTestApp();
  const [runningController, waitingController] = [
    new AbortController(),
    new AbortController(),
  ];
  const runningJob = runSteps(app, [rejectOnAbort], {
    signal: runningController.signal,
  });
  const step = jest.fn();
  const waitingJob = runSteps(app, [step], {
    signal: waitingController.signal,
  });

  waitingController.abort();

  await expect(waitingJob).rejects.toThrow(AbortError);
  expect(step).not.toHaveBeenCalled();
  runningController.abort();
  await expect(runningJob).rejects.toThrow(AbortError);
});

test('a step without its model fails with a message', async () => {
  const app = await startTestApp({ hasModels: false });

  await expect(runSteps(app, [jest.fn()])).rejects.toMatchObject({
    textKey: 'error.modelMissing',
  });
});

describe('memory', () => {
  afterEach(() => jest.useRealTimers());

  test('a phone with little memory holds one model at a time', async () => {
    const app = await startTestApp({ systemInfo: { totalMemoryBytes: 3e9 } });
    await runSteps(app, [jest.fn()]);

    await runSteps(app, [jest.fn()], { modelKind: 'llm' });

    expect(app.engines.transcriber.loadedOptions).toBeNull();
  });

  test.each([
    ['two idle minutes', () => jest.advanceTimersByTime(120_000)],
    ['a memory warning', app => app.device.systemMonitor.sendMemoryWarning()],
    [
      'moving to the background',
      app => app.device.systemMonitor.setForeground(false),
    ],
  ])('an unused model is unloaded after %s', async (_, triggerUnload) => {
    const app = await startTestApp();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    await runSteps(app, [jest.fn()]);

    triggerUnload(app);
    await setImmediate();

    expect(app.engines.transcriber.loadedOptions).toBeNull();
  });
});

describe('on iOS in the background', () => {
  test('a step restarts on the CPU under a background task', async () => {
    const app = await startTestApp({
      systemInfo: { platform: 'ios', hasSupportedGpu: true },
    });
    const { gpuUsage, completion } = await startSuspendableJob(app);

    app.device.systemMonitor.setForeground(false);
    await completion;

    expect(gpuUsage).toEqual([true, false]);
  });

  test.each([
    [
      'without a background task',
      app => (app.device.backgroundTasks.isGranted = false),
    ],
    ['while audio is active', app => app.audioFocus.acquireFocus({})],
  ])('a step waits for the foreground %s', async (_, prepareApp) => {
    const app = await startTestApp({
      systemInfo: { platform: 'ios', hasSupportedGpu: true },
    });
    await prepareApp(app);
    const { gpuUsage, completion } = await startSuspendableJob(app);

    app.device.systemMonitor.setForeground(false);
    await setImmediate();
    app.device.systemMonitor.setForeground(true);
    await completion;

    expect(gpuUsage).toEqual([true, true]);
  });
});
