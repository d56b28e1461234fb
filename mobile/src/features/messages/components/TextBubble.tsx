import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';

// Not flexWrap: in a view as wide as its content, Yoga's rounding errors wrap a time that fits.
const INLINE_TIME_MAX_TEXT_LENGTH = 22;

interface TextBubbleProps {
  text: string;
  isOwn: boolean;
  /** Absent while the message waits in the queue. */
  time?: string;
}

export function TextBubble({ text, isOwn, time }: TextBubbleProps) {
  const styles = useStyles(buildStyles);
  const isTimeInline = text.length <= INLINE_TIME_MAX_TEXT_LENGTH;
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.incoming,
        isTimeInline && styles.row,
      ]}
    >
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
    row: { flexDirection: 'row', gap: SPACING.sm },
    text: { flexShrink: 1 },
    time: { alignSelf: 'flex-end', fontSize: 12 },
  });
