/** Forwards each block of microphone samples to the main thread. */
class CaptureProcessor extends AudioWorkletProcessor {
  process([[samples]]) {
    if (samples) {
      this.port.postMessage(samples);
    }
    return true;
  }
}

registerProcessor("capture", CaptureProcessor);
