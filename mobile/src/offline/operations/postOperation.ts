import type { Audience } from '@sameroll/contracts/visibility';

import { updatePages } from '../../api/pages';
import { createJournalQuery, publishPost } from '../../api/posts';
import type { OperationHandler } from '../pendingOperation';

export interface PostPayload extends Audience {
  caption: string;
}

export const postOperation: OperationHandler<PostPayload> = {
  kind: 'post',
  async sendOperation({ http, queryClient }, { id, payload, photo }) {
    const post = await publishPost(http, {
      ...payload,
      id,
      snapId: photo?.snapId,
    });
    const { queryKey } = createJournalQuery(http);
    queryClient.setQueryData(queryKey, data =>
      updatePages(data, (posts, pageIndex) => {
        const otherPosts = posts.filter(other => other.id !== id);
        return pageIndex === 0 ? [post, ...otherPosts] : otherPosts;
      }),
    );
    void queryClient.invalidateQueries({ queryKey });
  },
};
