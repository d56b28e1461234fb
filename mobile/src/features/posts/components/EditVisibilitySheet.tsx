import type { Post } from '@sameroll/contracts/posts';
import type { Audience } from '@sameroll/contracts/visibility';
import { useState } from 'react';

import { ModalSheet } from '../../../components/ModalSheet';
import { PillButton } from '../../../components/PillButton';
import { ThemedText } from '../../../components/ThemedText';
import { AudiencePicker } from '../../compose/components/AudiencePicker';
import { useUpdatePost } from '../hooks/useUpdatePost';

export function EditVisibilitySheet({
  post,
  onClose,
}: {
  post: Post;
  onClose: () => void;
}) {
  const { visibility = 'private', audienceIds = [] } = post;
  const [audience, setAudience] = useState<Audience>({
    visibility,
    audienceIds,
  });
  const update = useUpdatePost(post.id);

  return (
    <ModalSheet title="Who can see it" onClose={onClose}>
      <AudiencePicker audience={audience} onChange={setAudience} />
      {post.snap && (
        <ThemedText variant="caption" color="textSecondary" align="center">
          If this snap is also in an album or a chat, it stays there.
        </ThemedText>
      )}
      <PillButton
        title="Save"
        isBusy={update.isPending}
        onPress={() => update.mutate(audience, { onSuccess: onClose })}
      />
    </ModalSheet>
  );
}
