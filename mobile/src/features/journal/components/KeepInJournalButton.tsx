import { useMutation } from '@tanstack/react-query';

import { PillButton } from '../../../components/PillButton';
import { useAccount } from '../../../context/AccountContext';
import { discardOperation } from '../../../offline/operations/operationHandlers';
import { enqueuePrivatePost } from '../../../offline/operations/postOperation';
import type {
  PendingOperation,
  PhotoDetails,
} from '../../../offline/pendingOperation';

interface KeepInJournalButtonProps {
  operation: PendingOperation;
  photo: PhotoDetails;
  caption: string;
}

/** Replaces a failed workout post with an "Only me" post of its photo. */
export function KeepInJournalButton({
  operation,
  photo,
  caption,
}: KeepInJournalButtonProps) {
  const { queue } = useAccount();
  const conversion = useMutation({
    async mutationFn() {
      const path = queue.getPhotoPath(photo.snapId);
      await enqueuePrivatePost(queue, { ...photo, path }, caption);
      await discardOperation(queue, operation);
    },
  });

  return (
    <PillButton
      isCompact
      title="Keep in my Journal"
      variant="secondary"
      isBusy={conversion.isPending}
      onPress={() => conversion.mutate()}
    />
  );
}
