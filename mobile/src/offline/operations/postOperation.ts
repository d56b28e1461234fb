import type { Audience } from '@sameroll/contracts/visibility';

import { updatePages } from '../../api/pages';
import { createJournalQuery, publishPost } from '../../api/posts';
import { uploadWorkout, type WorkoutUpload } from '../../api/workouts';
import type { OperationHandler } from '../pendingOperation';

export interface PostPayload extends Audience {
  caption: string;
  /** The workout gets the id of its post. */
  workout?: WorkoutUpload;
}

export const postOperation: OperationHandler<PostPayload> = {
  kind: 'post',
  async sendOperation({ http, queryClient }, { id, payload, photo }) {
    const { workout: workoutUpload, ...fields } = payload;
    const workout =
      workoutUpload && (await uploadWorkout(http, { ...workoutUpload, id }));
    const post = await publishPost(http, {
      ...fields,
      id,
      snapId: photo?.snapId,
      workoutId: workout?.id,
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
