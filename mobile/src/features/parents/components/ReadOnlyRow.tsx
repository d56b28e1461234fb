import { StyleSheet, View } from 'react-native';

import type { IconGlyph } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';

interface ReadOnlyRowProps {
  icon: IconGlyph;
  title: string;
  value?: string;
}

export function ReadOnlyRow({ icon, title, value }: ReadOnlyRowProps) {
  return (
    <View
      accessible
      aria-label={value ? `${title}: ${value}` : title}
      style={styles.row}
    >
      <IconBadge icon={icon} size={34} color="primary" />
      <View style={styles.text}>
        <ThemedText variant="label">{title}</ThemedText>
        {value ? (
          <ThemedText variant="label" color="textSecondary">
            {value}
          </ThemedText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
