import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { ThemedText } from './ThemedText';

export function SectionLabel({ title }: { title: string }) {
  return (
    <ThemedText
      role="heading"
      variant="overline"
      color="textSecondary"
      style={styles.label}
    >
      {title}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
