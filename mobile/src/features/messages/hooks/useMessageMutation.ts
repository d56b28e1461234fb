import type { Message } from '@sameroll/contracts/messages';
import { useMutation } from '@tanstack/react-query';

import { applyMessage } from '../../../api/chatCache';
import type { HttpClient } from '../../../api/httpClient';
import { reloadQueries } from '../../../api/reloadQueries';
import { getThreadQueryKey } from '../../../api/threadCache';
import { useAccount } from '../../../context/AccountContext';

/**
 * For a request that changes a poll or a game. While it is pending, the caller draws its variables
 * over the message. The cache holds only the server's state, so a failure has nothing to undo there.
 */
export function useMessageMutation<Input = void>(
  { id, chatId }: Message,
  sendRequest: (
    http: HttpClient,
    messageId: string,
    input: Input,
  ) => Promise<Message>,
) {
  const account = useAccount();
  return useMutation({
    // Sends the requests of one message in order, so that the last tap wins.
    scope: { id },
    mutationFn: (input: Input) => sendRequest(account.http, id, input),
    onSuccess: message => applyMessage(account, message),
    // The message was out of date, or the request was committed and its response lost.
    onError() {
      void reloadQueries(account.queryClient, {
        queryKey: getThreadQueryKey(chatId),
      });
    },
  });
}
