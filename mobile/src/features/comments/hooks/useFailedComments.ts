import { commentOperation } from '../../../offline/operations/commentOperation';
import { usePendingOperations } from '../../queue/hooks/usePendingOperations';

export function useFailedComments() {
  return usePendingOperations(commentOperation).filter(
    ({ errorCode }) => errorCode !== null,
  );
}
