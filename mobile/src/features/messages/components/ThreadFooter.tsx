import type { Chat } from '@sameroll/contracts/chats';

import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { useAccount } from '../../../context/AccountContext';
import { getFirstName } from '../../../utils/formatNames';
import { findPeer } from '../../chats/lib/chatNames';
import { useIsLocked } from '../../limits/hooks/useIsLocked';
import { GroupComposerButtons } from './GroupComposerButtons';
import { SendSnapButton } from './SendSnapButton';
import { ThreadComposer } from './ThreadComposer';

/** The composer, or the reason why the chat can only be read. */
export function ThreadFooter({ chat }: { chat: Chat }) {
  const isLocked = useIsLocked();
  const peer = findPeer(chat, useAccount().userId);

  if (chat.isReadOnly || isLocked) {
    return (
      <SurfaceCard>
        <ThemedText variant="caption" color="textSecondary" align="center">
          {chat.isReadOnly
            ? "You're no longer friends, so this chat is read-only."
            : 'You can reply when Sameroll unlocks.'}
        </ThemedText>
      </SurfaceCard>
    );
  }

  return (
    <ThreadComposer
      chatId={chat.id}
      label={peer ? `Message ${getFirstName(peer)}` : 'Message'}
    >
      <SendSnapButton chat={chat} />
      {chat.kind === 'group' && <GroupComposerButtons chat={chat} />}
    </ThreadComposer>
  );
}
