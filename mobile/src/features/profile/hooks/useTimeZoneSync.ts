import { useEffect, useEffectEvent } from 'react';

import { patchProfile, PROFILE_QUERY_KEY } from '../../../api/profile';
import { useAccount } from '../../../context/AccountContext';
import { useDevice, useIsForeground } from '../../../context/DeviceContext';
import { useIsOnline } from '../../../context/useIsOnline';
import { useProfile } from './useProfile';

/** Keeps Profile.timeZone, which dates streaks, equal to the device's. */
export function useTimeZoneSync(): void {
  const { http, queryClient } = useAccount();
  const { systemSettings } = useDevice();
  const storedTimeZone = useProfile().timeZone;
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  const syncTimeZone = useEffectEvent(async () => {
    const timeZone = systemSettings.getTimeZone();
    if (timeZone !== storedTimeZone) {
      queryClient.setQueryData(
        PROFILE_QUERY_KEY,
        await patchProfile(http, { timeZone }),
      );
    }
  });

  useEffect(() => {
    if (isForeground && isOnline) {
      // The user did not ask for this, so a failure only waits for the next foreground.
      syncTimeZone().catch(() => undefined);
    }
  }, [isForeground, isOnline]);
}
