import moment from 'moment';

import { cleanRoute } from '../../mobile/src/features/workouts/lib/cleanRoute';
import { buildWorkoutUpload } from '../../mobile/src/features/workouts/lib/workoutUpload';
import { createSampleWorkout } from '../fakes/sampleWorkouts';
import { createTestSnap } from '../testing/testPosts';
import { createTestWorkoutPost } from '../testing/testWorkouts';
import type { SeedContext } from './seedContext';

const SEED_WORKOUTS = [
  {
    author: 'theo',
    type: 'ride',
    ageHours: 53,
    scene: null,
    caption: 'Headwind both ways, somehow',
  },
  {
    author: 'kenji',
    type: 'hike',
    ageHours: 31,
    scene: 'mountainLake',
    caption: 'The lake is real. So is the climb.',
  },
  {
    author: 'amara',
    type: 'run',
    ageHours: 5,
    scene: null,
    caption: 'Hills before breakfast',
  },
] as const;

export async function seedWorkouts({
  backend,
  users,
  photos,
}: SeedContext): Promise<void> {
  for (const { author, type, ageHours, scene, caption } of SEED_WORKOUTS) {
    const user = users[author];
    const { workout, points = [] } = createSampleWorkout(type, ageHours);
    const route = cleanRoute(points, workout.durationSeconds);
    backend.clock.setTime(workout.end);
    const snap =
      scene &&
      (await createTestSnap(user, {
        image: photos.get(scene),
        takenAt: moment(workout.end).format(),
      }));
    await createTestWorkoutPost(user, {
      caption,
      snapId: snap?.id,
      workout: {
        ...buildWorkoutUpload(workout, route, user.profile.routePrivacySeed),
        start: moment(workout.start).format(),
      },
    });
  }
}
