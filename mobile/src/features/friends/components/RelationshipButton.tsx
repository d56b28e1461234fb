import type { UserSummary } from '@sameroll/contracts/users';

import {
  acceptFriendRequest,
  deleteFriendRequest,
  sendFriendRequest,
} from '../../../api/friends';
import { PillButton } from '../../../components/PillButton';
import { ThemedText } from '../../../components/ThemedText';
import { useFriendRequestMutation } from '../hooks/useFriendRequestMutation';
import { useRelationshipMutation } from '../hooks/useRelationshipMutation';

export type Relationship = 'none' | 'incoming' | 'outgoing' | 'friend';

/** The next step towards a friendship with user. */
export function RelationshipButton({
  user,
  relationship,
}: {
  user: UserSummary;
  relationship: Relationship;
}) {
  const request = useFriendRequestMutation(sendFriendRequest);
  const acceptance = useRelationshipMutation(acceptFriendRequest);
  const cancellation = useFriendRequestMutation(deleteFriendRequest);

  switch (relationship) {
    case 'none':
      return (
        <PillButton
          isCompact
          title="Add"
          label={`Add ${user.displayName}`}
          isBusy={request.isPending}
          onPress={() => request.mutate({ userId: user.id })}
        />
      );
    case 'incoming':
      return (
        <PillButton
          isCompact
          title="Accept"
          label={`Accept ${user.displayName}`}
          isBusy={acceptance.isPending}
          onPress={() => acceptance.mutate(user.id)}
        />
      );
    case 'outgoing':
      return (
        <PillButton
          isCompact
          variant="secondary"
          title="Cancel"
          label={`Cancel request to ${user.displayName}`}
          isBusy={cancellation.isPending}
          onPress={() => cancellation.mutate(user.id)}
        />
      );
    case 'friend':
      return (
        <ThemedText variant="label" color="success">
          Friends
        </ThemedText>
      );
  }
}
