import type { Post } from '@sameroll/contracts/posts';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FilmPerforations } from '../../../components/FilmPerforations';
import { PressableArea } from '../../../components/PressableArea';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { FILM_COLORS } from '../../../theme/palettes';
import { useActiveTheme } from '../../../theme/ThemeScope';
import { SnapImage } from '../../media/components/SnapImage';
import { describePhotoPost, filterPhotoPosts } from '../lib/photoPosts';

const FRAME_COUNT = 8;

export function RecentSnapsStrip({ posts }: { posts: Post[] }) {
  const navigation = useRootNavigation();
  const { colors, isDark } = useActiveTheme();
  const recentPosts = filterPhotoPosts(posts).slice(0, FRAME_COUNT);
  const perforations = (
    <FilmPerforations color={isDark ? colors.outline : colors.background} />
  );

  if (recentPosts.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View style={styles.strip}>
        {perforations}
        <View style={styles.frames}>
          {recentPosts.map(post => (
            <PressableArea
              key={post.id}
              label={describePhotoPost(post)}
              onPress={() =>
                navigation.navigate('PostDetail', { postId: post.id })
              }
            >
              <SnapImage
                snap={post.snap}
                size="thumbnail"
                stampHeight={10}
                style={styles.frame}
              />
            </PressableArea>
          ))}
        </View>
        {perforations}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  strip: {
    flexGrow: 1,
    gap: 7,
    paddingVertical: 7,
    borderRadius: 10,
    backgroundColor: FILM_COLORS.base,
  },
  frames: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: 10 },
  frame: { width: 132, height: 176, borderRadius: RADIUS.print },
});
