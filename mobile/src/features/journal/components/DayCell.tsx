import Layers from 'lucide-react-native/icons/layers';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../../components/PressableArea';
import { useSheets } from '../../../components/SheetProvider';
import { ThemedText } from '../../../components/ThemedText';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { FILM_COLORS } from '../../../theme/palettes';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { formatCount } from '../../../utils/formatCount';
import type { CalendarDay } from '../lib/calendar';
import { DayPostsSheet } from './DayPostsSheet';
import { PostThumbnail } from './PostThumbnail';

const CELL_RADIUS = 10;

export function DayCell({ day }: { day: CalendarDay }) {
  const styles = useStyles(buildStyles);
  const navigation = useRootNavigation();
  const { showSheet } = useSheets();
  const date = moment(day.date);
  const [latestPost] = day.posts;
  const hasSeveralPosts = day.posts.length > 1;
  const todayOutline = date.isSame(moment(), 'day') && (
    <View style={styles.todayOutline} />
  );

  if (!latestPost) {
    return (
      <View
        aria-hidden
        style={[styles.cell, date.isAfter() && styles.futureCell]}
      >
        <ThemedText
          color="textSecondary"
          maxFontSizeMultiplier={1.4}
          style={styles.dayNumber}
        >
          {date.date()}
        </ThemedText>
        {todayOutline}
      </View>
    );
  }

  return (
    <PressableArea
      label={`${date.format('D MMMM')}, ${formatCount(day.posts.length, 'post')}`}
      hitSlop={2}
      onPress={() =>
        hasSeveralPosts
          ? showSheet(closeSheet => (
              <DayPostsSheet day={day} onClose={closeSheet} />
            ))
          : navigation.navigate('PostDetail', { postId: latestPost.id })
      }
      style={styles.cell}
    >
      <PostThumbnail post={latestPost} style={StyleSheet.absoluteFill} />
      {hasSeveralPosts && (
        <View style={styles.stackBadge}>
          <Layers size={12} color={FILM_COLORS.onScrim} />
        </View>
      )}
      <View style={styles.numberBadge}>
        <ThemedText
          maxFontSizeMultiplier={1.4}
          style={[styles.dayNumber, styles.photoDayNumber]}
        >
          {date.date()}
        </ThemedText>
      </View>
      {todayOutline}
    </PressableArea>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cell: {
      flex: 1,
      alignItems: 'flex-start',
      justifyContent: 'flex-end',
      overflow: 'hidden',
      borderRadius: CELL_RADIUS,
      backgroundColor: colors.surfaceVariant,
    },
    futureCell: {
      borderWidth: 1,
      borderColor: colors.surfaceVariant,
      backgroundColor: colors.surface,
    },
    todayOutline: {
      position: 'absolute',
      inset: 0,
      borderRadius: CELL_RADIUS,
      borderWidth: 2,
      borderColor: colors.primary,
    },
    dayNumber: {
      paddingHorizontal: 5,
      fontSize: 12,
      lineHeight: 20,
      fontWeight: '700',
    },
    photoDayNumber: { color: FILM_COLORS.onScrim },
    numberBadge: {
      borderTopRightRadius: 8,
      backgroundColor: FILM_COLORS.scrim,
    },
    stackBadge: {
      position: 'absolute',
      top: 0,
      right: 0,
      padding: 4,
      borderBottomLeftRadius: 8,
      backgroundColor: FILM_COLORS.scrim,
    },
  });
