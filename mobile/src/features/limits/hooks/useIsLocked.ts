import { useContext } from 'react';

import { LockContext } from '../lib/LimitsContext';

/** True during a teen's quiet hours and after their daily limit. */
export function useIsLocked(): boolean {
  return useContext(LockContext) !== null;
}
