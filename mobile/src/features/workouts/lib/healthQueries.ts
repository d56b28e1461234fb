import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import type { HealthStore } from '../../../device/health';
import { type CleanedRoute, cleanRoute } from './cleanRoute';
import type { LocalWorkout } from './localWorkouts';

export const HEALTH_QUERY_KEY = ['health'];

/** The health store works offline, and other apps change it at any time. */
const HEALTH_QUERY_OPTIONS = { networkMode: 'always', staleTime: 0 } as const;

export interface RouteLookup {
  route: CleanedRoute | null;
  /** The recording whose route the user must allow first. */
  consentSourceId: string | null;
}

async function findRoute(
  healthStore: HealthStore,
  { recordingIds, durationSeconds }: LocalWorkout,
): Promise<RouteLookup> {
  let consentSourceId: string | null = null;
  for (const sourceId of recordingIds) {
    const result = await healthStore.readRoute(sourceId);
    const route =
      result.status === 'available'
        ? cleanRoute(result.points, durationSeconds)
        : null;
    if (route) {
      return { route, consentSourceId: null };
    }
    if (result.status === 'consentRequired') {
      consentSourceId = sourceId;
    }
  }
  return { route: null, consentSourceId };
}

export function createPermissionQuery(healthStore: HealthStore) {
  return queryOptions({
    ...HEALTH_QUERY_OPTIONS,
    queryKey: [...HEALTH_QUERY_KEY, 'permission'],
    queryFn: () => healthStore.getPermission(),
  });
}

export function createRecordingsQuery(healthStore: HealthStore) {
  return infiniteQueryOptions({
    ...HEALTH_QUERY_OPTIONS,
    queryKey: [...HEALTH_QUERY_KEY, 'recordings'],
    queryFn: ({ pageParam }) => healthStore.listWorkouts(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
}

export function createRouteQuery(
  healthStore: HealthStore,
  workout: LocalWorkout,
) {
  return queryOptions({
    ...HEALTH_QUERY_OPTIONS,
    queryKey: [...HEALTH_QUERY_KEY, 'route', workout.recordingIds],
    queryFn: () => findRoute(healthStore, workout),
    // A route never changes, but a watch can deliver it after its workout.
    staleTime: query => (query.state.data?.route ? Infinity : 0),
  });
}
