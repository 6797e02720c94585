import type { Microphone } from '../../src/device/microphone';
import { waitUntil } from '../support/wait-until';
import type { DeviceHarness } from './device-harness';
import { HARNESSES } from './harnesses';

describe.each(HARNESSES)('Microphone (%s)', (_name, createHarness) => {
  let harness: DeviceHarness;
  let microphone: Microphone;
  let receivedSamples: number[];
  let interruptionCount: number;

  function startCapture(): Promise<void> {
    return microphone.startCapture({
      onSamples: samples => receivedSamples.push(...samples),
      onInterruption: () => interruptionCount++,
    });
  }

  async function interruptCapture(): Promise<void> {
    harness.startCall();
    await waitUntil(() => interruptionCount > 0);
  }

  function deliverSample(value: number): void {
    harness.deliverSamples(Float32Array.of(value));
  }

  beforeEach(() => {
    harness = createHarness();
    microphone = harness.device.microphone;
    receivedSamples = [];
    interruptionCount = 0;
  });

  afterEach(() => microphone.stopCapture());

  test('reports a granted permission', async () => {
    expect(await microphone.requestPermission()).toBe(true);
    expect(await microphone.hasPermission()).toBe(true);
  });

  test('reports a denied permission', async () => {
    harness.denyMicrophone();
    expect(await microphone.requestPermission()).toBe(false);
    expect(await microphone.hasPermission()).toBe(false);
  });

  test('omits the samples of a pause', async () => {
    await startCapture();
    deliverSample(0.25);
    await microphone.pauseCapture();
    deliverSample(0.5);
    await microphone.resumeCapture();
    deliverSample(0.75);
    expect(receivedSamples).toEqual([0.25, 0.75]);
  });

  test('delivers nothing after stopping', async () => {
    await startCapture();
    await microphone.stopCapture();
    deliverSample(0.5);
    expect(receivedSamples).toEqual([]);
  });

  test('starts again after stopping while paused', async () => {
    await startCapture();
    await microphone.pauseCapture();
    await microphone.stopCapture();
    await startCapture();
    deliverSample(0.5);
    expect(receivedSamples).toEqual([0.5]);
  });

  test('stays paused after a call ends', async () => {
    await startCapture();
    await interruptCapture();
    harness.endCall();
    deliverSample(0.5);
    expect(receivedSamples).toEqual([]);
  });

  test('refuses to resume until the call ends', async () => {
    await startCapture();
    await interruptCapture();
    await expect(microphone.resumeCapture()).rejects.toThrow();
    harness.endCall();
    await microphone.resumeCapture();
    deliverSample(0.5);
    expect(receivedSamples).toEqual([0.5]);
  });

  test('refuses to start until the call ends', async () => {
    harness.startCall();
    await expect(startCapture()).rejects.toThrow();
    harness.endCall();
    await startCapture();
    deliverSample(0.5);
    expect(receivedSamples).toEqual([0.5]);
  });
});
