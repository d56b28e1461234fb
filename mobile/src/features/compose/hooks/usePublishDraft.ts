import { useMutation } from '@tanstack/react-query';

import { useShowToast } from '../../../components/ToastProvider';
import { useAccount } from '../../../context/AccountContext';
import {
  navigateToTab,
  useRootNavigation,
} from '../../../navigation/routes/useRootNavigation';
import { enqueueAlbumSnap } from '../../../offline/operations/albumSnapOperation';
import type { LocalPhoto } from '../../../offline/pendingOperation';
import { useEnqueuePost } from './useEnqueuePost';
import type { PostFormValues } from './usePostForm';

/** Queues the draft's photo as a post, and for an album if one is chosen, then opens the Journal. */
export function usePublishDraft(photo: LocalPhoto) {
  const { draftStore, queue } = useAccount();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const postMutation = useEnqueuePost(
    draftStore.findDraft(photo.snapId)?.postId,
  );

  return useMutation({
    async mutationFn({ caption, audience, albumId }: PostFormValues) {
      await postMutation.mutateAsync({
        photo,
        payload: { caption, ...audience },
      });
      if (albumId) {
        await enqueueAlbumSnap(queue, albumId, photo).catch(() =>
          showToast("Posted, but it couldn't be added to the album."),
        );
      }
      void draftStore.deleteDraft(photo.snapId);
      navigateToTab(navigation, 'Journal');
    },
    // useEnqueuePost reports its own failure.
    meta: { suppressesErrorToast: true },
  });
}
