import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import { isPendingMessage, type ThreadRow } from '../lib/threadRows';
import { SentMessage } from './SentMessage';
import { PendingMessageRow } from './PendingMessageRow';

export const MessageListItem = memo(function MessageListItem({
  entry,
  dayLabel,
  isFirstOfRun,
  isInGroup,
}: ThreadRow & { isInGroup: boolean }) {
  return (
    <View style={[styles.row, isFirstOfRun && styles.firstOfRun]}>
      {dayLabel ? (
        <ThemedText
          role="heading"
          variant="overline"
          color="textSecondary"
          align="center"
          style={styles.day}
        >
          {dayLabel}
        </ThemedText>
      ) : null}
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
