import { useMutation } from '@tanstack/react-query';

import { PillButton } from '../../../components/PillButton';
import { useAccount } from '../../../context/AccountContext';
import { postOperation } from '../../../offline/operations/postOperation';
import type { PhotoDetails } from '../../../offline/pendingOperation';
import { useJournal } from '../../journal/hooks/useJournal';

/** Turns a queued photo whose album is gone into an "Only me" post, unless a post already has it. */
export function KeepInJournalButton({
  operationId,
  photo,
}: {
  operationId: string;
  photo: PhotoDetails;
}) {
  const { queue } = useAccount();
  const isPosted = useJournal().data?.some(
    post => post.snapId === photo.snapId,
  );
  const conversion = useMutation({
    async mutationFn() {
      await queue.enqueueOperation(postOperation, {
        payload: { caption: '', visibility: 'private', audienceIds: [] },
        photo: { ...photo, path: queue.getPhotoPath(photo.snapId) },
      });
      await queue.removeOperation(operationId);
    },
  });

  return isPosted ? null : (
    <PillButton
      isCompact
      title="Keep in my Journal"
      variant="secondary"
      isBusy={conversion.isPending}
      onPress={() => conversion.mutate()}
    />
  );
}
