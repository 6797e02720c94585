import type { KeyValueStore } from '../../src/device/key-value-store';
import { HARNESSES } from './harnesses';

describe.each(HARNESSES)('KeyValueStore (%s)', (_name, createHarness) => {
  let store: KeyValueStore;

  beforeEach(() => {
    store = createHarness().device.keyValueStore;
  });

  test('returns null for an unknown key', async () => {
    expect(await store.getItem('settings')).toBeNull();
  });

  test('returns the latest value', async () => {
    await store.setItem('settings', 'first');
    await store.setItem('settings', 'second');
    expect(await store.getItem('settings')).toBe('second');
  });

  test('returns null for a removed key', async () => {
    await store.setItem('settings', 'first');
    await store.removeItem('settings');
    expect(await store.getItem('settings')).toBeNull();
  });
});
