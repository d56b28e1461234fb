import Film from 'lucide-react-native/icons/film';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { StatusMessage } from '../../../components/StatusMessage';
import {
  navigateToTab,
  useRootNavigation,
} from '../../../navigation/routes/useRootNavigation';

export function EmptyFeedMessage({ hasFriends }: { hasFriends: boolean }) {
  const navigation = useRootNavigation();
  return hasFriends ? (
    <StatusMessage
      icon={Film}
      title="Nothing on the roll yet"
      description="Your friends haven't posted. Go first, and they'll have something to answer."
      action={{
        title: 'Take a snap',
        onPress: () => navigateToTab(navigation, 'Camera'),
      }}
    />
  ) : (
    <StatusMessage
      icon={UserPlus}
      title="Add friends to fill your feed"
      description="Only people you've both said yes to show up here."
      action={{
        title: 'Find friends',
        onPress: () => navigation.navigate('Friends', { tab: 'find' }),
      }}
    />
  );
}
