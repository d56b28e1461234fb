import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { useTimeText } from '../../../components/useTimeText';
import { SPACING } from '../../../theme/metrics';
import { formatDayLabel } from '../lib/messageTime';
import { isPendingMessage, type ThreadRow } from '../lib/threadRows';
import { SentMessage } from './SentMessage';
import { PendingMessageRow } from './PendingMessageRow';

function DayLabel({ timestamp }: { timestamp: string }) {
  const label = useTimeText(() => formatDayLabel(timestamp));
  return (
    <ThemedText
      role="heading"
      variant="overline"
      color="textSecondary"
      align="center"
      style={styles.day}
    >
      {label}
    </ThemedText>
  );
}

export const MessageListItem = memo(function MessageListItem({
  entry,
  isNewDay,
  isFirstOfRun,
  isInGroup,
}: ThreadRow & { isInGroup: boolean }) {
  return (
    <View style={[styles.row, isFirstOfRun && styles.firstOfRun]}>
      {isNewDay && <DayLabel timestamp={entry.createdAt} />}
      {isPendingMessage(entry) ? (
        <PendingMessageRow operation={entry} />
      ) : (
        <SentMessage
          message={entry}
          isInGroup={isInGroup}
          isFirstOfRun={isFirstOfRun}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 2 },
  firstOfRun: { paddingTop: SPACING.sm },
  day: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
