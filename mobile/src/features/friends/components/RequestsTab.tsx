import type { FriendRequest } from '@sameroll/contracts/friends';
import Inbox from 'lucide-react-native/icons/inbox';

import { QueryList } from '../../../components/QueryList';
import { SectionLabel } from '../../../components/SectionLabel';
import { SkeletonUserRows } from '../../../components/SkeletonShape';
import { StatusMessage } from '../../../components/StatusMessage';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { useFriendRequests } from '../hooks/useFriendRequests';
import { UserListItem } from './UserListItem';

const SECTION_TITLES = { incoming: 'Waiting for you', outgoing: 'Sent by you' };

/** Each section's title, followed by its requests. */
function buildRows(requests: FriendRequest[]): (string | FriendRequest)[] {
  return Object.entries(SECTION_TITLES).flatMap(([direction, title]) => {
    const sectionRequests = requests.filter(
      request => request.direction === direction,
    );
    return sectionRequests.length > 0 ? [title, ...sectionRequests] : [];
  });
}

export function RequestsTab() {
  const navigation = useRootNavigation();
  const requests = useFriendRequests();

  return (
    <QueryList
      query={{ ...requests, data: requests.data && buildRows(requests.data) }}
      keyExtractor={row => (typeof row === 'string' ? row : row.user.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionLabel title={item} />
        ) : (
          <UserListItem user={item.user} />
        )
      }
      estimatedItemSize={78}
      skeleton={<SkeletonUserRows rowCount={2} />}
      emptyMessage={
        <StatusMessage
          icon={Inbox}
          title="No requests"
          description="Requests that you send or get wait here."
          action={{
            title: 'Find friends',
            onPress: () => navigation.navigate('Friends', { tab: 'find' }),
          }}
        />
      }
    />
  );
}
