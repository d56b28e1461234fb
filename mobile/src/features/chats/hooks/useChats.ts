import type { ChatKind } from '@sameroll/contracts/chats';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createChatsQuery } from '../../../api/chats';
import { useAccount } from '../../../context/AccountContext';
import { useIsFeatureEnabled } from '../../limits/hooks/useIsFeatureEnabled';

export function useEnabledChatKinds(): Record<ChatKind, boolean> {
  const dm = useIsFeatureEnabled('dms');
  const group = useIsFeatureEnabled('groups');
  return useMemo(() => ({ dm, group }), [dm, group]);
}

/** The chats of the kinds that a parent has not turned off. A list without expectedChatId reloads on mount. */
export function useChats(expectedChatId?: string) {
  const enabledKinds = useEnabledChatKinds();
  const { data, error, isPaused, isFetching, refetch } = useQuery({
    ...createChatsQuery(useAccount().http),
    refetchOnMount: ({ state }) =>
      expectedChatId && !state.data?.some(({ id }) => id === expectedChatId)
        ? 'always'
        : true,
  });
  const chats = useMemo(
    () => data?.filter(chat => enabledKinds[chat.kind]),
    [data, enabledKinds],
  );
  return { data: chats, error, isPaused, isFetching, refetch };
}

export type ChatQuery = ReturnType<typeof useChat>;

export function useChat(chatId: string) {
  const chats = useChats(chatId);
  const chat = chats.data?.find(({ id }) => id === chatId);
  const isSettled = !chats.isFetching && !chats.isPaused && !chats.error;
  return { ...chats, data: chat, isUnavailable: isSettled && !chat };
}

/** A muted chat shows its dot in the list only. */
export function useHasUnreadChats(): boolean {
  return useChats().data?.some(chat => chat.isUnread && !chat.isMuted) ?? false;
}
