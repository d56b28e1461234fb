import type { NetworkMonitor } from '../../network';
import type { Unsubscribe } from '../../subscription';

export const ONLINE_POLL_INTERVAL_MS = 60_000;
export const OFFLINE_POLL_INTERVAL_MS = 5_000;

/** Calls probeBackend periodically while it has subscribers. probeBackend must not reject. */
export class PollingNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private isOnline: boolean | null = null;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private startedProbeCount = 0;
  private appliedProbeNumber = 0;

  constructor(private readonly probeBackend: () => Promise<boolean>) {}

  subscribe = (listener: (isOnline: boolean) => void): Unsubscribe => {
    this.listeners.add(listener);
    if (this.isOnline !== null) {
      listener(this.isOnline);
    }
    if (this.listeners.size === 1) {
      void this.checkConnection();
    }
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) {
        clearTimeout(this.pollTimer);
      }
    };
  };

  checkConnection = async (): Promise<boolean> => {
    this.startedProbeCount += 1;
    const probeNumber = this.startedProbeCount;
    const isOnline = await this.probeBackend();
    // A probe on the previous network can time out after a newer probe has succeeded.
    if (probeNumber > this.appliedProbeNumber) {
      this.appliedProbeNumber = probeNumber;
      this.applyProbeResult(isOnline);
    }
    return this.isOnline === true;
  };

  private applyProbeResult(isOnline: boolean): void {
    clearTimeout(this.pollTimer);
    if (this.listeners.size > 0) {
      this.pollTimer = setTimeout(
        () => void this.checkConnection(),
        isOnline ? ONLINE_POLL_INTERVAL_MS : OFFLINE_POLL_INTERVAL_MS,
      );
    }
    if (isOnline !== this.isOnline) {
      this.isOnline = isOnline;
      this.listeners.forEach(listener => listener(isOnline));
    }
  }
}
