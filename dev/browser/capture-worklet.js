/* global AudioWorkletProcessor, registerProcessor */

const BUFFER_SAMPLE_COUNT = 1600;
/** A file that has ended delivers no channel, unlike a quiet microphone. */
const SILENT_QUANTUM = new Float32Array(128);

/** Collects 128-sample render quanta into buffers of 100 ms. */
class CaptureProcessor extends AudioWorkletProcessor {
  samples = new Float32Array(BUFFER_SAMPLE_COUNT);
  sampleCount = 0;

  process([[channel = SILENT_QUANTUM]]) {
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
