import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '../../../context/AccountContext';
import {
  postOperation,
  type PostPayload,
} from '../../../offline/operations/postOperation';
import type { LocalPhoto } from '../../../offline/pendingOperation';
import { generateId } from '../../../utils/generateId';

/** Succeeds once the post is stored on the device. */
export function useEnqueuePost(postId?: string) {
  const { queue } = useAccount();
  // One id per screen, so that a double press makes one post.
  const [id] = useState(postId ?? generateId);
  return useMutation({
    mutationFn: (post: { payload: PostPayload; photo: LocalPhoto | null }) =>
      queue.enqueueOperation(postOperation, { ...post, id }),
  });
}
