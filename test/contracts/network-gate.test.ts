import { HARNESSES } from './harnesses';

const CELLULAR = { type: 'cellular', isMetered: true } as const;

describe.each(HARNESSES)('NetworkGate (%s)', (_name, createHarness) => {
  test('returns the current status', async () => {
    const { device, setNetworkStatus } = createHarness();
    setNetworkStatus(CELLULAR);
    expect(await device.networkGate.getStatus()).toEqual(CELLULAR);
  });

  test('reports changes until the listener unsubscribes', () => {
    const { device, setNetworkStatus } = createHarness();
    const listener = jest.fn();
    const unsubscribe = device.networkGate.addChangeListener(listener);
    setNetworkStatus(CELLULAR);
    unsubscribe();
    setNetworkStatus({ type: 'none', isMetered: false });
    expect(listener.mock.calls).toEqual([[CELLULAR]]);
  });
});
