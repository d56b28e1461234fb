import type { Chat, ChatKind } from '@sameroll/contracts/chats';

import type { PendingMessage } from '../../messages/lib/threadRows';

export interface ChatRow {
  chat: Chat;
  /** Previewed in place of the chat's last message: a failed one, else the newest. */
  pendingMessage: PendingMessage | undefined;
}

/** Omits empty DMs, since opening a DM must not show up in the friend's list. */
export function buildChatRows(
  chats: Chat[],
  pendingMessages: PendingMessage[],
  kind?: ChatKind,
): ChatRow[] {
  return chats
    .filter(chat => !kind || chat.kind === kind)
    .map(chat => {
      const unsent = pendingMessages.filter(
        ({ payload }) => payload.chatId === chat.id,
      );
      const failed = unsent.find(({ errorCode }) => errorCode);
      return { chat, pendingMessage: failed ?? unsent.at(-1) };
    })
    .filter(
      ({ chat, pendingMessage }) =>
        chat.kind === 'group' || chat.lastMessage || pendingMessage,
    );
}

/** The failed messages whose chat is no longer in the list. */
export function listUndeliverable(
  chats: Chat[],
  pendingMessages: PendingMessage[],
): PendingMessage[] {
  return pendingMessages.filter(
    ({ errorCode, payload }) =>
      errorCode && !chats.some(chat => chat.id === payload.chatId),
  );
}
