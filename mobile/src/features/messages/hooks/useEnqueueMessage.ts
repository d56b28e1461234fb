import type { SendMessageInput } from '@sameroll/contracts/messages';
import type { Snap } from '@sameroll/contracts/snaps';
import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../../../context/AccountContext';
import { messageOperation } from '../../../offline/operations/messageOperation';
import type { LocalPhoto } from '../../../offline/pendingOperation';
import { generateId } from '../../../utils/generateId';

type MessageContent = { text: string } | { snap: Snap } | { photo: LocalPhoto };

function buildInput(
  content: MessageContent,
  id = generateId(),
): SendMessageInput {
  if ('text' in content) {
    return { id, kind: 'text', body: { text: content.text } };
  }
  const snapId = 'snap' in content ? content.snap.id : content.photo.snapId;
  return { id, kind: 'snap', body: { snapId } };
}

/** Queues a text, a snap from the Journal or a new photo. It succeeds once the device has stored the message. */
export function useEnqueueMessage() {
  const { queue } = useAccount();
  return useMutation({
    mutationFn(message: MessageContent & { chatId: string; id?: string }) {
      const input = buildInput(message, message.id);
      return queue.enqueueOperation(messageOperation, {
        id: input.id,
        payload: {
          chatId: message.chatId,
          input,
          snap: 'snap' in message ? message.snap : undefined,
        },
        photo: 'photo' in message ? message.photo : null,
      });
    },
  });
}
