import { useMemo } from 'react';

import { useAccount } from '../../../context/AccountContext';
import type {
  OperationHandler,
  PendingOperation,
} from '../../../offline/pendingOperation';
import { useObservedValue } from '../../../utils/useObservedValue';

/** The queued operations of one kind, oldest first. */
export function usePendingOperations<Payload>({
  kind,
}: OperationHandler<Payload>): PendingOperation<Payload>[] {
  const operations = useObservedValue(useAccount().queue.operations);
  return useMemo(
    () =>
      operations.filter(
        (operation): operation is PendingOperation<Payload> =>
          operation.kind === kind,
      ),
    [operations, kind],
  );
}
