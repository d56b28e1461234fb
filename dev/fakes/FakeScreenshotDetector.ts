import type { ScreenshotDetector } from '../../mobile/src/device/screenshotDetector';
import { ListenerSet } from './ListenerSet';

export class FakeScreenshotDetector implements ScreenshotDetector {
  private readonly listeners = new ListenerSet();

  subscribe = this.listeners.subscribe;

  takeScreenshot(): void {
    this.listeners.notifyListeners();
  }
}
