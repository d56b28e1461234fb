import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PillButton } from '../../../components/PillButton';
import { ThemedText } from '../../../components/ThemedText';
import { CONTROL_HEIGHT } from '../../../theme/metrics';
import { useActiveTheme } from '../../../theme/ThemeScope';
import type { Thread } from '../hooks/useThread';

/** Heads a thread. It keeps its height when the last page arrives, so that the messages do not move. */
export function OlderMessagesStatus({
  thread: { hasOlderMessages, olderPage },
}: {
  thread: Thread;
}) {
  const { colors } = useActiveTheme();

  function renderStatus() {
    if (!hasOlderMessages || olderPage.isPaused) {
      return (
        <ThemedText variant="caption" color="textSecondary" align="center">
          {hasOlderMessages
            ? 'Earlier messages need a connection'
            : 'Your chat starts here'}
        </ThemedText>
      );
    }
    if (olderPage.isPending) {
      return (
        <ActivityIndicator
          aria-label="Loading earlier messages"
          color={colors.primary}
        />
      );
    }
    return (
      <PillButton
        title={
          olderPage.isError
            ? "Couldn't load more – tap to retry"
            : 'Show earlier messages'
        }
        variant="plain"
        isCompact
        onPress={() => olderPage.mutate()}
      />
    );
  }

  return <View style={styles.status}>{renderStatus()}</View>;
}

const styles = StyleSheet.create({
  status: { minHeight: CONTROL_HEIGHT.row, justifyContent: 'center' },
});
