export type PermissionStatus = "granted" | "denied" | "undetermined";

export type CaptureListener = {
  /** Receives 16 kHz mono samples in [-1, 1]. Buffers have any length and belong to the listener. */
  onSamples(samples: Float32Array): void;
  /** The capture cannot continue. No buffer follows. */
  onError(error: Error): void;
};

export type Capture = { stop(): void };

export interface Microphone {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Opens a new stream. Rejects when the permission is missing or the input is in use. */
  startCapture(listener: CaptureListener): Promise<Capture>;
}
