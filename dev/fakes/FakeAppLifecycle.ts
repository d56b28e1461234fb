import type { AppLifecycle } from '../../mobile/src/device/system';
import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new ListenerSet<boolean>();
  private isInForeground = true;

  isForeground = () => this.isInForeground;

  subscribe = this.listeners.subscribe;

  setForeground(isForeground: boolean): void {
    if (isForeground !== this.isInForeground) {
      this.isInForeground = isForeground;
      this.listeners.notifyListeners(isForeground);
    }
  }
}
