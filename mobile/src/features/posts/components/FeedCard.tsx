import type { Post } from '@sameroll/contracts/posts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { RoundButton } from '../../../components/RoundButton';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { UserLine } from '../../../components/UserLine';
import { useTimeText } from '../../../components/useTimeText';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { SPACING } from '../../../theme/metrics';
import { formatRelativeTime } from '../../../utils/formatTime';
import { BoostBar } from '../../boosts/components/BoostBar';
import { CommentCountButton } from '../../comments/components/CommentCountButton';
import { useFriendPostMenu } from '../hooks/useFriendPostMenu';
import { PostContent } from './PostContent';

export const FeedCard = memo(function FeedCard({ post }: { post: Post }) {
  const navigation = useRootNavigation();
  const showPostMenu = useFriendPostMenu(post);
  const time = useTimeText(() => formatRelativeTime(post.createdAt));
  const openPost = () => navigation.navigate('PostDetail', { postId: post.id });
  const openComments = () =>
    navigation.navigate('PostDetail', {
      postId: post.id,
      scrollsToComments: true,
    });

  return (
    // Screen readers skip this wrapper, and open the post from its photo or its comment count.
    <Pressable accessible={false} onPress={openPost}>
      <SurfaceCard>
        <UserLine user={post.author} subtitle={time}>
          <RoundButton
            variant="plain"
            icon={Ellipsis}
            label={`Options for the post by ${post.author.displayName}`}
            onPress={showPostMenu}
          />
        </UserLine>
        <PostContent
          post={post}
          photoHint="Opens the post"
          onPressPhoto={openPost}
        />
        <View style={styles.reactions}>
          <BoostBar post={post} />
          <CommentCountButton post={post} onPress={openComments} />
        </View>
      </SurfaceCard>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  reactions: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
