import type { Post } from '@sameroll/contracts/posts';
import type { Snap } from '@sameroll/contracts/snaps';
import { StyleSheet } from 'react-native';

import { PressableArea } from '../../../components/PressableArea';
import { ThemedText } from '../../../components/ThemedText';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { SnapImage } from '../../media/components/SnapImage';
import { getDisplayAspectRatio } from '../../media/lib/aspectRatio';
import { WorkoutPostBody } from '../../workouts/components/WorkoutPostBody';

interface PostContentProps {
  post: Post;
  /** Tells screen readers what onPressPhoto does. */
  photoHint: string;
  onPressPhoto: (snap: Snap) => void;
}

export function PostContent({
  post: { author, snap, workout, caption },
  photoHint,
  onPressPhoto,
}: PostContentProps) {
  return (
    <>
      {snap && (
        <PressableArea
          label={`Photo by ${author.displayName}`}
          accessibilityHint={photoHint}
          onPress={() => onPressPhoto(snap)}
        >
          <SnapImage
            snap={snap}
            size="feed"
            stampHeight={15}
            style={[styles.photo, { aspectRatio: getDisplayAspectRatio(snap) }]}
          />
        </PressableArea>
      )}
      {workout && (
        <WorkoutPostBody workout={workout} isCompact={snap !== null} />
      )}
      {caption ? (
        <ThemedText style={styles.caption}>{caption}</ThemedText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADIUS.photo },
  caption: { paddingHorizontal: SPACING.xs },
});
