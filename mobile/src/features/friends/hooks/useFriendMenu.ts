import type { UserSummary } from '@sameroll/contracts/users';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserMinus from 'lucide-react-native/icons/user-minus';

import { deleteFriend } from '../../../api/friends';
import { useSheets } from '../../../components/SheetProvider';
import { useOpenDm } from '../../chats/hooks/useOpenDm';
import { useIsFeatureEnabled } from '../../limits/hooks/useIsFeatureEnabled';
import { useReportAction } from '../../reports/hooks/useReportAction';
import { useBlockAction } from './useBlockAction';
import { useEndRelationship } from './useRelationshipMutation';

/** Returns a function that opens the menu of a friend. */
export function useFriendMenu(friend: UserSummary): () => void {
  const { showMenu, showConfirmation } = useSheets();
  const removal = useEndRelationship(deleteFriend);
  const createBlockAction = useBlockAction();
  const createReportAction = useReportAction();
  const openDm = useOpenDm();
  const messageActions = useIsFeatureEnabled('dms')
    ? [
        {
          title: 'Message',
          icon: MessageCircle,
          onPress: () => openDm(friend.id),
        },
      ]
    : [];

  function confirmRemoval() {
    showConfirmation({
      title: `Remove ${friend.displayName}?`,
      description:
        "You'll stop seeing each other's posts, your streak ends, and your chat becomes read-only.",
      confirmTitle: 'Remove',
      onConfirm: () => removal.mutate(friend.id),
    });
  }

  return () =>
    showMenu({
      title: friend.displayName,
      actions: [
        ...messageActions,
        {
          title: 'Remove friend',
          icon: UserMinus,
          isDestructive: true,
          onPress: confirmRemoval,
        },
        createReportAction({ kind: 'user', id: friend.id }),
        createBlockAction(friend),
      ],
    });
}
