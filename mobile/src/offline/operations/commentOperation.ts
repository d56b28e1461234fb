import {
  createCommentsQuery,
  deleteComment,
  publishComment,
} from '../../api/comments';
import { prependItem } from '../../api/pages';
import { reloadCachedPost } from '../../api/postCache';
import type { OperationHandler } from '../pendingOperation';

export interface CommentPayload {
  postId: string;
  body: string;
}

export const commentOperation: OperationHandler<CommentPayload> = {
  kind: 'comment',
  async sendOperation(context, { id, payload: { postId, body } }) {
    const { http, queryClient } = context;
    const comment = await publishComment(http, postId, { id, body });
    queryClient.setQueryData(createCommentsQuery(http, postId).queryKey, data =>
      prependItem(data, comment, 'id'),
    );
    void reloadCachedPost(context, postId);
  },
  revertOperation: ({ http }, { id, payload: { postId } }) =>
    deleteComment(http, { id, postId }),
};
