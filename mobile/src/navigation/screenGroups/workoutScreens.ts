import { FlyoverScreen } from '../../screens/main/FlyoverScreen';
import { SharedFlyoverScreen } from '../../screens/main/SharedFlyoverScreen';
import { ShareWorkoutScreen } from '../../screens/main/ShareWorkoutScreen';
import { WorkoutDetailScreen } from '../../screens/main/WorkoutDetailScreen';
import type { ScreenGroup } from './screenGroup';

// The swipe-back gesture would compete with the scrubber.
const FLYOVER_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

export const workoutScreens: ScreenGroup = {
  WorkoutDetail: { component: WorkoutDetailScreen, feature: 'workouts' },
  ShareWorkout: { component: ShareWorkoutScreen, feature: 'workouts' },
  Flyover: {
    component: FlyoverScreen,
    options: FLYOVER_OPTIONS,
    feature: 'workouts',
  },
  SharedFlyover: {
    component: SharedFlyoverScreen,
    options: FLYOVER_OPTIONS,
    feature: 'workouts',
  },
};
