import type { SendMessageInput } from '@sameroll/contracts/messages';
import type { Snap } from '@sameroll/contracts/snaps';

import { applyMessage } from '../../api/chatCache';
import { deleteMessage, sendMessage } from '../../api/messages';
import type { OperationHandler } from '../pendingOperation';

export interface MessagePayload {
  chatId: string;
  /** Its id is the operation's. */
  input: SendMessageInput;
  /** A snap that the server already has, shown while the message waits. */
  snap?: Snap;
}

export const messageOperation: OperationHandler<MessagePayload> = {
  kind: 'message',
  async sendOperation({ http, queryClient }, { payload }) {
    const message = await sendMessage(http, payload.chatId, payload.input);
    applyMessage({ queryClient, userId: message.senderId }, message);
  },
  revertOperation: ({ http }, { id }) => deleteMessage(http, id),
  getSnapId: ({ input }) =>
    input.kind === 'snap' ? input.body.snapId : undefined,
};
