import type { Chat } from '@sameroll/contracts/chats';

import { useAccount } from '../../../context/AccountContext';
import { useStreakCount } from '../../streaks/hooks/useStreakCount';
import { findPeer } from '../lib/chatNames';

/** 0 for a group, and until the streaks have loaded. */
export function useChatStreakCount(chat: Chat): number {
  const peer = findPeer(chat, useAccount().userId);
  return useStreakCount(peer?.id ?? '') ?? 0;
}
