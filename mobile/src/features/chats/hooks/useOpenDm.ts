import type { Chat } from '@sameroll/contracts/chats';
import { useMutation } from '@tanstack/react-query';

import { applyChat } from '../../../api/chatCache';
import { CHATS_QUERY_KEY, createChat } from '../../../api/chats';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { generateId } from '../../../utils/generateId';

/** Returns a function that opens the DM with a friend, after creating it if needed. */
export function useOpenDm(): (friendId: string) => void {
  const account = useAccount();
  const navigation = useRootNavigation();

  async function findOrCreateChat(friendId: string): Promise<Chat> {
    const cachedChat = account.queryClient
      .getQueryData<Chat[]>(CHATS_QUERY_KEY)
      ?.find(chat => chat.kind === 'dm' && chat.memberIds.includes(friendId));
    return (
      cachedChat ??
      createChat(account.http, {
        id: generateId(),
        kind: 'dm',
        memberIds: [friendId],
      })
    );
  }

  return useMutation({
    mutationFn: findOrCreateChat,
    onSuccess(chat) {
      applyChat(account, chat);
      navigation.navigate('Thread', { chatId: chat.id });
    },
  }).mutate;
}
