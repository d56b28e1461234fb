import type { Unsubscribe } from './subscription';

export interface ScreenshotDetector {
  /** Reports screenshots until unsubscribed. Where the OS cannot report them, it blocks them instead. */
  subscribe(listener: () => void): Unsubscribe;
}
