import {
  requireSuccess,
  type TestClient,
} from '@sameroll/dev/testing/testClient';
import { uploadTestImage } from '@sameroll/dev/testing/testMedia';
import { createTestSnap } from '@sameroll/dev/testing/testPosts';
import { createWorkoutInput } from '@sameroll/dev/testing/testWorkouts';

/** New values for the body fields that only one successful request to the route can refer to. */
export async function createUnusedReferences(
  user: TestClient,
  routeName: string,
): Promise<Record<string, string>> {
  switch (routeName) {
    case 'POST /snaps':
      return { mediaKey: (await uploadTestImage(user)).mediaKey };
    case 'POST /instants': {
      const { mediaKey } = await uploadTestImage(user, { purpose: 'instant' });
      return { mediaKey };
    }
    case 'POST /posts': {
      const workout = createWorkoutInput({ route: [] });
      await requireSuccess(user.post('/workouts', workout));
      return { snapId: (await createTestSnap(user)).id, workoutId: workout.id };
    }
    default:
      return {};
  }
}
