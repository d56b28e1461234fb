import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getErrorText } from '../../../api/errorText';
import { isInstantUnavailable } from '../../../api/instants';
import { ScrollBody } from '../../../components/ScrollBody';
import { StatusMessage } from '../../../components/StatusMessage';
import { useActiveTheme } from '../../../theme/ThemeScope';

interface OpeningStatusProps {
  /** Null during the download. */
  error: Error | null;
  onRetry: () => void;
  onClose: () => void;
}

/** Fills the viewer while it has no photo. */
export function OpeningStatus({ error, onRetry, onClose }: OpeningStatusProps) {
  const { colors } = useActiveTheme();
  if (!error) {
    return (
      <ActivityIndicator
        aria-label="Opening the Instant"
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <ScrollBody>
      {isInstantUnavailable(error) ? (
        <StatusMessage
          isError
          icon={TimerOff}
          title="This Instant is gone"
          description="It has been opened, has expired or was deleted."
          action={{ title: 'Back to the chat', onPress: onClose }}
        />
      ) : (
        <StatusMessage
          isError
          icon={WifiOff}
          title="Couldn't load this Instant"
          description={getErrorText(error)}
          action={{ title: 'Try again', onPress: onRetry }}
        />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
