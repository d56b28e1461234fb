import type { Message } from '@sameroll/contracts/messages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { useAccount } from '../../../context/AccountContext';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { getMemberName } from '../../../utils/formatNames';
import { formatTimeOfDay } from '../../../utils/formatTime';

interface MessageCardProps {
  message: Message;
  kindTitle: string;
  children: ReactNode;
}

/** The bubble of a poll or a game, headed by its sender and time. */
export function MessageCard({
  message,
  kindTitle,
  children,
}: MessageCardProps) {
  const styles = useStyles(buildStyles);
  const { userId } = useAccount();
  const isOwn = message.senderId === userId;
  const senderName = getMemberName(message.sender, userId);
  const time = formatTimeOfDay(message.createdAt);

  return (
    <View style={[styles.card, isOwn ? styles.own : styles.incoming]}>
      <View
        accessible
        role="heading"
        aria-label={`${senderName}: ${kindTitle}, ${time}`}
        style={styles.header}
      >
        <ThemedText
          variant="overline"
          color="textSecondary"
          align="left"
          style={styles.title}
        >
          {senderName} · {kindTitle}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary" style={styles.time}>
          {time}
        </ThemedText>
      </View>
      {children}
    </View>
  );
}

const buildStyles = ({ colors, isHighContrast }: Theme) =>
  StyleSheet.create({
    card: {
      gap: SPACING.sm,
      padding: SPACING.md,
      borderRadius: 22,
      borderWidth: 1,
      borderColor: isHighContrast ? colors.outline : colors.surfaceVariant,
      backgroundColor: colors.surfaceVariant,
    },
    own: { borderBottomRightRadius: RADIUS.print },
    incoming: { borderBottomLeftRadius: RADIUS.print },
    header: {
      flexDirection: 'row',
      gap: SPACING.sm,
      marginBottom: -SPACING.xs,
    },
    title: { flex: 1 },
    time: { fontSize: 12, lineHeight: 16 },
  });
