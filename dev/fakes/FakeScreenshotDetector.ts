import type { ScreenshotDetector } from '../../mobile/src/device/screenshotDetector';
import { ListenerSet } from './ListenerSet';

export class FakeScreenshotDetector implements ScreenshotDetector {
  private readonly screenshotListeners = new ListenerSet();
  private readonly recordingListeners = new ListenerSet<boolean>();
  private isRecording = false;

  subscribe = this.screenshotListeners.subscribe;

  subscribeToRecording = (listener: (isRecording: boolean) => void) => {
    void Promise.resolve().then(() => listener(this.isRecording));
    return this.recordingListeners.subscribe(listener);
  };

  takeScreenshot(): void {
    this.screenshotListeners.notifyListeners();
  }

  startRecording(): void {
    this.isRecording = true;
    this.recordingListeners.notifyListeners(true);
  }
}
