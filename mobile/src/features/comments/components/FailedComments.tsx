import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import type { CommentPayload } from '../../../offline/operations/commentOperation';
import type { PendingOperation } from '../../../offline/pendingOperation';
import { PendingCommentRow } from './CommentRow';

/** Shows failed comments outside their post, which may be gone or far down the feed. */
export function FailedComments({
  operations,
}: {
  operations: PendingOperation<CommentPayload>[];
}) {
  return (
    <SurfaceCard>
      <ThemedText role="heading" variant="label">
        {operations.length === 1
          ? "Your comment wasn't posted"
          : "Your comments weren't posted"}
      </ThemedText>
      {operations.map(operation => (
        <PendingCommentRow key={operation.id} operation={operation} />
      ))}
    </SurfaceCard>
  );
}
