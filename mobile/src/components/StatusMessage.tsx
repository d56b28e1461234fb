import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import type { IconGlyph } from './Icon';
import { IconBadge } from './IconBadge';
import { PillButton } from './PillButton';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

interface StatusMessageProps {
  icon: IconGlyph;
  title: string;
  description?: string;
  action?: { title: string; onPress: () => unknown };
  /** Has the screen reader announce the message. */
  isError?: boolean;
}

/** Explains why there is nothing to show, and what to do next. */
export function StatusMessage({
  icon,
  title,
  description,
  action,
  isError = false,
}: StatusMessageProps) {
  useAnnouncement(
    isError ? [title, description].filter(Boolean).join('. ') : null,
  );
  return (
    <View style={styles.message}>
      <IconBadge icon={icon} size={72} color="primary" />
      <ThemedText role="heading" variant="title" align="center">
        {title}
      </ThemedText>
      {description ? (
        <ThemedText color="textSecondary" align="center">
          {description}
        </ThemedText>
      ) : null}
      {action && <PillButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  action: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xl },
});
