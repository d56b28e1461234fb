import type { Chat } from '@sameroll/contracts/chats';
import LogOut from 'lucide-react-native/icons/log-out';

import { removeGroupMember } from '../../../api/chats';
import { OptionRow } from '../../../components/OptionRow';
import { useSheets } from '../../../components/SheetProvider';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useAccount } from '../../../context/AccountContext';
import {
  navigateToTab,
  useRootNavigation,
} from '../../../navigation/routes/useRootNavigation';
import { useChatMutation } from '../hooks/useChatMutation';
import { getChatTitle } from '../lib/chatNames';

export function LeaveGroupButton({ chat }: { chat: Chat }) {
  const { userId } = useAccount();
  const navigation = useRootNavigation();
  const { showConfirmation } = useSheets();
  const leaveMutation = useChatMutation(removeGroupMember);

  function confirmLeaving() {
    showConfirmation({
      title: `Leave ${getChatTitle(chat, userId)}?`,
      description:
        "You won't see its messages again, even if someone adds you back.",
      confirmTitle: 'Leave',
      onConfirm() {
        leaveMutation.mutate({ chatId: chat.id, userId });
        navigateToTab(navigation, 'Chats');
      },
    });
  }

  return (
    <SurfaceCard hasRows>
      <OptionRow
        title="Leave group"
        icon={LogOut}
        isDestructive
        onPress={confirmLeaving}
      />
    </SurfaceCard>
  );
}
