import Share from 'lucide-react-native/icons/share';

import { RoundButton } from '../../components/RoundButton';
import { FlyoverFallback } from '../../features/flyover/components/FlyoverFallback';
import { FlyoverPlayer } from '../../features/flyover/components/FlyoverPlayer';
import { useRouteLookup } from '../../features/workouts/hooks/useRouteLookup';
import { useWorkoutUpload } from '../../features/workouts/hooks/useWorkoutUpload';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { ThemeScope } from '../../theme/ThemeScope';

export function FlyoverScreen({ navigation, route }: ScreenProps<'Flyover'>) {
  const { workout, isPreview } = route.params;
  const lookup = useRouteLookup(workout);
  const upload = useWorkoutUpload(workout);
  const points = isPreview ? upload?.route : lookup.data?.route?.points;
  const shareButton = (
    <RoundButton
      icon={Share}
      label="Share"
      onPress={() => navigation.navigate('ShareWorkout', { workout })}
    />
  );

  return (
    <ThemeScope isAlwaysDark>
      {points?.length ? (
        <FlyoverPlayer
          workout={workout}
          route={points}
          headerAction={isPreview ? null : shareButton}
        />
      ) : (
        <FlyoverFallback query={lookup} />
      )}
    </ThemeScope>
  );
}
