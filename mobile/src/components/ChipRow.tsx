import { Children, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../theme/metrics';

/** A row of chips that scrolls to the screen's edges. Its parent has the standard screen padding. */
export function ChipRow({
  role,
  selectedIndex,
  children,
}: {
  role?: 'tablist';
  /** Scrolls the child at this index into view. */
  selectedIndex?: number;
  children: ReactNode;
}) {
  const scrollRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const overflowWidth = contentWidth - useWindowDimensions().width;
  const offsetPerChip =
    overflowWidth / Math.max(1, Children.count(children) - 1);

  useEffect(() => {
    if (selectedIndex !== undefined && offsetPerChip > 0) {
      scrollRef.current?.scrollTo({
        x: selectedIndex * offsetPerChip,
        animated: false,
      });
    }
  }, [offsetPerChip, selectedIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role={role}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={width => setContentWidth(width)}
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
