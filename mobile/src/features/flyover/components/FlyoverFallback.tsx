import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  QueryFallback,
  type QueryProgress,
} from '../../../components/QueryFallback';
import { ScreenFrame } from '../../../components/ScreenFrame';
import { TitleBar } from '../../../components/TitleBar';
import { useActiveTheme } from '../../../theme/ThemeScope';
import { NoRouteMessage } from '../../workouts/components/NoRouteMessage';

/** Replaces FlyoverPlayer while query has given no route. */
export function FlyoverFallback({
  query,
}: {
  query: QueryProgress & { isSuccess: boolean };
}) {
  const { colors } = useActiveTheme();
  return (
    <ScreenFrame
      header={
        <TitleBar variant="centered" dismissButton="close" title="Flyover" />
      }
    >
      <View style={styles.body}>
        {query.isSuccess ? (
          <NoRouteMessage />
        ) : (
          <QueryFallback
            query={query}
            skeleton={<ActivityIndicator size="large" color={colors.primary} />}
          />
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, justifyContent: 'center' },
});
