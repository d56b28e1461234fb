import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import type { CaptureDestination } from '../../../offline/DraftStore';
import { enqueueAlbumSnap } from '../../../offline/operations/albumSnapOperation';
import { enqueuePrivatePost } from '../../../offline/operations/postOperation';
import type { LocalPhoto } from '../../../offline/pendingOperation';
import { useEnqueueMessage } from '../../messages/hooks/useEnqueueMessage';
import { useCloseCaptureFlow, useFinishDraft } from './useFinishDraft';

/**
 * Passes a developed photo to its destination, or to the Compose screen when it has none. A photo for
 * an album or a chat also goes to the Journal, because another user can end access to either.
 */
export function useSubmitPhoto(destination: CaptureDestination | undefined) {
  const { draftStore, queue } = useAccount();
  const navigation = useRootNavigation();
  const { mutateAsync: enqueueMessage } = useEnqueueMessage();
  const closeCaptureFlow = useCloseCaptureFlow();
  const finishDraft = useFinishDraft();

  return useMutation({
    async mutationFn(photo: LocalPhoto) {
      switch (destination?.kind) {
        case undefined:
          return navigation.navigate('Compose', { photo });
        case 'workout':
          // The workout's screen reads the draft, and finishes it when it posts.
          return closeCaptureFlow(photo.snapId);
        case 'album':
          await enqueuePrivatePost(queue, photo);
          await enqueueAlbumSnap(queue, destination.albumId, photo);
          return finishDraft(photo.snapId);
        case 'chat':
          await enqueuePrivatePost(queue, photo);
          await enqueueMessage({
            id: draftStore.findDraft(photo.snapId)?.postId,
            chatId: destination.chatId,
            photo,
          });
          return finishDraft(photo.snapId);
      }
    },
  });
}
