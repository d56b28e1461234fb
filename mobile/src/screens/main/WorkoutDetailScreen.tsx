import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../components/PillButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { SurfaceCard } from '../../components/SurfaceCard';
import { TitleBar } from '../../components/TitleBar';
import { ElevationCard } from '../../features/workouts/components/ElevationCard';
import { RouteSection } from '../../features/workouts/components/RouteSection';
import { StatisticsRow } from '../../features/workouts/components/StatisticsRow';
import { useRouteLookup } from '../../features/workouts/hooks/useRouteLookup';
import { useUnits } from '../../features/workouts/hooks/useUnits';
import {
  formatWorkoutDate,
  formatWorkoutTitle,
  listStatistics,
} from '../../features/workouts/lib/formatWorkout';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { SPACING } from '../../theme/metrics';

export function WorkoutDetailScreen({
  navigation,
  route,
}: ScreenProps<'WorkoutDetail'>) {
  const { workout } = route.params;
  const units = useUnits();
  const points = useRouteLookup(workout).data?.route?.points;

  return (
    <ScreenFrame
      header={
        <TitleBar
          variant="centered"
          dismissButton="back"
          title={formatWorkoutTitle(workout)}
          subtitle={formatWorkoutDate(workout)}
        />
      }
      footer={
        <View style={styles.actions}>
          <PillButton
            title="Share"
            icon={Share}
            variant={points ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('ShareWorkout', { workout })}
            style={styles.action}
          />
          {points && (
            <PillButton
              title="Play flyover"
              icon={Play}
              onPress={() => navigation.navigate('Flyover', { workout })}
              style={styles.action}
            />
          )}
        </View>
      }
    >
      <ScrollBody>
        <RouteSection workout={workout} />
        <SurfaceCard style={styles.statistics}>
          <StatisticsRow statistics={listStatistics(workout, units)} />
        </SurfaceCard>
        {points && <ElevationCard route={points} />}
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  statistics: { padding: SPACING.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
