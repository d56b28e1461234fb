import type { Chat } from '@sameroll/contracts/chats';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo } from 'react';

import { PillButton } from '../../../components/PillButton';
import { QueryFallback } from '../../../components/QueryFallback';
import { ScrollBody } from '../../../components/ScrollBody';
import { StatusMessage } from '../../../components/StatusMessage';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useAccount } from '../../../context/AccountContext';
import { messageOperation } from '../../../offline/operations/messageOperation';
import { usePendingOperations } from '../../queue/hooks/usePendingOperations';
import { useRemoveConfirmedOperations } from '../../queue/hooks/useRemoveConfirmedOperations';
import { useIncomingAnnouncement } from '../hooks/useIncomingAnnouncement';
import { useReadMarker } from '../hooks/useReadMarker';
import type { Thread } from '../hooks/useThread';
import { buildThreadRows } from '../lib/threadRows';
import { MessageList } from './MessageList';
import { MessageListItem } from './MessageListItem';
import { ThreadSkeleton } from './ThreadSkeleton';

const UPDATE_FAILURE_TEXT = "Couldn't update – tap to retry";

export function ThreadBody({ chat, thread }: { chat: Chat; thread: Thread }) {
  const { userId } = useAccount();
  const operations = usePendingOperations(messageOperation);
  const { messages, query, hasOlderMessages } = thread;
  const isInGroup = chat.kind === 'group';
  useReadMarker(chat, messages?.at(-1)?.sequenceNumber);
  useRemoveConfirmedOperations(messages);
  useIncomingAnnouncement(chat);
  useAnnouncement(
    messages?.length && query.isError ? UPDATE_FAILURE_TEXT : null,
  );

  const rows = useMemo(
    () =>
      buildThreadRows(
        messages ?? [],
        operations.filter(({ payload }) => payload.chatId === chat.id),
        userId,
        hasOlderMessages,
      ),
    [messages, operations, chat.id, userId, hasOlderMessages],
  );

  if (!messages) {
    return (
      <ScrollBody onRefresh={query.refetch}>
        <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
        {rows.map(row => (
          <MessageListItem key={row.entry.id} {...row} isInGroup={isInGroup} />
        ))}
      </ScrollBody>
    );
  }
  if (rows.length === 0) {
    return (
      <ScrollBody onRefresh={query.refetch}>
        <StatusMessage
          icon={MessageCircle}
          title="No messages yet"
          description={
            chat.isReadOnly ? undefined : 'Say hello, or send a snap.'
          }
        />
      </ScrollBody>
    );
  }
  return (
    <>
      {query.isError && (
        <PillButton
          title={UPDATE_FAILURE_TEXT}
          variant="plain"
          isCompact
          onPress={() => query.refetch()}
        />
      )}
      <MessageList rows={rows} thread={thread} isInGroup={isInGroup} />
    </>
  );
}
