import type { Streak } from '@sameroll/contracts/streaks';
import { useQuery } from '@tanstack/react-query';

import { createStreaksQuery } from '../../../api/streaks';
import { useAccount } from '../../../context/AccountContext';

function getCurrentCount(streaks: Streak[], friendId: string): number {
  const streak = streaks.find(candidate => candidate.friendId === friendId);
  // A stored list can be days old.
  return streak && Date.parse(streak.endsAt) > Date.now() ? streak.count : 0;
}

/** Undefined until the streaks have loaded. The caller re-renders only when this friend's count changes. */
export function useStreakCount(friendId: string): number | undefined {
  return useQuery({
    ...createStreaksQuery(useAccount().http),
    select: streaks => getCurrentCount(streaks, friendId),
  }).data;
}
