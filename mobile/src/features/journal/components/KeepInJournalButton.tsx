import { useMutation } from '@tanstack/react-query';

import { PillButton } from '../../../components/PillButton';
import { useAccount } from '../../../context/AccountContext';
import { postOperation } from '../../../offline/operations/postOperation';
import type { PhotoDetails } from '../../../offline/pendingOperation';
import { usePendingOperations } from '../../queue/hooks/usePendingOperations';
import { useJournal } from '../hooks/useJournal';

/** Turns the photo of a failed operation into an "Only me" post, unless another post already has it. */
export function KeepInJournalButton({
  operationId,
  photo,
  caption = '',
}: {
  operationId: string;
  photo: PhotoDetails;
  caption?: string;
}) {
  const { queue } = useAccount();
  const isPosted = useJournal().data?.some(
    post => post.snapId === photo.snapId,
  );
  const isQueuedAsPost = usePendingOperations(postOperation).some(
    other => other.id !== operationId && other.photo?.snapId === photo.snapId,
  );
  const conversion = useMutation({
    async mutationFn() {
      await queue.enqueueOperation(postOperation, {
        // A fixed id, so that a double press makes one post.
        id: photo.snapId,
        payload: { caption, visibility: 'private', audienceIds: [] },
        photo: { ...photo, path: queue.getPhotoPath(photo.snapId) },
      });
      await queue.removeOperation(operationId);
    },
  });

  return isPosted || isQueuedAsPost ? null : (
    <PillButton
      isCompact
      title="Keep in my Journal"
      variant="secondary"
      isBusy={conversion.isPending}
      onPress={() => conversion.mutate()}
    />
  );
}
