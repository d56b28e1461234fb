import type { Album } from '@sameroll/contracts/albums';
import type { UserSummary } from '@sameroll/contracts/users';
import UserMinus from 'lucide-react-native/icons/user-minus';

import { removeAlbumMember } from '../../../api/albums';
import type { MenuAction } from '../../../components/MenuSheet';
import { useSheets } from '../../../components/SheetProvider';
import { useAccount } from '../../../context/AccountContext';
import { useBlockAction } from '../../friends/hooks/useBlockAction';
import { useReportAction } from '../../reports/hooks/useReportAction';
import { useAlbumExitActions } from './useAlbumExitActions';
import { useAlbumMutation } from './useAlbumMutation';

export function useAlbumMemberMenu(
  album: Album,
): (member: UserSummary) => void {
  const { userId } = useAccount();
  const { showMenu, showConfirmation } = useSheets();
  const { leaveAction } = useAlbumExitActions(album);
  const createBlockAction = useBlockAction();
  const createReportAction = useReportAction();
  const removal = useAlbumMutation(album.id, removeAlbumMember);

  function createRemoveAction(member: UserSummary): MenuAction {
    return {
      title: 'Remove from album',
      icon: UserMinus,
      isDestructive: true,
      onPress: () =>
        showConfirmation({
          title: `Remove ${member.displayName}?`,
          description:
            'Their snaps leave the album too, and stay in their own Journal.',
          confirmTitle: 'Remove',
          onConfirm: () => removal.mutate(member.id),
        }),
    };
  }

  function listActions(member: UserSummary): MenuAction[] {
    if (member.id === userId) {
      return [leaveAction];
    }
    return [
      ...(album.ownerId === userId ? [createRemoveAction(member)] : []),
      createReportAction({ kind: 'user', id: member.id }),
      createBlockAction(member),
    ];
  }

  return member =>
    showMenu({ title: member.displayName, actions: listActions(member) });
}
