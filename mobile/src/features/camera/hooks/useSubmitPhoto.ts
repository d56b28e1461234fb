import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import type { CaptureDestination } from '../../../offline/DraftStore';
import { albumSnapOperation } from '../../../offline/operations/albumSnapOperation';
import { messageOperation } from '../../../offline/operations/messageOperation';
import type { LocalPhoto } from '../../../offline/pendingOperation';
import { useCloseCaptureFlow, useFinishDraft } from './useFinishDraft';

/** Passes a developed photo to its destination, or to the Compose screen when it has none. */
export function useSubmitPhoto(destination: CaptureDestination | undefined) {
  const { queue } = useAccount();
  const navigation = useRootNavigation();
  const closeCaptureFlow = useCloseCaptureFlow();
  const finishDraft = useFinishDraft();

  return useMutation({
    async mutationFn(photo: LocalPhoto) {
      switch (destination?.kind) {
        case undefined:
          return navigation.navigate('Compose', { photo });
        case 'workout':
          // The workout's screen reads the draft, and finishes it when it posts.
          return closeCaptureFlow();
        case 'album':
          await queue.enqueueOperation(albumSnapOperation, {
            payload: { albumId: destination.albumId },
            photo,
          });
          return finishDraft(photo.snapId);
        case 'chat':
          await queue.enqueueOperation(messageOperation, {
            payload: {
              chatId: destination.chatId,
              kind: 'snap',
              body: { snapId: photo.snapId },
            },
            photo,
          });
          return finishDraft(photo.snapId);
      }
    },
  });
}
