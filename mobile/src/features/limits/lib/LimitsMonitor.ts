import {
  calculateLock,
  getEpochMinute,
  type Lock,
  type LockSchedule,
  lockSchema,
  MINUTE_MS,
  predictNextLock,
  type UpcomingLock,
} from '@sameroll/contracts/lock';
import { QueryObserver, replaceEqualDeep } from '@tanstack/react-query';

import {
  createOwnLimitsQuery,
  invalidateLimits,
  sendUsageReport,
} from '../../../api/limits';
import type { Account } from '../../../context/openAccount';
import type { Unsubscribe } from '../../../device/subscription';
import type { AppLifecycle } from '../../../device/system';
import { ObservableValue } from '../../../utils/ObservableValue';
import { ServerClock } from './ServerClock';
import { UsageRecorder } from './UsageRecorder';

const WARNING_MINUTES = 5;

export interface LockState {
  lock: Lock | null;
  /** Set in the foreground during the last WARNING_MINUTES before a lock. */
  warning: UpcomingLock | null;
}

type MonitoredAccount = Pick<
  Account,
  'http' | 'lastRequestError' | 'queryClient' | 'storage'
>;

/** Each minute, applies a teen's cached limits and records their usage. It works without a connection. */
export class LimitsMonitor {
  readonly state: ObservableValue<LockState>;
  private readonly clock = new ServerClock();
  private readonly usage: UsageRecorder;
  private readonly query;
  /** From a 403. It holds until its unlockAt or until newer limits arrive. */
  private reportedLock: Lock | null = null;
  private minuteTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly account: MonitoredAccount,
    private readonly appLifecycle: AppLifecycle,
  ) {
    const { http, queryClient, storage } = account;
    this.query = createOwnLimitsQuery(http);
    this.usage = new UsageRecorder({
      storage,
      clock: this.clock,
      async sendReport(report) {
        await sendUsageReport(http, report);
        // Also brings in the minutes of the teen's other devices.
        await invalidateLimits(queryClient);
      },
    });
    // Calculated now, so that a locked app shows no content in its first frame.
    this.synchronizeClock();
    this.state = new ObservableValue(
      this.calculateState(this.clock.getTimeMs()),
    );
  }

  /** Returns the function that stops it. */
  startMonitoring(): Unsubscribe {
    const subscriptions = this.usage
      .restoreState()
      .then(() => this.subscribeToInputs());
    return () =>
      void subscriptions.then(unsubscribeFunctions => {
        unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
        clearTimeout(this.minuteTimer);
      });
  }

  private subscribeToInputs(): Unsubscribe[] {
    const { queryClient, lastRequestError } = this.account;
    const observer = new QueryObserver(queryClient, {
      ...this.query,
      notifyOnChangeProps: ['dataUpdatedAt'],
      // Staleness is measured with the device's clock, which may have been changed.
      refetchOnWindowFocus: 'always',
      refetchOnReconnect: 'always',
    });
    this.handleNewLimits();
    return [
      observer.subscribe(() => this.handleNewLimits()),
      lastRequestError.subscribe(() => this.handleRequestError()),
      this.appLifecycle.subscribe(() => this.updateState()),
    ];
  }

  private synchronizeClock(): void {
    const cached = this.account.queryClient.getQueryState(this.query.queryKey);
    if (cached?.data) {
      this.clock.synchronizeTime(cached.data.serverTime, cached.dataUpdatedAt);
    }
  }

  private handleNewLimits(): void {
    this.reportedLock = null;
    this.synchronizeClock();
    this.updateState();
  }

  private handleRequestError(): void {
    const error = this.account.lastRequestError.getValue();
    const { data: lock } = lockSchema.safeParse({
      reason: error?.code,
      unlockAt: error?.details.unlockAt,
    });
    if (lock) {
      this.reportedLock = lock;
      this.updateState();
    }
    if (lock || error?.code === 'feature_disabled') {
      void invalidateLimits(this.account.queryClient);
    }
  }

  /** The server's schedule, plus the minutes that it has not received yet. */
  private getSchedule(): LockSchedule | null {
    const limits = this.account.queryClient.getQueryData(this.query.queryKey);
    if (!limits?.schedule) {
      return null;
    }
    const minutes = new Set([
      ...limits.schedule.usedEpochMinutes,
      ...this.usage.unsentMinutes,
    ]);
    return { ...limits.schedule, usedEpochMinutes: [...minutes] };
  }

  private calculateState(timeMs: number): LockState {
    if (this.reportedLock && timeMs < Date.parse(this.reportedLock.unlockAt)) {
      return { lock: this.reportedLock, warning: null };
    }
    const schedule = this.getSchedule();
    const lock = schedule && calculateLock(schedule, timeMs);
    if (!schedule || lock || !this.appLifecycle.isForeground()) {
      return { lock, warning: null };
    }
    const nextLock = predictNextLock(schedule, timeMs);
    const isSoon = nextLock && nextLock.remainingMinutes <= WARNING_MINUTES;
    return { lock: null, warning: isSoon ? nextLock : null };
  }

  private updateState(): void {
    const timeMs = this.clock.getTimeMs();
    const state = this.calculateState(timeMs);
    this.state.setValue(replaceEqualDeep(this.state.getValue(), state));

    if (this.getSchedule()) {
      if (!state.lock && this.appLifecycle.isForeground()) {
        this.usage.recordMinute(getEpochMinute(timeMs));
      }
      this.usage.storeState();
    }
    void this.usage.sendMinutes();

    // Every lock starts and ends on a whole minute.
    clearTimeout(this.minuteTimer);
    this.minuteTimer = setTimeout(
      () => this.updateState(),
      MINUTE_MS - (timeMs % MINUTE_MS),
    );
  }
}
