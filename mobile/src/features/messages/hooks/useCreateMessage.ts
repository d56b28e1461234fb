import type { Message } from '@sameroll/contracts/messages';
import { useMutation } from '@tanstack/react-query';

import { applyMessage } from '../../../api/chatCache';
import type { HttpClient } from '../../../api/httpClient';
import { useAccount } from '../../../context/AccountContext';

/** For a poll or a game, which need a connection and are not queued. The caller shows the error. */
export function useCreateMessage<Input>(
  chatId: string,
  sendRequest: (
    http: HttpClient,
    chatId: string,
    input: Input,
  ) => Promise<Message>,
) {
  const account = useAccount();
  return useMutation({
    meta: { suppressesErrorToast: true },
    mutationFn: (input: Input) => sendRequest(account.http, chatId, input),
    onSuccess: message => applyMessage(account, message),
  });
}
