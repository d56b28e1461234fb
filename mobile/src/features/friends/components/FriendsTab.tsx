import { QueryList } from '../../../components/QueryList';
import { SkeletonUserRows } from '../../../components/SkeletonShape';
import { useFriends } from '../hooks/useFriends';
import { FriendListItem } from './FriendListItem';
import { NoFriendsMessage } from './NoFriendsMessage';

export function FriendsTab() {
  return (
    <QueryList
      query={useFriends()}
      keyExtractor={friend => friend.id}
      renderItem={({ item }) => <FriendListItem friend={item} />}
      estimatedItemSize={78}
      skeleton={<SkeletonUserRows />}
      emptyMessage={<NoFriendsMessage />}
    />
  );
}
