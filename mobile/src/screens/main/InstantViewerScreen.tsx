import { StackActions, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { TitleBar } from '../../components/TitleBar';
import { useShowToast } from '../../components/ToastProvider';
import { UserAvatar } from '../../components/UserAvatar';
import { useIsForeground } from '../../context/DeviceContext';
import { InstantPhoto } from '../../features/instants/components/InstantPhoto';
import { OpeningStatus } from '../../features/instants/components/OpeningStatus';
import { useInstantImage } from '../../features/instants/hooks/useInstantImage';
import { useIsScreenRecording } from '../../features/instants/hooks/useIsScreenRecording';
import { useScreenshotReport } from '../../features/instants/hooks/useScreenshotReport';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { ThemeScope } from '../../theme/ThemeScope';
import { getFirstName } from '../../utils/formatNames';

interface OpenedInstantProps {
  instantId: string;
  senderName: string;
  onClose: () => void;
}

/** Mounting it uses the Instant's single viewing. */
function OpenedInstant({ instantId, senderName, onClose }: OpenedInstantProps) {
  const { image, error, retryDownload } = useInstantImage(instantId);
  const isScreenshotted = useScreenshotReport(instantId, image !== undefined);

  return image ? (
    <InstantPhoto
      image={image}
      senderName={senderName}
      isScreenshotted={isScreenshotted}
      onClose={onClose}
    />
  ) : (
    <OpeningStatus error={error} onRetry={retryDownload} onClose={onClose} />
  );
}

export function InstantViewerScreen({
  navigation,
  route,
}: ScreenProps<'InstantViewer'>) {
  const { instantId, sender } = route.params;
  const insets = useSafeAreaInsets();
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const isRecording = useIsScreenRecording();
  const showToast = useShowToast();

  // With a target, pop removes this route rather than the top one, so a second call does nothing.
  const closeViewer = useCallback(
    () =>
      navigation.dispatch({
        ...StackActions.pop(),
        target: navigation.getState().key,
      }),
    [navigation],
  );

  useEffect(() => {
    if (!isForeground || !isFocused) {
      closeViewer();
    }
  }, [closeViewer, isFocused, isForeground]);

  useEffect(() => {
    if (isRecording) {
      showToast("Instants don't show while your screen is recorded or shared.");
      closeViewer();
    }
  }, [closeViewer, isRecording, showToast]);

  return (
    <ThemeScope isAlwaysDark>
      <View
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <FocusedStatusBar />
        <TitleBar
          variant="compact"
          dismissButton="close"
          leading={<UserAvatar user={sender} />}
          title={sender.displayName}
          subtitle="Instant · opens once"
        />
        {isRecording === false && (
          <OpenedInstant
            instantId={instantId}
            senderName={getFirstName(sender)}
            onClose={closeViewer}
          />
        )}
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
});
