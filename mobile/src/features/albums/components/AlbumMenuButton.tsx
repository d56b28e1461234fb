import type { Album } from '@sameroll/contracts/albums';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { MenuAction } from '../../../components/MenuSheet';
import { RoundButton } from '../../../components/RoundButton';
import { useSheets } from '../../../components/SheetProvider';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { useAlbumExitActions } from '../hooks/useAlbumExitActions';
import { useShowInviteSheet } from './AlbumInviteSheet';

export function AlbumMenuButton({ album }: { album: Album }) {
  const isOwner = useAccount().userId === album.ownerId;
  const navigation = useRootNavigation();
  const { showMenu } = useSheets();
  const showInviteSheet = useShowInviteSheet(album);
  const { leaveAction, deleteAction } = useAlbumExitActions(album);

  const ownerActions: MenuAction[] = [
    { title: 'Invite friends', icon: UserPlus, onPress: showInviteSheet },
    {
      title: 'Rename album',
      icon: Pencil,
      onPress: () =>
        navigation.navigate('RenameAlbum', {
          albumId: album.id,
          name: album.name,
        }),
    },
    leaveAction,
    deleteAction,
  ];

  return (
    <RoundButton
      icon={Ellipsis}
      label="Album options"
      onPress={() =>
        showMenu({
          title: album.name,
          actions: isOwner ? ownerActions : [leaveAction],
        })
      }
    />
  );
}
