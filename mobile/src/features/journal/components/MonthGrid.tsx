import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '../../../components/QueryFallback';
import { RoundButton } from '../../../components/RoundButton';
import { SkeletonShape } from '../../../components/SkeletonShape';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import type { useJournal } from '../hooks/useJournal';
import { useJournalMonth } from '../hooks/useJournalMonth';
import { buildCalendarWeeks } from '../lib/calendar';
import { DayCell } from './DayCell';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

export function MonthGrid({
  journal,
}: {
  journal: ReturnType<typeof useJournal>;
}) {
  const { month, isIncomplete, hasEarlierMonth, hasLaterMonth, shiftMonth } =
    useJournalMonth(journal);

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <ThemedText
          role="heading"
          aria-live="polite"
          variant="title"
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {moment(month).format('MMMM')}{' '}
          <ThemedText variant="title" color="textSecondary" style={styles.year}>
            {moment(month).year()}
          </ThemedText>
        </ThemedText>
        <RoundButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          isDisabled={!hasEarlierMonth}
          onPress={() => shiftMonth(-1)}
        />
        <RoundButton
          icon={ChevronRight}
          label="Next month"
          variant="plain"
          isDisabled={!hasLaterMonth}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <ThemedText
            key={index}
            variant="overline"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.weekday}
          >
            {initial}
          </ThemedText>
        ))}
      </View>
      {buildCalendarWeeks(month, journal.data ?? []).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, weekdayIndex) => (
            <View key={day?.date ?? weekdayIndex} style={styles.day}>
              {day && <DayCell day={day} />}
            </View>
          ))}
        </View>
      ))}
      {isIncomplete && (
        <QueryFallback
          query={journal}
          skeleton={<SkeletonShape height={SPACING.sm} />}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: SPACING.xs },
  year: { fontWeight: '400' },
  week: { flexDirection: 'row', gap: SPACING.xs },
  weekday: { flex: 1 },
  day: { flex: 1, aspectRatio: 3 / 4 },
});
