import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryWorkoutSamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { HealthPermission, HealthStore, RouteResult } from '../../health';
import {
  createWorkoutPage,
  mapHealthKitRoutes,
  mapHealthKitWorkouts,
  WORKOUT_TYPE_BY_ACTIVITY_TYPE,
} from './healthKitMapping';

const PAGE_SIZE = 30;
const READ_ACCESS = {
  toRead: ['HKWorkoutTypeIdentifier', 'HKWorkoutRouteTypeIdentifier'],
} as const;

async function getPermission(): Promise<HealthPermission> {
  if (!isHealthDataAvailable()) {
    return 'unavailable';
  }
  // HealthKit reveals only whether it has shown the prompt, not the answer.
  const status = await getRequestStatusForAuthorization(READ_ACCESS);
  return status === AuthorizationRequestStatus.unnecessary
    ? 'granted'
    : 'undetermined';
}

async function readRoute(sourceId: string): Promise<RouteResult> {
  const [workout] = await queryWorkoutSamples({
    filter: { uuid: sourceId },
    limit: 1,
  });
  return mapHealthKitRoutes(workout ? await workout.getWorkoutRoutes() : []);
}

export const healthKitStore: HealthStore = {
  getPermission,
  readRoute,
  // HealthKit has no per-route consent.
  requestRoute: readRoute,

  // Health access is managed in the Health app, not on the app's page in Settings.
  openSettings: () => Linking.openURL('x-apple-health://'),

  async requestPermission() {
    if (isHealthDataAvailable()) {
      await requestAuthorization(READ_ACCESS);
    }
    return getPermission();
  },

  async listWorkouts(cursor) {
    const activityTypes = [...WORKOUT_TYPE_BY_ACTIVITY_TYPE.keys()];
    const samples = await queryWorkoutSamples({
      filter: {
        OR: activityTypes.map(workoutActivityType => ({ workoutActivityType })),
        // Without strictEndDate, this matches the samples that start before endDate.
        date: cursor === null ? undefined : { endDate: new Date(cursor) },
      },
      ascending: false,
      limit: PAGE_SIZE + 1,
    });
    return createWorkoutPage(mapHealthKitWorkouts(samples), PAGE_SIZE);
  },
};
