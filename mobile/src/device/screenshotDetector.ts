import type { Unsubscribe } from './subscription';

export interface ScreenshotDetector {
  /** Reports screenshots until unsubscribed. Where the OS cannot report them, it blocks them instead. */
  subscribe(listener: () => void): Unsubscribe;
  /** Reports asynchronously whether the screen is being recorded or mirrored, and again when that starts. */
  subscribeToRecording(listener: (isRecording: boolean) => void): Unsubscribe;
}
