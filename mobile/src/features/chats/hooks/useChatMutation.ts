import type { Chat } from '@sameroll/contracts/chats';
import { type MutationMeta, useMutation } from '@tanstack/react-query';

import { applyChat, reloadChats } from '../../../api/chatCache';
import type { HttpClient } from '../../../api/httpClient';
import { useAccount } from '../../../context/AccountContext';

/** For a request that changes a chat. The list gets the returned chat, or reloads when there is none. */
export function useChatMutation<Input, Result extends Chat | undefined>(
  sendRequest: (http: HttpClient, input: Input) => Promise<Result>,
  meta?: MutationMeta,
) {
  const account = useAccount();
  return useMutation({
    meta,
    mutationFn: (input: Input) => sendRequest(account.http, input),
    onSuccess(chat) {
      if (chat) {
        applyChat(account, chat);
      } else {
        void reloadChats(account);
      }
    },
  });
}
