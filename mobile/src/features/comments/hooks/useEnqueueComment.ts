import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../../../context/AccountContext';
import { commentOperation } from '../../../offline/operations/commentOperation';

export function useEnqueueComment(postId: string) {
  const { queue } = useAccount();
  return useMutation({
    mutationFn: (body: string) =>
      queue.enqueueOperation(commentOperation, { payload: { postId, body } }),
  });
}
