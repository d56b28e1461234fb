import { useMutation } from '@tanstack/react-query';
import moment from 'moment';

import { useShowToast } from '../../../components/ToastProvider';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import type { CaptureDestination } from '../../../offline/DraftStore';
import { suggestUnusedCaptions } from '../../captions/lib/suggestUnusedCaptions';
import type { CameraSession } from './useCameraSession';

/** Takes a photo, stores it as a draft and opens the Developing screen. */
export function useCaptureDraft(
  session: CameraSession,
  destination?: CaptureDestination,
) {
  const { draftStore, storage } = useAccount();
  const navigation = useRootNavigation();
  const showToast = useShowToast();

  return useMutation({
    async mutationFn() {
      const capturePath = await session.capturePhoto();
      if (capturePath === null) {
        return;
      }
      const takenAt = moment().toISOString(true);
      const captionSuggestions = await suggestUnusedCaptions(storage, {
        takenAt,
        workoutType:
          destination?.kind === 'workout' ? destination.workoutType : undefined,
      });
      const { snapId } = await draftStore.createDraft(capturePath, {
        takenAt,
        captionSuggestions,
        destination,
      });
      navigation.navigate('Developing', { snapId, destination });
    },
    meta: { suppressesErrorToast: true },
    onError: () =>
      showToast(
        "Couldn't take the photo. Check that your phone has free space.",
      ),
  });
}
