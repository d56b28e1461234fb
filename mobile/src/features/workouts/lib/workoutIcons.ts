import type { WorkoutType } from '@sameroll/contracts/workouts';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import Mountain from 'lucide-react-native/icons/mountain';

import type { IconGlyph } from '../../../components/Icon';

export const WORKOUT_ICONS: Record<WorkoutType, IconGlyph> = {
  run: Footprints,
  ride: Bike,
  hike: Mountain,
};
