import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import type {
  DeviceWorkout,
  HealthPermission,
  HealthStore,
  RouteResult,
  WorkoutPage,
} from '../../health';
import {
  mapExerciseRoute,
  mapExerciseSession,
  mapRouteLocations,
  type ExerciseSession,
} from './healthConnectMapping';

const PAGE_SIZE = 30;
const INSTALL_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** Resolves false when Health Connect is missing or outdated. Every other library call needs an initialized client. */
async function initializeClient(): Promise<boolean> {
  const status = await HealthConnect.getSdkStatus();
  return (
    status === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE &&
    HealthConnect.initialize()
  );
}

async function hasReadAccess(
  recordType: HealthConnect.RecordType,
): Promise<boolean> {
  const permissions = await HealthConnect.getGrantedPermissions();
  return permissions.some(
    permission =>
      permission.accessType === 'read' && permission.recordType === recordType,
  );
}

async function readDistance(session: ExerciseSession): Promise<number | null> {
  const { startTime, endTime, metadata } = session;
  const result = await HealthConnect.aggregateRecord({
    recordType: 'Distance',
    timeRangeFilter: { operator: 'between', startTime, endTime },
    // Excludes distance that other apps, such as a step counter, recorded during the session.
    dataOriginFilter: metadata?.dataOrigin ? [metadata.dataOrigin] : [],
  });
  // The library sends a missing total as 0 metres.
  return result.DISTANCE.inMeters || null;
}

async function readWorkouts(
  sessions: ExerciseSession[],
): Promise<DeviceWorkout[]> {
  const canReadDistance = await hasReadAccess('Distance');
  const workouts = await Promise.all(
    sessions.map(async session => {
      const workout = mapExerciseSession(session);
      if (!workout) {
        return null;
      }
      const distanceM = canReadDistance ? await readDistance(session) : null;
      return { ...workout, distanceM };
    }),
  );
  return workouts.filter(workout => workout !== null);
}

/** Health Connect cannot filter by exercise type, so this skips pages that hold only other types. */
async function readWorkoutPage(cursor: string | null): Promise<WorkoutPage> {
  const page = await HealthConnect.readRecords('ExerciseSession', {
    timeRangeFilter: {
      operator: 'after',
      startTime: new Date(0).toISOString(),
    },
    ascendingOrder: false,
    pageSize: PAGE_SIZE,
    pageToken: cursor ?? undefined,
  });
  const items = await readWorkouts(page.records);
  // The last page's token is null or empty, depending on the Android version.
  const nextCursor = page.pageToken || null;
  return items.length === 0 && nextCursor !== null
    ? readWorkoutPage(nextCursor)
    : { items, nextCursor };
}

export function createHealthConnectStore(): HealthStore {
  // Health Connect lists granted permissions only, so a denial is known only after a request.
  let hasRequestedPermission = false;
  // Consent for a single route delivers its points once; a later read asks again.
  const consentedRoutes = new Map<string, RouteResult>();

  async function getPermission(): Promise<HealthPermission> {
    if (!(await initializeClient())) {
      return 'unavailable';
    }
    if (await hasReadAccess('ExerciseSession')) {
      return 'granted';
    }
    return hasRequestedPermission ? 'denied' : 'undetermined';
  }

  return {
    getPermission,

    async requestPermission() {
      if (await initializeClient()) {
        // Adding ExerciseRoute to this list crashes the library; requestRoute covers routes.
        await HealthConnect.requestPermission([
          { accessType: 'read', recordType: 'ExerciseSession' },
          { accessType: 'read', recordType: 'Distance' },
        ]);
        hasRequestedPermission = true;
      }
      return getPermission();
    },

    async openSettings() {
      if (await initializeClient()) {
        HealthConnect.openHealthConnectSettings();
      } else {
        await Linking.openURL(INSTALL_URL);
      }
    },

    async listWorkouts(cursor) {
      await initializeClient();
      return readWorkoutPage(cursor);
    },

    async readRoute(sourceId) {
      await initializeClient();
      const session = await HealthConnect.readRecord(
        'ExerciseSession',
        sourceId,
      );
      return (
        consentedRoutes.get(sourceId) ?? mapExerciseRoute(session.exerciseRoute)
      );
    },

    async requestRoute(sourceId) {
      await initializeClient();
      // The library rejects when the user declines.
      const locations = await HealthConnect.requestExerciseRoute(
        sourceId,
      ).catch(() => null);
      if (locations === null) {
        return { status: 'consentRequired' };
      }
      const route = mapRouteLocations(locations);
      consentedRoutes.set(sourceId, route);
      return route;
    },
  };
}
