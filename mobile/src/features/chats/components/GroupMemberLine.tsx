import type { Chat } from '@sameroll/contracts/chats';
import type { UserSummary } from '@sameroll/contracts/users';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import UserMinus from 'lucide-react-native/icons/user-minus';

import { removeGroupMember } from '../../../api/chats';
import type { MenuAction } from '../../../components/MenuSheet';
import { RoundButton } from '../../../components/RoundButton';
import { useSheets } from '../../../components/SheetProvider';
import { UserLine } from '../../../components/UserLine';
import { useAccount } from '../../../context/AccountContext';
import { useBlockAction } from '../../friends/hooks/useBlockAction';
import { useReportAction } from '../../reports/hooks/useReportAction';
import { useChatMutation } from '../hooks/useChatMutation';

export function GroupMemberLine({
  chat,
  member,
}: {
  chat: Chat;
  member: UserSummary;
}) {
  const { userId } = useAccount();
  const { showMenu, showConfirmation } = useSheets();
  const removal = useChatMutation(removeGroupMember);
  const createBlockAction = useBlockAction();
  const createReportAction = useReportAction();
  const isViewer = member.id === userId;
  const handle = isViewer ? 'You' : `@${member.username}`;

  const removeAction: MenuAction = {
    title: 'Remove from group',
    icon: UserMinus,
    isDestructive: true,
    onPress: () =>
      showConfirmation({
        title: `Remove ${member.displayName}?`,
        description: "They won't see this group or its messages any more.",
        confirmTitle: 'Remove',
        onConfirm: () => removal.mutate({ chatId: chat.id, userId: member.id }),
      }),
  };

  function openMenu() {
    showMenu({
      title: member.displayName,
      actions: [
        ...(chat.ownerId === userId ? [removeAction] : []),
        createReportAction({ kind: 'user', id: member.id }),
        createBlockAction(member),
      ],
    });
  }

  return (
    <UserLine
      user={member}
      subtitle={member.id === chat.ownerId ? `${handle} · Owner` : handle}
    >
      {!isViewer && (
        <RoundButton
          label={`Options for ${member.displayName}`}
          icon={EllipsisVertical}
          variant="plain"
          onPress={openMenu}
        />
      )}
    </UserLine>
  );
}
