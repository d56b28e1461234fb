import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Snap } from '@sameroll/contracts/snaps';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModalSheet } from '../../../components/ModalSheet';
import { PillButton } from '../../../components/PillButton';
import { PressableArea } from '../../../components/PressableArea';
import { QueryFallback } from '../../../components/QueryFallback';
import { SelectionMark } from '../../../components/SelectionMark';
import { SkeletonShape } from '../../../components/SkeletonShape';
import { StatusMessage } from '../../../components/StatusMessage';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { SnapImage } from '../../media/components/SnapImage';
import { useJournal } from '../hooks/useJournal';
import {
  describePhotoPost,
  filterPhotoPosts,
  type PhotoPost,
} from '../lib/photoPosts';

interface JournalSnapPickerSheetProps {
  confirmTitle: string;
  excludedSnapIds?: string[];
  /** Receives at least one snap, in the order of selection. The caller closes the sheet. */
  onConfirm: (snaps: Snap[]) => void;
  onClose: () => void;
}

export function JournalSnapPickerSheet({
  confirmTitle,
  excludedSnapIds = [],
  onConfirm,
  onClose,
}: JournalSnapPickerSheetProps) {
  const journal = useJournal();
  const [selectedSnaps, setSelectedSnaps] = useState<Snap[]>([]);
  const posts = filterPhotoPosts(journal.data ?? []).filter(
    post => !excludedSnapIds.includes(post.snap.id),
  );

  function renderPost({ item: post }: { item: PhotoPost }) {
    const otherSnaps = selectedSnaps.filter(snap => snap.id !== post.snap.id);
    const isSelected = otherSnaps.length < selectedSnaps.length;
    return (
      <PressableArea
        role="checkbox"
        aria-checked={isSelected}
        label={describePhotoPost(post)}
        onPress={() =>
          setSelectedSnaps(isSelected ? otherSnaps : [...otherSnaps, post.snap])
        }
        style={styles.cell}
      >
        <SnapImage
          snap={post.snap}
          size="thumbnail"
          style={[styles.photo, isSelected && styles.selectedPhoto]}
        />
        <View style={styles.mark}>
          {isSelected && <SelectionMark role="checkbox" isChecked />}
        </View>
      </PressableArea>
    );
  }

  return (
    <ModalSheet isTall title="From your Journal" onClose={onClose}>
      <BottomSheetFlatList<PhotoPost>
        data={posts}
        numColumns={3}
        renderItem={renderPost}
        onEndReached={() => void journal.fetchNextPage()}
        ListEmptyComponent={
          journal.data ? (
            <StatusMessage
              icon={BookOpen}
              title="No snaps to choose"
              description="Snaps that you post show up here."
            />
          ) : (
            <QueryFallback
              query={journal}
              skeleton={
                <SkeletonShape height={150} borderRadius={RADIUS.photo} />
              }
            />
          )
        }
      />
      <PillButton
        title={confirmTitle}
        isDisabled={selectedSnaps.length === 0}
        onPress={() => onConfirm(selectedSnaps)}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', padding: SPACING.xs },
  photo: { aspectRatio: 3 / 4, borderRadius: RADIUS.photo },
  selectedPhoto: { transform: [{ scale: 0.9 }] },
  mark: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
