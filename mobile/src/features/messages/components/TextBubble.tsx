import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';

interface TextBubbleProps {
  text: string;
  isOwn: boolean;
  /** Absent while the message waits in the queue. */
  time?: string;
}

export function TextBubble({ text, isOwn, time }: TextBubbleProps) {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.incoming]}>
      <ThemedText color={isOwn ? 'onPrimary' : 'text'} style={styles.text}>
        {text}
      </ThemedText>
      {time ? (
        <ThemedText
          variant="caption"
          color={isOwn ? 'onPrimary' : 'textSecondary'}
          style={styles.time}
        >
          {time}
        </ThemedText>
      ) : null}
    </View>
  );
}

const buildStyles = ({ colors, isHighContrast }: Theme) =>
  StyleSheet.create({
    bubble: {
      minHeight: CONTROL_HEIGHT.minimum,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      columnGap: SPACING.sm,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: 22,
      borderWidth: 1,
    },
    own: {
      borderBottomRightRadius: RADIUS.print,
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    incoming: {
      borderBottomLeftRadius: RADIUS.print,
      borderColor: isHighContrast ? colors.outline : colors.surfaceVariant,
      backgroundColor: colors.surfaceVariant,
    },
    text: { maxWidth: '100%' },
    time: { marginLeft: 'auto', fontSize: 12 },
  });
