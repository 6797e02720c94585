import { HARNESSES } from './harnesses';

describe.each(HARNESSES)('SystemMonitor (%s)', (_name, createHarness) => {
  test('names a phone platform', async () => {
    const { platform } =
      await createHarness().device.systemMonitor.getSystemInfo();
    expect(['android', 'ios']).toContain(platform);
  });

  test('reports a low battery', async () => {
    const { device, drainBattery } = createHarness();
    drainBattery();
    expect(await device.systemMonitor.getResourceStatus()).toEqual({
      isBatteryLow: true,
      isMemoryLow: false,
      isThermallyThrottled: false,
    });
  });

  test('tracks whether the app is in the foreground', () => {
    const { device, moveToBackground } = createHarness();
    expect(device.systemMonitor.isForeground()).toBe(true);
    moveToBackground();
    expect(device.systemMonitor.isForeground()).toBe(false);
  });

  test('reports a move to the background once', () => {
    const { device, moveToBackground } = createHarness();
    const listener = jest.fn();
    device.systemMonitor.addForegroundListener(listener);
    moveToBackground();
    expect(listener.mock.calls).toEqual([[false]]);
  });

  test('reports memory warnings until the listener unsubscribes', () => {
    const { device, sendMemoryWarning } = createHarness();
    const listener = jest.fn();
    const unsubscribe = device.systemMonitor.addMemoryWarningListener(listener);
    sendMemoryWarning();
    unsubscribe();
    sendMemoryWarning();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
