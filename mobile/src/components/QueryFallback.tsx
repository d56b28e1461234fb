import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ERROR_TEXT_BY_CODE, getErrorText } from '../api/errorText';
import { useDevice } from '../context/DeviceContext';
import { SPACING } from '../theme/metrics';
import { StatusMessage } from './StatusMessage';

/** The part of a TanStack Query result that describes its progress. */
export interface QueryProgress {
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** What to show while a query has no data: its skeleton, or why it failed and a retry. */
export function QueryFallback({
  query,
  skeleton,
}: {
  query: QueryProgress;
  skeleton: ReactNode;
}) {
  const { networkMonitor } = useDevice();

  if (query.isPaused) {
    return (
      <StatusMessage
        isError
        icon={CloudOff}
        title={ERROR_TEXT_BY_CODE.network_unavailable}
        description="This will load as soon as you're back online."
        action={{
          title: 'Try again',
          onPress: () => networkMonitor.checkConnection(),
        }}
      />
    );
  }
  if (query.error) {
    return (
      <StatusMessage
        isError
        icon={CircleAlert}
        title="Couldn't load this"
        description={getErrorText(query.error)}
        action={{ title: 'Try again', onPress: query.refetch }}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.skeleton}
    >
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.sm },
});
