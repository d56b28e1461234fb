import type { Feature } from '@sameroll/contracts/limits';
import { useEffect, useRef } from 'react';

import { reloadServerQueries } from '../../../api/reloadQueries';
import { useAccount } from '../../../context/AccountContext';

/** After a lock ends or a toggle changes, loads and sends what the server had refused or hidden. */
export function useReloadOnAccessChange(
  isLocked: boolean,
  disabled: Feature[],
): void {
  const { queryClient, queue } = useAccount();
  const disabledKey = disabled.join();
  const previousAccess = useRef({ isLocked, disabledKey });

  useEffect(() => {
    const hasLockEnded = previousAccess.current.isLocked && !isLocked;
    if (hasLockEnded || disabledKey !== previousAccess.current.disabledKey) {
      // A toggle also changes the chats that stay readable during a lock.
      void reloadServerQueries(queryClient);
      if (!isLocked) {
        queue.resumeSending();
      }
    }
    previousAccess.current = { isLocked, disabledKey };
  }, [disabledKey, isLocked, queryClient, queue]);
}
