import type { DeviceHarness } from './device-harness';
import { createPhoneHarness } from './phone-harness';
import { createStandInHarness } from './stand-in-harness';

/** Every contract suite runs once for each entry. */
export const HARNESSES: [name: string, createHarness: () => DeviceHarness][] = [
  ['stand-in', createStandInHarness],
  ['Android', () => createPhoneHarness('android')],
  ['iOS', () => createPhoneHarness('ios')],
];
