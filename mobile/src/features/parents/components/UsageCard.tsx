import type { ParentLink } from '@sameroll/contracts/parents';
import { StyleSheet, View } from 'react-native';

import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import { describeUsageStatus } from '../lib/limitText';
import { UsageChart } from './UsageChart';

export function UsageCard({ link }: { link: ParentLink }) {
  const status = describeUsageStatus(link);
  return (
    <SurfaceCard style={styles.card}>
      <View
        accessible
        aria-label={`Today: ${link.minutesToday} min. ${status.text}`}
        style={styles.today}
      >
        <ThemedText variant="overline" color="textSecondary">
          Today
        </ThemedText>
        <View>
          <View style={styles.total}>
            <ThemedText maxFontSizeMultiplier={1.3} style={styles.minutes}>
              {link.minutesToday}
            </ThemedText>
            <ThemedText variant="strong" color="textSecondary">
              min
            </ThemedText>
          </View>
          <ThemedText variant="label" color={status.color}>
            {status.text}
          </ThemedText>
        </View>
      </View>
      <View style={styles.chart}>
        <UsageChart
          dailyUsage={link.dailyUsage}
          dailyLimitMin={link.dailyLimitMin}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.lg },
  today: { flexGrow: 1, justifyContent: 'space-between' },
  total: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  minutes: {
    fontSize: 54,
    lineHeight: 60,
    fontWeight: '800',
    letterSpacing: -2,
  },
  chart: { flexGrow: 2, flexBasis: 130 },
});
