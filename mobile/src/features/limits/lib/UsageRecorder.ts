import {
  USAGE_REPORT_MAX_MINUTE_COUNT,
  type UsageReport,
} from '@sameroll/contracts/limits';

import type { AccountStorage } from '../../../offline/AccountStorage';
import type { ServerClock, ServerClockState } from './ServerClock';

const STORAGE_KEY = 'usage';

interface StoredUsage {
  clock: ServerClockState;
  unsentMinutes: number[];
}

interface UsageRecorderOptions {
  storage: AccountStorage;
  clock: ServerClock;
  sendReport: (report: UsageReport) => Promise<void>;
}

/** Keeps foreground minutes, and the clock that dates them, on the device until the server has them. */
export class UsageRecorder {
  /** Epoch minutes, oldest first. */
  unsentMinutes: number[] = [];
  private lastRecordedMinute: number | null = null;
  private isSending = false;

  constructor(private readonly options: UsageRecorderOptions) {}

  async restoreState(): Promise<void> {
    const { storage, clock } = this.options;
    // Limits must still apply when the record is unreadable.
    const stored = await storage
      .readValue<StoredUsage>(STORAGE_KEY)
      .catch(() => null);
    if (stored) {
      clock.state = stored.clock;
      this.unsentMinutes = stored.unsentMinutes;
    }
  }

  storeState(): void {
    const { storage, clock } = this.options;
    const usage: StoredUsage = {
      clock: clock.state,
      unsentMinutes: this.unsentMinutes,
    };
    // After a failed write the state remains in memory, and the next minute writes it again.
    storage.writeValue(STORAGE_KEY, usage).catch(() => undefined);
  }

  recordMinute(epochMinute: number): void {
    if (epochMinute !== this.lastRecordedMinute) {
      this.lastRecordedMinute = epochMinute;
      this.unsentMinutes = [...this.unsentMinutes, epochMinute];
    }
  }

  async sendMinutes(): Promise<void> {
    if (this.isSending) {
      return;
    }
    const { clock, sendReport } = this.options;
    this.isSending = true;
    try {
      while (this.unsentMinutes.length > 0) {
        const epochMinutes = this.unsentMinutes.slice(
          0,
          USAGE_REPORT_MAX_MINUTE_COUNT,
        );
        const sentAt = new Date(clock.getTimeMs()).toISOString();
        await sendReport({ sentAt, epochMinutes });
        this.unsentMinutes = this.unsentMinutes.slice(epochMinutes.length);
        this.storeState();
      }
    } catch {
      // The minutes stay in unsentMinutes for the next call.
    } finally {
      this.isSending = false;
    }
  }
}
