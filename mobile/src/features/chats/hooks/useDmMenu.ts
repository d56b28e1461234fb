import type { Chat } from '@sameroll/contracts/chats';
import type { UserSummary } from '@sameroll/contracts/users';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { setChatMuted } from '../../../api/chats';
import type { MenuAction } from '../../../components/MenuSheet';
import { useSheets } from '../../../components/SheetProvider';
import { useBlockAction } from '../../friends/hooks/useBlockAction';
import { useIsLocked } from '../../limits/hooks/useIsLocked';
import { useReportAction } from '../../reports/hooks/useReportAction';
import { useChatMutation } from './useChatMutation';

/** Returns a function that opens the menu of the DM with peer. */
export function useDmMenu(chat: Chat, peer: UserSummary): () => void {
  const { showMenu } = useSheets();
  const isLocked = useIsLocked();
  const muteMutation = useChatMutation(setChatMuted);
  const createBlockAction = useBlockAction();
  const createReportAction = useReportAction();

  const muteAction: MenuAction = {
    title: chat.isMuted ? 'Unmute' : 'Mute',
    icon: chat.isMuted ? Bell : BellOff,
    onPress: () =>
      muteMutation.mutate({ chatId: chat.id, isMuted: !chat.isMuted }),
  };

  return () =>
    showMenu({
      title: peer.displayName,
      actions: [
        ...(isLocked ? [] : [muteAction]),
        createReportAction({ kind: 'user', id: peer.id }),
        createBlockAction(peer),
      ],
    });
}
