import { useIsFocused } from '@react-navigation/native';
import type { Chat } from '@sameroll/contracts/chats';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { applyReadMarker } from '../../../api/chatCache';
import { saveChatReadMarker } from '../../../api/chats';
import { isTransientError } from '../../../api/RequestError';
import { useAccount } from '../../../context/AccountContext';
import { useIsForeground } from '../../../context/DeviceContext';

const MAX_RETRY_COUNT = 3;

/** Marks an unread chat as read up to sequenceNumber while its screen is in view. */
export function useReadMarker(
  chat: Chat,
  sequenceNumber: number | undefined,
): void {
  const account = useAccount();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { mutate: markRead } = useMutation({
    mutationFn: (marker: number) =>
      saveChatReadMarker(account.http, chat.id, marker),
    onMutate: marker =>
      applyReadMarker(account, { chatId: chat.id, sequenceNumber: marker }),
    networkMode: 'online',
    retry: (retryCount, error) =>
      retryCount < MAX_RETRY_COUNT && isTransientError(error),
    // A failure needs no message: the chat shows as unread again.
    meta: { suppressesErrorToast: true },
  });
  const isUnreadInView = chat.isUnread && isFocused && isForeground;

  useEffect(() => {
    if (isUnreadInView && sequenceNumber !== undefined) {
      markRead(sequenceNumber);
    }
  }, [isUnreadInView, sequenceNumber, markRead]);
}
