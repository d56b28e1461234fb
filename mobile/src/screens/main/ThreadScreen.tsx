import { ScreenFrame } from '../../components/ScreenFrame';
import { ChatFallback } from '../../features/chats/components/ChatFallback';
import { ThreadTitleBar } from '../../features/chats/components/ThreadTitleBar';
import { useChat } from '../../features/chats/hooks/useChats';
import { ThreadBody } from '../../features/messages/components/ThreadBody';
import { ThreadFooter } from '../../features/messages/components/ThreadFooter';
import { ThreadSkeleton } from '../../features/messages/components/ThreadSkeleton';
import { useThread } from '../../features/messages/hooks/useThread';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';

function ThreadContent({ chatId }: { chatId: string }) {
  const chatQuery = useChat(chatId);
  const thread = useThread(chatId);
  const chat = chatQuery.data;

  if (!chat) {
    return <ChatFallback query={chatQuery} skeleton={<ThreadSkeleton />} />;
  }
  return (
    <ScreenFrame
      header={<ThreadTitleBar chat={chat} />}
      footer={<ThreadFooter chat={chat} />}
    >
      <ThreadBody chat={chat} thread={thread} />
    </ScreenFrame>
  );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { chatId } = route.params;
  // navigate() can change chatId on the open screen. The draft and the scroll position must not carry over.
  return <ThreadContent key={chatId} chatId={chatId} />;
}
