import type { Chat } from '@sameroll/contracts/chats';
import type { UserSummary } from '@sameroll/contracts/users';
import Ellipsis from 'lucide-react-native/icons/ellipsis';

import { RoundButton } from '../../../components/RoundButton';
import { TitleBar } from '../../../components/TitleBar';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { useIsLocked } from '../../limits/hooks/useIsLocked';
import { StreakBadge } from '../../streaks/components/StreakBadge';
import { useChatStreakCount } from '../hooks/useChatStreakCount';
import { useDmMenu } from '../hooks/useDmMenu';
import { findPeer, formatMemberNames, getChatTitle } from '../lib/chatNames';
import { ChatAvatar } from './ChatAvatar';

function DmMenuButton({ chat, peer }: { chat: Chat; peer: UserSummary }) {
  const openMenu = useDmMenu(chat, peer);
  return (
    <RoundButton icon={Ellipsis} label="Chat options" onPress={openMenu} />
  );
}

function GroupDetailsButton({ chatId }: { chatId: string }) {
  const navigation = useRootNavigation();
  return useIsLocked() ? null : (
    <RoundButton
      icon={Ellipsis}
      label="Group details"
      onPress={() => navigation.navigate('GroupDetails', { chatId })}
    />
  );
}

export function ThreadTitleBar({ chat }: { chat: Chat }) {
  const { userId } = useAccount();
  const peer = findPeer(chat, userId);
  const hasStreak = useChatStreakCount(chat) > 0;
  const description = peer
    ? `@${peer.username}`
    : formatMemberNames(chat, userId);

  return (
    <TitleBar
      variant="compact"
      dismissButton="back"
      title={getChatTitle(chat, userId)}
      subtitle={
        peer && hasStreak ? (
          <StreakBadge friendId={peer.id} variant="caption" />
        ) : (
          description
        )
      }
      leading={<ChatAvatar chat={chat} size={44} />}
      trailing={
        peer ? (
          <DmMenuButton chat={chat} peer={peer} />
        ) : (
          <GroupDetailsButton chatId={chat.id} />
        )
      }
    />
  );
}
