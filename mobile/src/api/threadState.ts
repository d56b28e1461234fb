import type {
  Message,
  MessageChanges,
  MessagePage,
} from '@sameroll/contracts/messages';
import { replaceEqualDeep } from '@tanstack/react-query';

/** The cached messages of one chat. */
export interface ThreadState {
  /** Oldest first. Changes to messages before historyStart are kept too, for the page that will hold them. */
  messages: Message[];
  /** The history has no gap from this sequenceNumber on. 0 when there is no older page. */
  historyStart: number;
  /** The catch-up cursor. Null until the first page arrives; a live message never advances it. */
  revision: number | null;
}

export const EMPTY_THREAD: ThreadState = {
  messages: [],
  historyStart: 0,
  revision: null,
};

export function listHistory({
  messages,
  historyStart,
}: ThreadState): Message[] {
  return messages.filter(message => message.sequenceNumber >= historyStart);
}

/** Merges by id, and the higher revision wins. An unchanged message keeps its identity. */
export function mergeMessages(
  thread: ThreadState,
  incomingMessages: Message[],
): ThreadState {
  const messageById = new Map(
    thread.messages.map(message => [message.id, message]),
  );
  for (const message of incomingMessages) {
    const cachedMessage = messageById.get(message.id);
    if (!cachedMessage || message.revision >= cachedMessage.revision) {
      messageById.set(message.id, replaceEqualDeep(cachedMessage, message));
    }
  }
  return {
    ...thread,
    messages: [...messageById.values()].sort(
      (first, second) => first.sequenceNumber - second.sequenceNumber,
    ),
  };
}

export function addOlderPage(
  thread: ThreadState,
  page: MessagePage,
): ThreadState {
  return {
    ...mergeMessages(thread, page.items),
    historyStart: Number(page.nextCursor ?? 0),
  };
}

/** Starts again from the newest page, keeping only what arrived live after that page was read. */
export function resetToNewestPage(
  thread: ThreadState,
  page: MessagePage,
): ThreadState {
  const { revision } = page;
  const messages = thread.messages.filter(
    message => message.revision > revision,
  );
  return addOlderPage({ ...thread, messages, revision }, page);
}

/** Returns null when changes cannot bring the thread up to date, so that it has to be reset. */
export function applyChanges(
  thread: ThreadState,
  { items, revision, hasMore, messageCount }: MessageChanges,
): ThreadState | null {
  const mergedThread = { ...mergeMessages(thread, items), revision };
  const cachedCount = listHistory(mergedThread).filter(
    message => message.sequenceNumber <= revision,
  ).length;
  return hasMore || cachedCount !== messageCount ? null : mergedThread;
}

/** Keeps the newest maxCount messages. The others can be paged in again. */
export function trimThread(thread: ThreadState, maxCount: number): ThreadState {
  const oldestKept = thread.messages.at(-maxCount);
  if (!oldestKept || thread.messages.length === maxCount) {
    return thread;
  }
  return {
    ...thread,
    messages: thread.messages.slice(-maxCount),
    historyStart: Math.max(thread.historyStart, oldestKept.sequenceNumber),
  };
}
