import { StyleSheet, View } from 'react-native';

import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TitleBar } from '../../components/TitleBar';
import { BestFriendsTab } from '../../features/friends/components/BestFriendsTab';
import { FindTab } from '../../features/friends/components/FindTab';
import { FriendsTab } from '../../features/friends/components/FriendsTab';
import { InviteCodeCard } from '../../features/friends/components/InviteCodeCard';
import { RequestsTab } from '../../features/friends/components/RequestsTab';
import { useHasIncomingRequests } from '../../features/friends/hooks/useFriendRequests';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { SPACING } from '../../theme/metrics';

const TABS = [
  { tab: 'friends', title: 'Friends', Content: FriendsTab },
  { tab: 'requests', title: 'Requests', Content: RequestsTab },
  { tab: 'best', title: 'Best Friends', Content: BestFriendsTab },
  { tab: 'find', title: 'Find', Content: FindTab },
] as const;

export function FriendTabsScreen({
  navigation,
  route,
}: ScreenProps<'Friends'>) {
  const hasRequests = useHasIncomingRequests();
  const selectedTab =
    TABS.find(({ tab }) => tab === route.params?.tab) ?? TABS[0];

  return (
    <ScreenFrame
      header={<TitleBar dismissButton="back" title="Friends" />}
      footer={selectedTab.tab === 'friends' && <InviteCodeCard />}
    >
      <View style={styles.tabs}>
        <ChipRow role="tablist" selectedIndex={TABS.indexOf(selectedTab)}>
          {TABS.map(({ tab, title }) => {
            const hasIndicator = tab === 'requests' && hasRequests;
            return (
              <ChoiceChip
                key={tab}
                role="tab"
                title={title}
                label={hasIndicator ? `${title}, new` : title}
                hasIndicator={hasIndicator}
                isSelected={tab === selectedTab.tab}
                onPress={() => navigation.setParams({ tab })}
              />
            );
          })}
        </ChipRow>
      </View>
      <selectedTab.Content />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  tabs: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
