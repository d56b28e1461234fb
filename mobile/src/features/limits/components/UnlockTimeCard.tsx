import { StyleSheet, View } from 'react-native';

import { FilmPerforations } from '../../../components/FilmPerforations';
import { SevenSegmentText } from '../../../components/SevenSegmentText';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { PALETTES } from '../../../theme/palettes';
import { formatTimeOfDay } from '../../../utils/formatTime';

const { outline, primary, surface } = PALETTES.dark;

/** Decorative: the text beside it gives the same time. */
export function UnlockTimeCard({ unlockAt }: { unlockAt: string }) {
  return (
    <View style={styles.card}>
      <FilmPerforations color={outline} />
      <SevenSegmentText
        text={formatTimeOfDay(unlockAt)}
        height={52}
        color={primary}
      />
      <FilmPerforations color={outline} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACING.lg,
    marginVertical: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.photo,
    backgroundColor: surface,
  },
});
