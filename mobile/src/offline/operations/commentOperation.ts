import { createCommentsQuery, publishComment } from '../../api/comments';
import { updatePages } from '../../api/pages';
import { reloadCachedPost } from '../../api/postCache';
import { hasErrorCode } from '../../api/RequestError';
import type { OperationHandler } from '../pendingOperation';

export interface CommentPayload {
  postId: string;
  body: string;
}

export const commentOperation: OperationHandler<CommentPayload> = {
  kind: 'comment',
  async sendOperation(context, { id, payload: { postId, body } }) {
    const { http, queryClient } = context;
    try {
      const comment = await publishComment(http, postId, { id, body });
      queryClient.setQueryData(
        createCommentsQuery(http, postId).queryKey,
        data =>
          updatePages(data, (comments, pageIndex) => {
            const otherComments = comments.filter(other => other.id !== id);
            return pageIndex === 0
              ? [comment, ...otherComments]
              : otherComments;
          }),
      );
    } catch (error) {
      // Once the post is gone, no screen is left on which to retry or discard the comment.
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    }
    void reloadCachedPost(context, postId);
  },
};
