import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { hasErrorCode } from '../../api/RequestError';
import { QueryFallback } from '../../components/QueryFallback';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { StatusMessage } from '../../components/StatusMessage';
import { SurfaceCard } from '../../components/SurfaceCard';
import { TitleBar } from '../../components/TitleBar';
import { useDisplayPreferences } from '../../context/DeviceContext';
import { BoostBar } from '../../features/boosts/components/BoostBar';
import { CommentComposer } from '../../features/comments/components/CommentComposer';
import { CommentList } from '../../features/comments/components/CommentList';
import { FailedComments } from '../../features/comments/components/FailedComments';
import { useComments } from '../../features/comments/hooks/useComments';
import { useFailedComments } from '../../features/comments/hooks/useFailedComments';
import { PostContent } from '../../features/posts/components/PostContent';
import { PostSkeleton } from '../../features/posts/components/PostSkeleton';
import { PostTitleBar } from '../../features/posts/components/PostTitleBar';
import { useDeletePost } from '../../features/posts/hooks/useDeletePost';
import { usePost } from '../../features/posts/hooks/usePost';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';

export function PostDetailScreen({
  navigation,
  route,
}: ScreenProps<'PostDetail'>) {
  const { postId, scrollsToComments } = route.params;
  const postQuery = usePost(postId);
  const commentsQuery = useComments(postId);
  const failedComments = useFailedComments().filter(
    ({ payload }) => payload.postId === postId,
  );
  const deletion = useDeletePost();
  const animated = !useDisplayPreferences().isReducedMotion;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const post = postQuery.data;
  const isNotFound = hasErrorCode(postQuery.error, 'not_found');
  const goBack = () => navigation.goBack();

  const scrollToLastComment = useCallback(() => {
    // A row has its layout one frame after it mounts.
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd({ animated }));
  }, [animated]);

  useEffect(() => {
    if (scrollsToComments && commentsQuery.isFetched) {
      scrollToLastComment();
    }
  }, [scrollsToComments, commentsQuery.isFetched, scrollToLastComment]);

  if (!post) {
    return (
      <ScreenFrame
        header={
          <TitleBar variant="compact" dismissButton="back" title="Post" />
        }
      >
        <ScrollBody>
          {failedComments.length > 0 && (
            <FailedComments operations={failedComments} />
          )}
          {isNotFound ? (
            <StatusMessage
              icon={ImageOff}
              title="This post isn't available"
              description="It was deleted, or it's no longer shared with you."
              action={{ title: 'Go back', onPress: goBack }}
            />
          ) : (
            <QueryFallback query={postQuery} skeleton={<PostSkeleton />} />
          )}
        </ScrollBody>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      header={
        <PostTitleBar
          post={post}
          onDelete={() => deletion.mutate(post, { onSuccess: goBack })}
        />
      }
      footer={
        <CommentComposer
          key={postId}
          postId={postId}
          onEnqueued={scrollToLastComment}
        />
      }
    >
      <ScrollBody
        ref={scrollRef}
        onRefresh={() =>
          Promise.all([postQuery.refetch(), commentsQuery.refetch()])
        }
      >
        <SurfaceCard>
          <PostContent
            post={post}
            photoHint="Shows the photo full screen"
            onPressPhoto={snap => navigation.navigate('PhotoViewer', { snap })}
          />
          <BoostBar showsNames post={post} />
        </SurfaceCard>
        <CommentList post={post} />
      </ScrollBody>
    </ScreenFrame>
  );
}
