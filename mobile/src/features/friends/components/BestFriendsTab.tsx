import Star from 'lucide-react-native/icons/star';

import { QueryList } from '../../../components/QueryList';
import { SkeletonUserRows } from '../../../components/SkeletonShape';
import { StatusMessage } from '../../../components/StatusMessage';
import { ThemedText } from '../../../components/ThemedText';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { useFriends } from '../hooks/useFriends';
import { FriendListItem } from './FriendListItem';

export function BestFriendsTab() {
  const navigation = useRootNavigation();
  const friends = useFriends();

  return (
    <QueryList
      query={{
        ...friends,
        data: friends.data?.filter(friend => friend.isBestFriend),
      }}
      keyExtractor={friend => friend.id}
      renderItem={({ item }) => <FriendListItem friend={item} />}
      estimatedItemSize={78}
      header={
        <ThemedText variant="caption" color="textSecondary">
          Only you see this list. Whoever is on it sees all your Best Friends
          posts, earlier ones too.
        </ThemedText>
      }
      skeleton={<SkeletonUserRows />}
      emptyMessage={
        <StatusMessage
          icon={Star}
          title="No Best Friends yet"
          description="Tap the star beside a friend to add them."
          action={{
            title: 'See friends',
            onPress: () => navigation.navigate('Friends', { tab: 'friends' }),
          }}
        />
      }
    />
  );
}
