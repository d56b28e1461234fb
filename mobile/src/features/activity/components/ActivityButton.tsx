import Bell from 'lucide-react-native/icons/bell';

import { RoundButton } from '../../../components/RoundButton';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { useHasUnreadActivity } from '../hooks/useNotifications';

export function ActivityButton() {
  const navigation = useRootNavigation();
  const hasUnread = useHasUnreadActivity();
  return (
    <RoundButton
      icon={Bell}
      label={hasUnread ? 'Activity, unread' : 'Activity'}
      hasIndicator={hasUnread}
      onPress={() => navigation.navigate('Activity')}
    />
  );
}
