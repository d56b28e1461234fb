import moment from 'moment';

import { requireSuccess } from '../testing/testClient';
import type { SeedContext } from './seedContext';

const UNREAD_PERIOD_HOURS = 2;

/** The earlier steps create the notifications. This one leaves only the recent ones unread. */
export async function seedNotifications({
  backend,
  users,
}: SeedContext): Promise<void> {
  const { rosa, maya, theo, amara, kenji } = users;
  const createdAt = moment().subtract(UNREAD_PERIOD_HOURS, 'hours').format();
  backend.clock.resetTime();
  for (const user of [rosa, maya, theo, amara, kenji]) {
    await requireSuccess(user.put('/notifications/read-marker', { createdAt }));
  }
}
