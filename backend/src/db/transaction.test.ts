import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test, vi } from 'vitest';

import { runTransaction, TRANSACTION_MAX_ATTEMPT_COUNT } from './transaction';

const { db } = await setUpTestBackend();

function createFailingAction(conditionName) {
  return transaction =>
    transaction.raw(`do 'begin raise ${conditionName}; end'`);
}

test.each(['deadlock_detected', 'foreign_key_violation'])(
  'repeats a transaction after %s',
  async conditionName => {
    const action = vi
      .fn(async () => 'result')
      .mockImplementationOnce(createFailingAction(conditionName));

    expect(await runTransaction(db, action)).toBe('result');
  },
);

test.each([
  ['deadlock_detected', TRANSACTION_MAX_ATTEMPT_COUNT],
  ['check_violation', 1],
])(
  'rejects a persistent %s after %i attempts',
  async (conditionName, expectedAttemptCount) => {
    const action = vi.fn(createFailingAction(conditionName));

    await expect(runTransaction(db, action)).rejects.toThrow(conditionName);

    expect(action).toHaveBeenCalledTimes(expectedAttemptCount);
  },
);

test('makes PostgreSQL end the transaction of a frozen process after 30 s', async () => {
  const { rows } = await db.raw('show idle_in_transaction_session_timeout');

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }]);
});
