import type { UserSummary } from '@sameroll/contracts/users';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { deleteFriendRequest } from '../../../api/friends';
import { RoundButton } from '../../../components/RoundButton';
import { useSheets } from '../../../components/SheetProvider';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { UserLine } from '../../../components/UserLine';
import { useReportAction } from '../../reports/hooks/useReportAction';
import { useBlockAction } from '../hooks/useBlockAction';
import { useFriendRequests } from '../hooks/useFriendRequests';
import { useFriends } from '../hooks/useFriends';
import { useFriendRequestMutation } from '../hooks/useFriendRequestMutation';
import { type Relationship, RelationshipButton } from './RelationshipButton';

function useRelationship(userId: string): Relationship {
  const isFriend = useFriends().data?.some(friend => friend.id === userId);
  const request = useFriendRequests().data?.find(
    ({ user }) => user.id === userId,
  );
  return isFriend ? 'friend' : (request?.direction ?? 'none');
}

/** A search result, a contact or a request. */
export function UserListItem({
  user,
  subtitle,
}: {
  user: UserSummary;
  subtitle?: string;
}) {
  const { showMenu } = useSheets();
  const relationship = useRelationship(user.id);
  const declineMutation = useFriendRequestMutation(deleteFriendRequest);
  const createBlockAction = useBlockAction();
  const createReportAction = useReportAction();

  return (
    <SurfaceCard style={styles.card}>
      <UserLine
        user={user}
        subtitle={
          relationship === 'outgoing'
            ? `Requested · @${user.username}`
            : subtitle
        }
      >
        <RelationshipButton user={user} relationship={relationship} />
        {relationship === 'incoming' && (
          <RoundButton
            label={`Decline ${user.displayName}`}
            icon={X}
            variant="plain"
            isDisabled={declineMutation.isPending}
            onPress={() => declineMutation.mutate(user.id)}
          />
        )}
        <RoundButton
          label={`Options for ${user.displayName}`}
          icon={EllipsisVertical}
          variant="plain"
          onPress={() =>
            showMenu({
              title: user.displayName,
              actions: [
                createReportAction({ kind: 'user', id: user.id }),
                createBlockAction(user),
              ],
            })
          }
        />
      </UserLine>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: 0 },
});
