import Bell from 'lucide-react-native/icons/bell';

import { QueryList } from '../../components/QueryList';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SkeletonUserRows } from '../../components/SkeletonShape';
import { StatusMessage } from '../../components/StatusMessage';
import { TitleBar } from '../../components/TitleBar';
import { ActivityRow } from '../../features/activity/components/ActivityRow';
import { useMarkReadOnBlur } from '../../features/activity/hooks/useMarkReadOnBlur';
import { useNotificationHistory } from '../../features/activity/hooks/useNotifications';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { navigateToTab } from '../../navigation/routes/useRootNavigation';

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>) {
  const notifications = useNotificationHistory();
  useMarkReadOnBlur();

  return (
    <ScreenFrame header={<TitleBar title="Activity" dismissButton="back" />}>
      <QueryList
        query={notifications}
        keyExtractor={notification => notification.id}
        renderItem={({ item }) => <ActivityRow notification={item} />}
        estimatedItemSize={96}
        skeleton={<SkeletonUserRows />}
        emptyMessage={
          <StatusMessage
            icon={Bell}
            title="Nothing new"
            description="Friend requests, boosts, comments and album news from the last 30 days show up here."
            action={{
              title: 'Take a snap',
              onPress: () => navigateToTab(navigation, 'Camera'),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}
