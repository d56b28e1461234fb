import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import type { Draft } from '../../../offline/DraftStore';
import { useCountdown } from '../../../utils/useCountdown';
import { filterDraftPhoto } from '../lib/filterDraftPhoto';

const ANIMATION_DURATION_MS = 4000;

/** Filters the draft's photo while the 4 s animation runs. A photo that is already filtered shows at once. */
export function useDraftFiltering(draft: Draft) {
  const device = useDevice();
  const { draftStore } = useAccount();
  const photo = draftStore.getLocalPhoto(draft);
  const [isNewCapture] = useState(photo === null);
  const { progress, remainingSeconds } = useCountdown(
    isNewCapture ? ANIMATION_DURATION_MS : 0,
  );
  const filterQuery = useQuery({
    queryKey: ['draftFilter', draft.snapId],
    queryFn: () => filterDraftPhoto(device, draftStore, draft).then(() => null),
    enabled: photo === null,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  const isComplete = photo !== null && remainingSeconds === 0;

  useEffect(() => {
    if (isComplete && isNewCapture) {
      device.haptics.playFeedback('success');
      device.systemSettings.announceText('Your snap is ready');
    }
  }, [device, isComplete, isNewCapture]);

  return {
    photo,
    progress,
    remainingSeconds,
    isComplete,
    hasFailed: photo === null && filterQuery.isError,
    retryFilter: () => filterQuery.refetch(),
  };
}
