import {
  deleteSendingRange,
  upsertSendingDate,
} from '@sameroll/backend/repository/streaks';
import { recordStreakActivity } from '@sameroll/backend/services/streaks';
import moment from 'moment-timezone';

import type { InjectableBackend } from '../testing/testBackend';
import type { TestUser } from '../testing/testUser';
import type { SeedContext } from './seedContext';
import type { SeedUserKey } from './seedUsers';

const STREAKS: [friend: SeedUserKey, dayCount: number][] = [
  ['maya', 47],
  ['amara', 21],
  ['theo', 12],
  ['kenji', 8],
];

/** Writes the sending dates directly, so that the thread does not need a message for each. */
function seedSendingDates(
  backend: InjectableBackend,
  sender: TestUser,
  recipient: TestUser,
  dayCount: number,
): Promise<void> {
  const direction = { senderId: sender.id, recipientId: recipient.id };
  const { timeZone } = sender.profile;
  return backend.db.transaction(async transaction => {
    for (let daysAgo = 1; daysAgo < dayCount; daysAgo++) {
      const localDate = moment
        .tz(timeZone)
        .subtract(daysAgo, 'days')
        .format('YYYY-MM-DD');
      await upsertSendingDate(transaction, direction, localDate, timeZone);
    }
    // Without a stored range, today's send calculates it from all the dates.
    await deleteSendingRange(transaction, direction);
    await recordStreakActivity(
      transaction,
      sender.id,
      recipient.id,
      new Date(),
    );
  });
}

export async function seedStreaks({
  backend,
  users,
}: SeedContext): Promise<void> {
  for (const [friendKey, dayCount] of STREAKS) {
    await seedSendingDates(backend, users.rosa, users[friendKey], dayCount);
    await seedSendingDates(backend, users[friendKey], users.rosa, dayCount);
  }
}
