import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';

/** A row of chips that scrolls to the screen's edges. Its parent has the standard screen padding. */
export function ChipRow({
  role,
  children,
}: {
  role?: 'tablist';
  children: ReactNode;
}) {
  return (
    <ScrollView
      horizontal
      role={role}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: 6, paddingHorizontal: SPACING.lg },
});
