import { useNavigationState } from '@react-navigation/native';
import type { UserSummary } from '@sameroll/contracts/users';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '../../../components/RoundButton';
import { ThemedText } from '../../../components/ThemedText';
import { UserAvatar } from '../../../components/UserAvatar';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { SPACING } from '../../../theme/metrics';
import { getFirstName } from '../../../utils/formatNames';
import { useParentMenu } from '../hooks/useParentMenu';

export function ParentModeHeader({ teen }: { teen: UserSummary | undefined }) {
  const navigation = useRootNavigation();
  const isFirstScreen = useNavigationState(
    state => state.routes[0]?.name === 'ParentHome',
  );
  const showMenu = useParentMenu(teen);

  return (
    <View style={styles.header}>
      {!isFirstScreen && (
        <RoundButton
          icon={ChevronLeft}
          label="Back"
          onPress={() => navigation.goBack()}
        />
      )}
      {teen && <UserAvatar user={teen} />}
      <View accessible role="heading" style={styles.titles}>
        <ThemedText
          variant="overline"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
        >
          Parent mode
        </ThemedText>
        <ThemedText
          variant="title"
          align="left"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {teen ? `${getFirstName(teen)}'s week` : 'Your family'}
        </ThemedText>
      </View>
      <RoundButton icon={Settings} label="Options" onPress={showMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
});
