import type { SkImage } from '@shopify/react-native-skia';
import { useMutation } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useCallback, useEffect } from 'react';

import {
  acknowledgeInstant,
  isInstantUnavailable,
  openInstant,
} from '../../../api/instants';
import { useAccount } from '../../../context/AccountContext';
import { decodeImage } from '../../film/lib/skiaImage';
import { finishAttempt, startOrResumeAttempt } from '../lib/openingAttempts';

/** Opens the Instant on mount. Its image exists in memory only, and only until unmount. */
export function useInstantImage(instantId: string) {
  const account = useAccount();
  const {
    data: image,
    error,
    mutate,
  } = useMutation({
    meta: { suppressesErrorToast: true },
    gcTime: 0,
    async mutationFn(): Promise<SkImage> {
      const attemptId = await startOrResumeAttempt(account, instantId);
      return decodeImage(
        fromByteArray(await openInstant(account.http, instantId, attemptId)),
      );
    },
  });

  const loadImage = useCallback(() => {
    // These callbacks do not run after unmount, so a download that nobody saw can be repeated.
    mutate(undefined, {
      onSuccess() {
        finishAttempt(account, instantId);
        // Without an acknowledgement, the server deletes the file at its timeout.
        acknowledgeInstant(account.http, instantId).catch(() => undefined);
      },
      onError(openError) {
        if (isInstantUnavailable(openError)) {
          finishAttempt(account, instantId);
        }
      },
    });
  }, [account, instantId, mutate]);

  useEffect(() => loadImage(), [loadImage]);
  useEffect(() => () => image?.dispose(), [image]);

  return { image, error, retryDownload: loadImage };
}
