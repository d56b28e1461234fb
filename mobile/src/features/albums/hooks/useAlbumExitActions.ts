import type { Album } from '@sameroll/contracts/albums';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';

import {
  createAlbumsQuery,
  deleteAlbum,
  removeAlbumMember,
} from '../../../api/albums';
import type { MenuAction } from '../../../components/MenuSheet';
import { useSheets } from '../../../components/SheetProvider';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { useAlbumMutation } from './useAlbumMutation';

/** The menu entries that end the user's access to the album, and close its screen. */
export function useAlbumExitActions(
  album: Album,
): Record<'leaveAction' | 'deleteAction', MenuAction> {
  const { http, queryClient, userId } = useAccount();
  const navigation = useRootNavigation();
  const { showConfirmation } = useSheets();

  function onSuccess() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    queryClient.setQueryData(createAlbumsQuery(http).queryKey, albums =>
      albums?.filter(other => other.id !== album.id),
    );
  }

  const leaveMutation = useAlbumMutation(album.id, removeAlbumMember, {
    onSuccess,
  });
  const deletion = useAlbumMutation(album.id, deleteAlbum, { onSuccess });
  const ownershipText =
    album.ownerId === userId
      ? ' The album passes to whoever has been in it longest.'
      : '';

  return {
    leaveAction: {
      title: 'Leave album',
      icon: LogOut,
      isDestructive: true,
      onPress: () =>
        showConfirmation({
          title: `Leave ${album.name}?`,
          description: `Your snaps leave the album too. They stay in your Journal.${ownershipText}`,
          confirmTitle: 'Leave',
          onConfirm: () => leaveMutation.mutate(userId),
        }),
    },
    deleteAction: {
      title: 'Delete album',
      icon: Trash2,
      isDestructive: true,
      onPress: () =>
        showConfirmation({
          title: `Delete ${album.name}?`,
          description:
            "It's deleted for everyone. Each snap stays in the Journal of whoever took it.",
          confirmTitle: 'Delete',
          onConfirm: () => deletion.mutate(),
        }),
    },
  };
}
