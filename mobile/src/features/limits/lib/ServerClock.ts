export interface ServerClockState {
  /** The device's time at the last synchronization. */
  synchronizedAtMs: number;
  offsetMs: number;
  latestTimeMs: number;
}

/** Estimates the server's time, so that limits do not depend on how the device's clock is set. */
export class ServerClock {
  state: ServerClockState = {
    synchronizedAtMs: 0,
    offsetMs: 0,
    latestTimeMs: 0,
  };

  /** receivedAtMs is the device's time when serverTime arrived. A repeated response is ignored. */
  synchronizeTime(serverTime: string, receivedAtMs: number): void {
    if (receivedAtMs !== this.state.synchronizedAtMs) {
      const serverTimeMs = Date.parse(serverTime);
      this.state = {
        synchronizedAtMs: receivedAtMs,
        offsetMs: serverTimeMs - receivedAtMs,
        latestTimeMs: serverTimeMs,
      };
    }
  }

  /** When the device's clock is set back, the estimate continues from its latest value. */
  getTimeMs(): number {
    const deviceTimeMs = Date.now();
    const timeMs = Math.max(
      deviceTimeMs + this.state.offsetMs,
      this.state.latestTimeMs,
    );
    this.state = {
      ...this.state,
      offsetMs: timeMs - deviceTimeMs,
      latestTimeMs: timeMs,
    };
    return timeMs;
  }
}
