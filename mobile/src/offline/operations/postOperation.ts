import type { Audience } from '@sameroll/contracts/visibility';

import { prependItem } from '../../api/pages';
import { createJournalQuery, patchPost, publishPost } from '../../api/posts';
import { uploadWorkout, type WorkoutUpload } from '../../api/workouts';
import type { LocalPhoto, OperationHandler } from '../pendingOperation';
import type { PendingOperationQueue } from '../PendingOperationQueue';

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
    // Posting opens the Journal, whose first request can predate the post. Invalidation would not restart it.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, data => prependItem(data, post, 'id'));
    void queryClient.invalidateQueries({ queryKey });
  },
  // Deleting the post would also delete its snap from albums and chats.
  revertOperation: ({ http }, { id }) =>
    patchPost(http, id, { visibility: 'private' }),
};

/** Queues the photo as an "Only me" post. */
export function enqueuePrivatePost(
  queue: PendingOperationQueue,
  photo: LocalPhoto,
  caption = '',
): Promise<void> {
  return queue.enqueueOperation(postOperation, {
    // A fixed id, so that a double press makes one post.
    id: photo.snapId,
    payload: { caption, visibility: 'private', audienceIds: [] },
    photo,
  });
}
