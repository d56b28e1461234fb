import { commentOperation } from '../../../offline/operations/commentOperation';
import { usePendingOperations } from '../../queue/hooks/usePendingOperations';

export function usePendingComments(postId: string) {
  return usePendingOperations(commentOperation).filter(
    ({ payload }) => payload.postId === postId,
  );
}
