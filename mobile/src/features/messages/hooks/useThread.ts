import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import {
  createThreadQuery,
  loadOlderMessages,
  trimCachedThread,
} from '../../../api/threadCache';
import { listHistory } from '../../../api/threadState';
import { useAccount } from '../../../context/AccountContext';

export type Thread = ReturnType<typeof useThread>;

export function useThread(chatId: string) {
  const account = useAccount();
  const query = useQuery(createThreadQuery(account, chatId));
  const { data } = query;
  const olderPage = useMutation({
    mutationFn: () => loadOlderMessages(account, chatId),
    networkMode: 'online',
    meta: { suppressesErrorToast: true },
  });

  useEffect(
    () => () => trimCachedThread(account.queryClient, chatId),
    [account, chatId],
  );

  const messages = useMemo(
    () => (data && data.revision !== null ? listHistory(data) : undefined),
    [data],
  );

  return {
    query,
    /** Oldest first. Undefined until the first page has loaded. */
    messages,
    hasOlderMessages: Boolean(data?.historyStart),
    olderPage,
  };
}
