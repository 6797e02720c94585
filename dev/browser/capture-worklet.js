/* global AudioWorkletProcessor, registerProcessor */

const BUFFER_SAMPLE_COUNT = 1600;

/** Collects 128-sample render quanta into buffers of 100 ms. */
class CaptureProcessor extends AudioWorkletProcessor {
  samples = new Float32Array(BUFFER_SAMPLE_COUNT);
  sampleCount = 0;

  process([[channel = []]]) {
    for (const sample of channel) {
      this.samples[this.sampleCount++] = sample;
      if (this.sampleCount === BUFFER_SAMPLE_COUNT) {
        this.port.postMessage(this.samples);
        this.sampleCount = 0;
      }
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);
