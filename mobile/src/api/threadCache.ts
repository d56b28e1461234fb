import { type QueryClient, queryOptions } from '@tanstack/react-query';

import type { ApiClients } from './apiClients';
import { fetchMessageChanges, fetchMessagePage } from './messages';
import {
  addOlderPage,
  applyChanges,
  EMPTY_THREAD,
  resetToNewestPage,
  type ThreadState,
  trimThread,
} from './threadState';

export const CLOSED_THREAD_MAX_MESSAGE_COUNT = 120;
const CLOSED_THREAD_RETENTION_MS = 60 * 60 * 1000;

export function getThreadQueryKey(chatId: string) {
  return ['thread', chatId];
}

function readThread(queryClient: QueryClient, chatId: string): ThreadState {
  return queryClient.getQueryData(getThreadQueryKey(chatId)) ?? EMPTY_THREAD;
}

/** The cache is read again after each response, since live messages arrive during the request. */
async function synchronizeThread(
  { http, queryClient }: ApiClients,
  chatId: string,
): Promise<ThreadState> {
  const { revision, historyStart } = readThread(queryClient, chatId);
  if (revision !== null) {
    const changes = await fetchMessageChanges(http, chatId, {
      afterRevision: revision,
      fromSequenceNumber: historyStart,
    });
    const currentThread = readThread(queryClient, chatId);
    // messageCount refers to the historyStart of the request, which paging may have moved since.
    const thread = applyChanges({ ...currentThread, historyStart }, changes);
    if (thread) {
      return { ...thread, historyStart: currentThread.historyStart };
    }
  }
  const page = await fetchMessagePage(http, chatId);
  return resetToNewestPage(readThread(queryClient, chatId), page);
}

/** The first fetch loads the newest page. Every later one catches up from the revision cursor. */
export function createThreadQuery(clients: ApiClients, chatId: string) {
  return queryOptions({
    queryKey: getThreadQueryKey(chatId),
    queryFn: () => synchronizeThread(clients, chatId),
    staleTime: 0,
    gcTime: CLOSED_THREAD_RETENTION_MS,
    // mergeMessages shares by id. The default shares by index, which a new page shifts.
    structuralSharing: false,
  });
}

/** Does nothing for a thread that is not cached, and trims one that no screen shows. */
export function updateThread(
  queryClient: QueryClient,
  chatId: string,
  update: (thread: ThreadState) => ThreadState,
): void {
  const queryKey = getThreadQueryKey(chatId);
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query) {
    const hasFailed = query.state.status === 'error';
    const thread = update(readThread(queryClient, chatId));
    queryClient.setQueryData(
      queryKey,
      query.isActive()
        ? thread
        : trimThread(thread, CLOSED_THREAD_MAX_MESSAGE_COUNT),
    );
    if (hasFailed) {
      // Setting data clears the error, but the messages of the failed request are still missing.
      void queryClient.invalidateQueries({ queryKey });
    }
  }
}

export function trimCachedThread(
  queryClient: QueryClient,
  chatId: string,
): void {
  queryClient.setQueryData<ThreadState>(
    getThreadQueryKey(chatId),
    thread => thread && trimThread(thread, CLOSED_THREAD_MAX_MESSAGE_COUNT),
  );
}

export async function loadOlderMessages(
  { http, queryClient }: ApiClients,
  chatId: string,
): Promise<void> {
  const { historyStart } = readThread(queryClient, chatId);
  const page = await fetchMessagePage(http, chatId, historyStart);
  // After a reset or a trim during the request, the page would leave a gap.
  updateThread(queryClient, chatId, thread =>
    thread.historyStart === historyStart ? addOlderPage(thread, page) : thread,
  );
}
