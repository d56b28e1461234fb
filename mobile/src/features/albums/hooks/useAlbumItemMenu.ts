import type { AlbumItem } from '@sameroll/contracts/albums';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import Share from 'lucide-react-native/icons/share';

import { removeAlbumSnap } from '../../../api/albums';
import type { MenuAction } from '../../../components/MenuSheet';
import { useSheets } from '../../../components/SheetProvider';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { useReportAction } from '../../reports/hooks/useReportAction';
import { useAlbumMutation } from './useAlbumMutation';
import { useAlbums } from './useAlbums';

export function useAlbumItemMenu({
  albumId,
  snap,
  addedBy,
}: AlbumItem): () => void {
  const { userId } = useAccount();
  const navigation = useRootNavigation();
  const { showMenu, showConfirmation } = useSheets();
  const createReportAction = useReportAction();
  const removal = useAlbumMutation(albumId, removeAlbumSnap);
  const album = useAlbums().data?.find(({ id }) => id === albumId);

  const removeAction: MenuAction = {
    title: 'Remove from album',
    icon: ImageMinus,
    isDestructive: true,
    onPress: () =>
      showConfirmation({
        title: 'Remove this snap?',
        description:
          'It leaves the album for everyone. Whoever took it still has it in their Journal.',
        confirmTitle: 'Remove',
        onConfirm: () => removal.mutate(snap.id),
      }),
  };
  const exportAction: MenuAction = {
    title: 'Export card',
    icon: Share,
    onPress: () => navigation.navigate('ExportCard', { snap }),
  };

  return () =>
    showMenu(
      addedBy.id === userId
        ? { title: 'Your snap', actions: [exportAction, removeAction] }
        : {
            title: `Snap by ${addedBy.displayName}`,
            actions: [
              ...(album?.ownerId === userId ? [removeAction] : []),
              createReportAction({ kind: 'snap', id: snap.id }),
            ],
          },
    );
}
