import X from 'lucide-react-native/icons/x';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { RoundButton } from '../../components/RoundButton';
import { ZoomableSnap } from '../../features/posts/components/ZoomableSnap';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { useRootNavigation } from '../../navigation/routes/useRootNavigation';
import { SPACING } from '../../theme/metrics';
import { ThemeScope } from '../../theme/ThemeScope';

export function PhotoViewerScreen({
  route,
}: Pick<ScreenProps<'PhotoViewer' | 'ChatPhotoViewer'>, 'route'>) {
  const navigation = useRootNavigation();
  const { snap } = route.params;
  const insets = useSafeAreaInsets();
  const captureDate = moment.parseZone(snap.takenAt).format('D MMMM YYYY');

  return (
    <ThemeScope isAlwaysDark>
      <View style={styles.screen}>
        <FocusedStatusBar />
        <ZoomableSnap snap={snap} label={`Photo taken on ${captureDate}`} />
        <RoundButton
          icon={X}
          label="Close"
          onPress={() => navigation.goBack()}
          style={[styles.close, { top: insets.top + SPACING.sm }]}
        />
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
  close: { position: 'absolute', left: SPACING.lg },
});
