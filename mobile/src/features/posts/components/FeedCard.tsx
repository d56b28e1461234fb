import type { Post } from '@sameroll/contracts/posts';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { UserLine } from '../../../components/UserLine';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { formatRelativeTime } from '../../../utils/formatTime';
import { SnapImage } from '../../media/components/SnapImage';
import { getDisplayAspectRatio } from '../../media/lib/aspectRatio';

export const FeedCard = memo(function FeedCard({ post }: { post: Post }) {
  return (
    <SurfaceCard>
      <UserLine
        user={post.author}
        subtitle={formatRelativeTime(post.createdAt)}
      />
      {post.snap && (
        <View
          accessible
          role="img"
          aria-label={`Photo by ${post.author.displayName}`}
        >
          <SnapImage
            snap={post.snap}
            size="feed"
            stampHeight={15}
            style={[
              styles.photo,
              { aspectRatio: getDisplayAspectRatio(post.snap) },
            ]}
          />
        </View>
      )}
      {post.caption ? (
        <ThemedText style={styles.caption}>{post.caption}</ThemedText>
      ) : null}
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  photo: { borderRadius: RADIUS.photo },
  caption: { paddingHorizontal: SPACING.xs },
});
