import type { Page } from '@sameroll/contracts/common';
import type { Streak } from '@sameroll/contracts/streaks';
import moment from 'moment-timezone';

import type { InjectableBackend } from './testBackend';
import { sendText, setUpDm } from './testChats';
import { requireSuccess } from './testClient';
import type { TestUser } from './testUser';

type Dm = Awaited<ReturnType<typeof setUpDm>>;

export async function exchangeTexts({ user, friend, chat }: Dm): Promise<void> {
  await sendText(user, chat.id);
  await sendText(friend, chat.id);
}

/** Rosa and Maya, both in UTC, with a streak of dayCount days. The clock stops at lastTime, their last exchange. */
export async function setUpStreak(
  backend: InjectableBackend,
  dayCount: number,
  lastTime: Date | string = new Date(),
): Promise<Dm> {
  backend.clock.setTime(
    moment.utc(lastTime).subtract(dayCount, 'days').toDate(),
  );
  const dm = await setUpDm(backend);
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    backend.clock.advanceTime({ days: 1 });
    await exchangeTexts(dm);
  }
  return dm;
}

export async function fetchStreakCount(
  user: TestUser,
  friend: TestUser,
): Promise<number> {
  const { items } = await requireSuccess(user.get<Page<Streak>>('/streaks'));
  return items.find(streak => streak.friendId === friend.id)?.count ?? 0;
}
