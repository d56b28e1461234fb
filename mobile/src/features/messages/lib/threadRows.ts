import type { Message } from '@sameroll/contracts/messages';

import type { MessagePayload } from '../../../offline/operations/messageOperation';
import type { PendingOperation } from '../../../offline/pendingOperation';

export type PendingMessage = PendingOperation<MessagePayload>;

type ThreadEntry = Message | PendingMessage;

/** A row depends on its predecessor only, so a new message changes no other row. */
export interface ThreadRow {
  entry: ThreadEntry;
  /** True on the first row of each local day. */
  isNewDay: boolean;
  /** Whether the row begins a run of messages from one sender. */
  isFirstOfRun: boolean;
}

export function isPendingMessage(entry: ThreadEntry): entry is PendingMessage {
  return 'payload' in entry;
}

export function getSenderId(entry: ThreadEntry, viewerId: string): string {
  return isPendingMessage(entry) ? viewerId : entry.senderId;
}

function getLocalDate({ createdAt }: ThreadEntry): string {
  return new Date(createdAt).toDateString();
}

/** The sent messages, then the pending ones that the server has not confirmed yet. */
export function buildThreadRows(
  messages: Message[],
  pendingMessages: PendingMessage[],
  viewerId: string,
  hasOlderMessages = false,
): ThreadRow[] {
  const sentIds = new Set(messages.map(message => message.id));
  const entries = [
    ...messages,
    ...pendingMessages.filter(({ id }) => !sentIds.has(id)),
  ];

  return entries.map((entry, index) => {
    // A row whose predecessor is not loaded yet is assumed to continue its day and run.
    const previous =
      index === 0 && hasOlderMessages ? entry : entries[index - 1];
    const isNewDay =
      !previous || getLocalDate(previous) !== getLocalDate(entry);
    return {
      entry,
      isNewDay,
      isFirstOfRun:
        isNewDay ||
        getSenderId(previous, viewerId) !== getSenderId(entry, viewerId),
    };
  });
}
