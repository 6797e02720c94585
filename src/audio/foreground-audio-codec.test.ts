import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { SimulatedSystemMonitor } from '../../dev/stand-ins/simulated-system-monitor';
import { createForegroundAudioCodec } from './foreground-audio-codec';

test('work that the background interrupts repeats only in the foreground', async () => {
  const systemMonitor = new SimulatedSystemMonitor();
  const measureLevels = jest
    .fn()
    .mockImplementationOnce((_path, _bucketMs, signal) =>
      once(signal, 'abort').then(() => Promise.reject(new Error('Aborted'))),
    )
    .mockImplementation(async () => [Number(systemMonitor.isForeground())]);
  const levels = createForegroundAudioCodec(
    { measureLevels },
    systemMonitor,
  ).measureLevels('note.wav', 32);

  systemMonitor.setForeground(false);
  await setImmediate();
  systemMonitor.setForeground(true);

  expect(await levels).toEqual([1]);
});
