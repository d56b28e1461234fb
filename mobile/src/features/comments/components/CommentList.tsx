import type { Post } from '@sameroll/contracts/posts';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../../../api/errorText';
import { InlineError } from '../../../components/InlineError';
import { PillButton } from '../../../components/PillButton';
import { QueryFallback } from '../../../components/QueryFallback';
import { SectionLabel } from '../../../components/SectionLabel';
import { SkeletonUserLine } from '../../../components/SkeletonShape';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import { useRemoveConfirmedOperations } from '../../queue/hooks/useRemoveConfirmedOperations';
import { type CommentsQuery, useComments } from '../hooks/useComments';
import { usePendingComments } from '../hooks/usePendingComments';
import { formatCommentCount } from '../lib/formatCommentCount';
import { CommentRow, PendingCommentRow } from './CommentRow';

/** Stands in for the comments that are not loaded. */
function UnloadedComments({ query }: { query: CommentsQuery }) {
  if (query.isPaused) {
    return (
      <ThemedText color="textSecondary" style={styles.note}>
        Earlier comments will load when you're back online.
      </ThemedText>
    );
  }
  if (!query.data) {
    return <QueryFallback query={query} skeleton={<SkeletonUserLine />} />;
  }
  return (
    <>
      <PillButton
        isCompact
        variant="plain"
        title="Show earlier comments"
        isBusy={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
      <InlineError text={query.error && getErrorText(query.error)} />
    </>
  );
}

/** The newest comments in reading order, followed by those that wait in the queue. */
export function CommentList({ post }: { post: Post }) {
  // Not a prop: the render that drops a sent operation must already see its published comment.
  const query = useComments(post.id);
  const comments = [...(query.data ?? [])].reverse();
  // A comment whose response was lost is both published and still queued.
  const pendingComments = usePendingComments(post.id).filter(
    ({ id }) => !comments.some(comment => comment.id === id),
  );
  useRemoveConfirmedOperations(query.data);
  const isComplete = query.data ? !query.hasNextPage : post.commentCount === 0;
  const sentCount = isComplete ? comments.length : post.commentCount;

  return (
    <View style={styles.list}>
      <SectionLabel
        title={formatCommentCount(sentCount + pendingComments.length)}
      />
      {!isComplete && <UnloadedComments query={query} />}
      {comments.map(comment => (
        <CommentRow
          key={comment.id}
          comment={comment}
          postAuthorId={post.authorId}
        />
      ))}
      {pendingComments.map(operation => (
        <PendingCommentRow key={operation.id} operation={operation} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
});
