import { hasErrorCode } from '../../api/RequestError';
import { FlyoverFallback } from '../../features/flyover/components/FlyoverFallback';
import { FlyoverPlayer } from '../../features/flyover/components/FlyoverPlayer';
import { useSharedWorkout } from '../../features/workouts/hooks/useSharedWorkout';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { ThemeScope } from '../../theme/ThemeScope';

export function SharedFlyoverScreen({ route }: ScreenProps<'SharedFlyover'>) {
  const query = useSharedWorkout(route.params.workoutId);
  // A failed refetch keeps the cached route, which must not outlive access to its post.
  const workout = hasErrorCode(query.error, 'not_found')
    ? undefined
    : query.data;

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
