import moment from 'moment';

import { openDm, sendText } from '../testing/testChats';
import { requireSuccess } from '../testing/testClient';
import { linkParent, reportUsage, setLimits } from '../testing/testParents';
import type { SeedContext } from './seedContext';

/** Today first. */
const MINUTES_BY_DAYS_AGO = [52, 90, 78, 68, 35, 61, 44];

/** Gives Sam a chat to read during a lock. */
async function seedTeenChat({ backend, users }: SeedContext): Promise<void> {
  backend.clock.setTime(moment().subtract(5, 'days').hour(17).toDate());
  const chat = await openDm(users.sam, users.rosa);
  await sendText(users.sam, chat.id, 'Can I borrow your old camera?');
  backend.clock.advanceTime({ minutes: 4 });
  const { sequenceNumber } = await sendText(
    users.rosa,
    chat.id,
    'Only if I get to see the roll',
  );
  await requireSuccess(
    users.rosa.put(`/chats/${chat.id}/read-marker`, { sequenceNumber }),
  );
}

/** Sets no quiet hours, so that Sam's test login is unlocked at any time of day. */
export async function seedParents(context: SeedContext): Promise<void> {
  await seedTeenChat(context);
  const { backend, users } = context;
  const family = { teen: users.sam, parent: users.elena };
  backend.clock.resetTime();
  await requireSuccess(family.parent.patch('/profile', { isParent: true }));
  await linkParent(family);
  for (const [daysAgo, minuteCount] of MINUTES_BY_DAYS_AGO.entries()) {
    const endTime =
      daysAgo === 0 ? moment() : moment().subtract(daysAgo, 'days').hour(19);
    await reportUsage(backend, family.teen, minuteCount, endTime.toDate());
  }
  await setLimits(family, {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    dailyLimitMin: 90,
    disabled: ['instants', 'contacts'],
  });
}
