import type { Album } from '@sameroll/contracts/albums';

import { addAlbumMembers } from '../../../api/albums';
import { getErrorText } from '../../../api/errorText';
import { useSheets } from '../../../components/SheetProvider';
import { FriendPickerSheet } from '../../friends/components/FriendPickerSheet';
import { useAlbumMutation } from '../hooks/useAlbumMutation';

function AlbumInviteSheet({
  album,
  onClose,
}: {
  album: Album;
  onClose: () => void;
}) {
  const invitation = useAlbumMutation(album.id, addAlbumMembers, {
    meta: { suppressesErrorToast: true },
  });
  return (
    <FriendPickerSheet
      title="Invite friends"
      confirmTitle="Invite"
      excludedIds={album.memberIds}
      isBusy={invitation.isPending}
      errorText={invitation.error && getErrorText(invitation.error)}
      onConfirm={friendIds =>
        invitation.mutate(friendIds, { onSuccess: onClose })
      }
      onClose={onClose}
    />
  );
}

export function useShowInviteSheet(album: Album): () => void {
  const { showSheet } = useSheets();
  return () =>
    showSheet(closeSheet => (
      <AlbumInviteSheet album={album} onClose={closeSheet} />
    ));
}
