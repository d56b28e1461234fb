import Ban from 'lucide-react-native/icons/ban';

import { QueryList } from '../../components/QueryList';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SkeletonUserRows } from '../../components/SkeletonShape';
import { StatusMessage } from '../../components/StatusMessage';
import { TitleBar } from '../../components/TitleBar';
import { BlockedUserRow } from '../../features/settings/components/BlockedUserRow';
import { useBlockedUsers } from '../../features/settings/hooks/useBlockedUsers';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';

export function BlockedUsersScreen({
  navigation,
}: ScreenProps<'BlockedUsers'>) {
  const blockedUsers = useBlockedUsers();
  return (
    <ScreenFrame
      header={<TitleBar dismissButton="back" title="Blocked users" />}
    >
      <QueryList
        query={blockedUsers}
        keyExtractor={user => user.id}
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        estimatedItemSize={70}
        skeleton={<SkeletonUserRows rowCount={2} />}
        emptyMessage={
          <StatusMessage
            icon={Ban}
            title="You haven't blocked anyone"
            description="You can block someone from the menu of a friend, a post, a comment or a chat."
            action={{
              title: 'Back to Settings',
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}
