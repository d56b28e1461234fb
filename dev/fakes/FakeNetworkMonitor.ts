import type { NetworkMonitor } from '../../mobile/src/device/network';
import { ListenerSet } from './ListenerSet';

/** Reports connectivity. The device's NetworkProxy is what makes its traffic fail. */
export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new ListenerSet<boolean>();
  private isOnline = true;

  subscribe = (listener: (isOnline: boolean) => void) => {
    // NetInfo reports the initial state asynchronously.
    const timer = setTimeout(() => listener(this.isOnline), 0);
    const unsubscribe = this.listeners.subscribe(listener);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };

  checkConnection = async () => this.isOnline;

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.isOnline) {
      this.isOnline = isOnline;
      this.listeners.notifyListeners(isOnline);
    }
  }
}
