import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useIsNarrowLayout } from '../theme/useIsNarrowLayout';
import { BlankPrints } from './BlankPrints';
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
  // A small screen needs the room for the text and the action.
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.message, isNarrow && styles.narrow]}>
      {isError || isNarrow ? (
        <IconBadge icon={icon} size={isNarrow ? 56 : 72} color="primary" />
      ) : (
        <BlankPrints icon={icon} />
      )}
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
  narrow: { paddingHorizontal: SPACING.sm },
  action: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xl },
});
