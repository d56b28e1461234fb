import type { Feature } from '@sameroll/contracts/limits';
import { useEffect, useRef } from 'react';

import { useAccount } from '../../../context/AccountContext';

/** After a lock ends or a toggle changes, loads and sends what the server had refused or hidden. */
export function useReloadOnAccessChange(
  isLocked: boolean,
  disabled: Feature[],
): void {
  const { queryClient, queue } = useAccount();
  const accessKey = JSON.stringify({ isLocked, disabled });
  const previousAccessKey = useRef(accessKey);

  useEffect(() => {
    if (accessKey !== previousAccessKey.current && !isLocked) {
      queue.resumeSending();
      void queryClient.invalidateQueries();
    }
    previousAccessKey.current = accessKey;
  }, [accessKey, isLocked, queryClient, queue]);
}
