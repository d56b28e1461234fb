import moment from 'moment';

import { requireSuccess } from '../testing/testClient';
import { linkParent, reportUsage, setLimits } from '../testing/testParents';
import type { SeedContext } from './seedContext';

/** Today first. */
const MINUTES_BY_DAYS_AGO = [52, 90, 78, 68, 35, 61, 44];

/** Sets no quiet hours, so that Sam's test login is unlocked at any time of day. */
export async function seedParents({
  backend,
  users,
}: SeedContext): Promise<void> {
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
    dailyLimitMin: 90,
    disabled: ['instants', 'contacts'],
  });
}
