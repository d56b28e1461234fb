import type { Album } from '@sameroll/contracts/albums';
import type { Snap } from '@sameroll/contracts/snaps';
import { useMutation } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';

import { PillButton } from '../../../components/PillButton';
import { useSheets } from '../../../components/SheetProvider';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { enqueueAlbumSnap } from '../../../offline/operations/albumSnapOperation';
import { JournalSnapPickerSheet } from '../../journal/components/JournalSnapPickerSheet';

export function AddSnapsButton({
  album,
  addedSnapIds,
}: {
  album: Album;
  addedSnapIds: string[];
}) {
  const { queue } = useAccount();
  const navigation = useRootNavigation();
  const { showMenu, showSheet } = useSheets();
  const enqueueing = useMutation({
    async mutationFn(snaps: Snap[]) {
      for (const snap of snaps) {
        await enqueueAlbumSnap(queue, album.id, snap);
      }
    },
  });

  function openCamera() {
    navigation.navigate('Capture', {
      destination: { kind: 'album', albumId: album.id, name: album.name },
    });
  }

  function openJournalPicker() {
    showSheet(closeSheet => (
      <JournalSnapPickerSheet
        confirmTitle="Add to album"
        excludedSnapIds={addedSnapIds}
        onConfirm={snaps => enqueueing.mutate(snaps, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    ));
  }

  return (
    <PillButton
      title="Add snaps"
      icon={ImagePlus}
      onPress={() =>
        showMenu({
          title: `Add to ${album.name}`,
          actions: [
            { title: 'Take a snap', icon: Camera, onPress: openCamera },
            {
              title: 'From your Journal',
              icon: BookOpen,
              onPress: openJournalPicker,
            },
          ],
        })
      }
    />
  );
}
