import { FlyoverFallback } from '../../features/flyover/components/FlyoverFallback';
import { FlyoverPlayer } from '../../features/flyover/components/FlyoverPlayer';
import { useSharedWorkout } from '../../features/workouts/hooks/useSharedWorkout';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { ThemeScope } from '../../theme/ThemeScope';

export function SharedFlyoverScreen({ route }: ScreenProps<'SharedFlyover'>) {
  const query = useSharedWorkout(route.params.workoutId);
  const workout = query.data;

  return (
    <ThemeScope isAlwaysDark>
      {workout?.route.length ? (
        <FlyoverPlayer workout={workout} route={workout.route} />
      ) : (
        <FlyoverFallback query={query} />
      )}
    </ThemeScope>
  );
}
