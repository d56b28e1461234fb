import UserPlus from 'lucide-react-native/icons/user-plus';

import { StatusMessage } from '../../../components/StatusMessage';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';

/** onLeave lets an enclosing sheet close before the Find tab opens. */
export function NoFriendsMessage({ onLeave }: { onLeave?: () => void }) {
  const navigation = useRootNavigation();

  function openFindTab() {
    onLeave?.();
    navigation.navigate('Friends', { tab: 'find' });
  }

  return (
    <StatusMessage
      icon={UserPlus}
      title="No friends yet"
      description="Search for a username, or swap invite codes."
      action={{ title: 'Find friends', onPress: openFindTab }}
    />
  );
}
