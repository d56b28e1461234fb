import type { Album } from '@sameroll/contracts/albums';
import type { Snap } from '@sameroll/contracts/snaps';
import { useMutation } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet } from 'react-native';

import { PillButton } from '../../../components/PillButton';
import { useBottomInset } from '../../../components/ScreenFrame';
import { useSheets } from '../../../components/SheetProvider';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { enqueueAlbumSnap } from '../../../offline/operations/albumSnapOperation';
import { SPACING } from '../../../theme/metrics';
import { JournalSnapPickerSheet } from '../../journal/components/JournalSnapPickerSheet';

/** Floats over the bottom of the screen's body. */
export function AddSnapsButton({
  album,
  addedSnapIds,
}: {
  album: Album;
  addedSnapIds: string[];
}) {
  const bottom = useBottomInset() + SPACING.sm;
  const { queue } = useAccount();
  const navigation = useRootNavigation();
  const { showMenu, showSheet } = useSheets();
  const enqueueMutation = useMutation({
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
        onConfirm={snaps =>
          enqueueMutation.mutate(snaps, { onSuccess: closeSheet })
        }
        onClose={closeSheet}
      />
    ));
  }

  return (
    <PillButton
      title="Add snaps"
      icon={ImagePlus}
      style={[styles.button, { bottom }]}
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

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: SPACING.xxl,
    boxShadow: '0 6px 20px rgba(22, 17, 13, 0.35)',
  },
});
