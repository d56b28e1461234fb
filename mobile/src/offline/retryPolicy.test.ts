import { RequestError } from '../api/RequestError';
import { classifyFailure } from './retryPolicy';

const HOUR_MS = 60 * 60 * 1000;

test("pauses for one hour when the device's clock is months behind unlockAt", () => {
  const unlockAt = new Date(Date.now() + 3000 * HOUR_MS).toISOString();
  const error = new RequestError('quiet_hours_active', 'locked', { unlockAt });

  const outcome = classifyFailure(error, {
    retryCount: 0,
    isOnline: true,
    isUnattended: false,
  });

  expect(outcome).toEqual({ action: 'pause', delayMs: HOUR_MS });
});
