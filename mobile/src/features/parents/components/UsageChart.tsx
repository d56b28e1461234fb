import type { DailyUsage } from '@sameroll/contracts/parents';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import { useActiveTheme } from '../../../theme/ThemeScope';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';

const PLOT_HEIGHT = 80;
const BAR_MIN_HEIGHT = 4;
// Keeps a few minutes of use from filling the chart.
const SCALE_MIN_MINUTES = 15;

interface UsageChartProps {
  /** Oldest first, ending with today. */
  dailyUsage: DailyUsage[];
  dailyLimitMin: number | null;
}

export function UsageChart({ dailyUsage, dailyLimitMin }: UsageChartProps) {
  const styles = useStyles(buildStyles);
  const { colors } = useActiveTheme();
  const scaleMinutes = Math.max(
    dailyLimitMin ?? SCALE_MIN_MINUTES,
    ...dailyUsage.map(day => day.minutes),
  );
  const calculateHeight = (minutes: number) =>
    Math.max(BAR_MIN_HEIGHT, (minutes / scaleMinutes) * (PLOT_HEIGHT - 1));
  const description = dailyUsage
    .map(({ date, minutes }) => `${moment(date).format('dddd')} ${minutes} min`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Last 7 days: ${description}`}
      style={styles.chart}
    >
      <ThemedText variant="caption" color="textSecondary">
        {dailyLimitMin === null ? 'Last 7 days' : `${dailyLimitMin} min limit`}
      </ThemedText>
      <View style={styles.columns}>
        {dailyUsage.map(({ date, minutes }, index) => {
          const isToday = index === dailyUsage.length - 1;
          return (
            <View key={date} style={styles.column}>
              <View style={styles.plot}>
                <View
                  style={[
                    styles.bar,
                    !isToday && styles.pastBar,
                    { height: calculateHeight(minutes) },
                  ]}
                />
              </View>
              <ThemedText
                variant="overline"
                color={isToday ? 'primary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {moment(date).format('dd').charAt(0)}
              </ThemedText>
            </View>
          );
        })}
        {dailyLimitMin !== null && (
          <Svg width="100%" height={PLOT_HEIGHT} style={styles.limit}>
            <Line
              x2="100%"
              y1={PLOT_HEIGHT - calculateHeight(dailyLimitMin)}
              y2={PLOT_HEIGHT - calculateHeight(dailyLimitMin)}
              stroke={colors.textSecondary}
              strokeDasharray="3 3"
            />
          </Svg>
        )}
      </View>
    </View>
  );
}

const buildStyles = ({ colors, isHighContrast }: Theme) =>
  StyleSheet.create({
    chart: { gap: 2 },
    columns: { flexDirection: 'row', justifyContent: 'space-between' },
    column: { width: '11%', gap: SPACING.xs },
    plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
    bar: { borderRadius: 7, backgroundColor: colors.primary },
    pastBar: { opacity: isHighContrast ? 0.75 : 0.6 },
    limit: { position: 'absolute' },
  });
