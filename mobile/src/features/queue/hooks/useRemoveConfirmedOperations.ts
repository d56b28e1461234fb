import { useEffect } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useObservedValue } from '../../../utils/useObservedValue';

/** Removes each failed operation whose result is among the server's items: only its responses were lost. */
export function useRemoveConfirmedOperations(
  items: { id: string; snapId?: string | null }[] | undefined,
): void {
  const { queue } = useAccount();
  const operations = useObservedValue(queue.operations);

  useEffect(() => {
    for (const { id, errorCode } of operations) {
      // The operation of an "Only me" copy has the id of its snap.
      if (
        errorCode &&
        items?.some(item => item.id === id || item.snapId === id)
      ) {
        void queue.removeOperation(id);
      }
    }
  }, [items, operations, queue]);
}
