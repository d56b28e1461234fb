import { randomUUID } from 'node:crypto';

import type { CreatePostInput, Post } from '@sameroll/contracts/posts';
import type {
  CreateWorkoutInput,
  RoutePoint,
} from '@sameroll/contracts/workouts';

import { requireSuccess, type TestClient } from './testClient';

/** A wavy line that heads north. */
export function createTestRoute(pointCount: number): RoutePoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: 38.7 + index / 10_000,
    lon: -9.2 + Math.sin(index / 10) / 1000,
    alt: 50 + index / 10,
    t: index * 4,
    segmentIndex: 0,
  }));
}

/** A 5 km run of 30 minutes on a Wednesday. */
export function createWorkoutInput(
  fields: Partial<CreateWorkoutInput> = {},
): CreateWorkoutInput {
  return {
    id: randomUUID(),
    sourceId: randomUUID(),
    type: 'run',
    start: '2026-05-06T08:10:00+01:00',
    end: '2026-05-06T08:40:00+01:00',
    durationSeconds: 1800,
    distanceM: 5000,
    elevationGainM: 40,
    route: createTestRoute(100),
    ...fields,
  };
}

/** Uploads a workout and posts it, by default to all friends. */
export async function createTestWorkoutPost(
  user: TestClient,
  {
    workout,
    ...fields
  }: Partial<CreatePostInput> & { workout?: Partial<CreateWorkoutInput> } = {},
): Promise<Post> {
  const input = createWorkoutInput(workout);
  await requireSuccess(user.post('/workouts', input));
  return requireSuccess(
    user.post<Post>('/posts', {
      id: randomUUID(),
      workoutId: input.id,
      visibility: 'all',
      ...fields,
    }),
  );
}
