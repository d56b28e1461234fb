import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '../../../components/AppMark';
import { formatStampDate } from '../../../components/DateStamp';
import { FilmPerforations } from '../../../components/FilmPerforations';
import { ScreenFrame } from '../../../components/ScreenFrame';
import { SevenSegmentText } from '../../../components/SevenSegmentText';
import { TitleBar } from '../../../components/TitleBar';
import type { CaptureDestination } from '../../../offline/DraftStore';
import { SPACING } from '../../../theme/metrics';
import { FILM_COLORS } from '../../../theme/palettes';
import type { Theme } from '../../../theme/theme';
import { useActiveTheme } from '../../../theme/ThemeScope';
import { useStyles } from '../../../theme/useStyles';
import { useCameraSession } from '../hooks/useCameraSession';
import { useCaptureDraft } from '../hooks/useCaptureDraft';
import { describeDestination } from '../lib/describeDestination';
import { CameraControls } from './CameraControls';
import { Viewfinder } from './Viewfinder';

/** The whole camera screen. With a destination it is a step of another flow, and can be closed. */
export function CameraView({
  destination,
}: {
  destination?: CaptureDestination;
}) {
  const styles = useStyles(buildStyles);
  const { colors } = useActiveTheme();
  const session = useCameraSession();
  const capture = useCaptureDraft(session, destination);

  const dateDisplay = (
    <View style={styles.dateDisplay}>
      <SevenSegmentText
        text={formatStampDate(moment().format())}
        height={15}
        color={FILM_COLORS.stamp}
      />
    </View>
  );

  return (
    <ScreenFrame
      header={
        destination ? (
          <TitleBar
            variant="compact"
            dismissButton="close"
            title="New snap"
            subtitle={describeDestination(destination)}
            trailing={dateDisplay}
          />
        ) : (
          <TitleBar
            title="Sameroll"
            leading={<AppMark size={30} color={colors.primary} />}
            trailing={dateDisplay}
          />
        )
      }
      footer={
        <CameraControls
          session={session}
          isCapturing={capture.isPending}
          onCapture={capture.mutate}
        />
      }
    >
      <View style={styles.filmStrip}>
        <FilmPerforations color={colors.outline} />
        <Viewfinder
          session={session}
          isCapturing={capture.isPending}
          onCapture={capture.mutate}
        />
        <FilmPerforations color={colors.outline} />
      </View>
    </ScreenFrame>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    dateDisplay: {
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: SPACING.md,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: FILM_COLORS.scrim,
    },
    filmStrip: {
      flex: 1,
      gap: SPACING.sm,
      paddingVertical: SPACING.sm,
      backgroundColor: FILM_COLORS.scrim,
    },
  });
