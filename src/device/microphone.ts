/** Audio capture and the notifications that control it from a locked phone. */
import type { Unsubscribe } from './subscription';

export interface CaptureListener {
  /** 16 kHz mono samples in [-1, 1], about 100 ms a call, valid during it. */
  onSamples(samples: Float32Array): void;
  /** A call or another app took the microphone. Capture is now paused. */
  onInterruption(): void;
}

export interface Microphone {
  /** Prompts if the system still allows it. Resolves true when granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  startCapture(listener: CaptureListener): Promise<void>;
  /** No samples are delivered until `resumeCapture`. */
  pauseCapture(): Promise<void>;
  /** Rejects while the microphone is unavailable, as during a call. */
  resumeCapture(): Promise<void>;
  /** No samples are delivered after this resolves. */
  stopCapture(): Promise<void>;
}

export type RecordingAction = 'pause' | 'resume' | 'stop' | 'continueAsMeeting';

export interface RecordingNotificationContent {
  title: string;
  text: string;
  actions: { id: RecordingAction; label: string }[];
}

export interface RecordingNotifications {
  /**
   * Shows or updates the ongoing notification. On Android the first call
   * starts the microphone foreground service, so the app must be visible.
   */
  showStatus(content: RecordingNotificationContent): Promise<void>;
  hideStatus(): Promise<void>;
  /** Shows an alert on the lock screen, replacing the previous one. */
  showAlert(content: RecordingNotificationContent): Promise<void>;
  hideAlert(): Promise<void>;
  addActionListener(listener: (action: RecordingAction) => void): Unsubscribe;
}
