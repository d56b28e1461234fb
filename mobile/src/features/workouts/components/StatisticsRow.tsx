import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import type { Statistic } from '../lib/formatWorkout';

export function StatisticsRow({ statistics }: { statistics: Statistic[] }) {
  return (
    <View style={styles.row}>
      {statistics.map(({ label, text }) => (
        <View key={label} accessible style={styles.statistic}>
          <ThemedText variant="overline" color="textSecondary">
            {label}
          </ThemedText>
          <ThemedText variant="title">{text}</ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    columnGap: SPACING.md,
  },
  statistic: { flexGrow: 1 },
});
