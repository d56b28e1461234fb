import type { Clock } from '@sameroll/backend/utils/clock';
import { addDuration } from '@sameroll/backend/utils/time';

/** Follows the system clock until a test sets or advances it; it then stands still. */
export class FakeClock implements Clock {
  private fixedTime: Date | null = null;

  getCurrentTime(): Date {
    return this.fixedTime ?? new Date();
  }

  setTime(time: Date | string): void {
    this.fixedTime = new Date(time);
  }

  advanceTime(duration: Parameters<typeof addDuration>[1]): void {
    this.fixedTime = addDuration(this.getCurrentTime(), duration);
  }

  resetTime(): void {
    this.fixedTime = null;
  }
}
