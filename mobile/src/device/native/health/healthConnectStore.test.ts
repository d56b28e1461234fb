import * as HealthConnect from 'react-native-health-connect';

import { createHealthConnectStore } from './healthConnectStore';

jest.mock('react-native-health-connect');

const { RUNNING, WALKING } = HealthConnect.ExerciseType;
const { SDK_AVAILABLE, SDK_UNAVAILABLE } = HealthConnect.SdkAvailabilityStatus;

function grantReadAccess(...recordTypes) {
  HealthConnect.getGrantedPermissions.mockResolvedValue(
    recordTypes.map(recordType => ({ accessType: 'read', recordType })),
  );
}

function enqueuePage(exerciseType, pageToken = null) {
  const session = {
    exerciseType,
    startTime: '2027-01-05T07:00:00Z',
    endTime: '2027-01-05T07:30:00Z',
    metadata: { id: 'a1', dataOrigin: 'com.example.tracker' },
  };
  HealthConnect.readRecords.mockResolvedValueOnce({
    records: [session],
    pageToken,
  });
}

let store;

beforeEach(() => {
  HealthConnect.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  HealthConnect.initialize.mockResolvedValue(true);
  HealthConnect.aggregateRecord.mockResolvedValue({
    DISTANCE: { inMeters: 5012 },
  });
  HealthConnect.readRecord.mockResolvedValue({
    exerciseRoute: { type: 'CONSENT_REQUIRED', route: [] },
  });
  grantReadAccess('ExerciseSession', 'Distance');
  store = createHealthConnectStore();
});

test('reports unavailable when Health Connect is not installed', async () => {
  HealthConnect.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE);

  expect(await store.requestPermission()).toBe('unavailable');
});

test('reports undetermined before the first request', async () => {
  grantReadAccess();

  expect(await store.getPermission()).toBe('undetermined');
});

test('reports denied when a request grants distance but not sessions', async () => {
  grantReadAccess('Distance');

  expect(await store.requestPermission()).toBe('denied');
});

test('sums the distance from the app that recorded the session', async () => {
  enqueuePage(RUNNING);

  const { items } = await store.listWorkouts(null);

  expect(items[0].distanceM).toBe(5012);
  expect(HealthConnect.aggregateRecord).toHaveBeenLastCalledWith(
    expect.objectContaining({ dataOriginFilter: ['com.example.tracker'] }),
  );
});

test('maps a zero distance to null', async () => {
  HealthConnect.aggregateRecord.mockResolvedValue({
    DISTANCE: { inMeters: 0 },
  });
  enqueuePage(RUNNING);

  expect((await store.listWorkouts(null)).items[0].distanceM).toBeNull();
});

test('lists workouts without a distance when distance access is denied', async () => {
  grantReadAccess('ExerciseSession');
  enqueuePage(RUNNING);

  expect((await store.listWorkouts(null)).items[0].distanceM).toBeNull();
});

test('skips a page that holds only other exercise types', async () => {
  enqueuePage(WALKING, 'page2');
  enqueuePage(RUNNING, 'page3');

  const page = await store.listWorkouts(null);

  expect(page).toMatchObject({ items: [{ type: 'run' }], nextCursor: 'page3' });
  expect(HealthConnect.readRecords).toHaveBeenLastCalledWith(
    'ExerciseSession',
    expect.objectContaining({ pageToken: 'page2' }),
  );
});

test('treats an empty page token as the last page', async () => {
  enqueuePage(WALKING, '');

  expect(await store.listWorkouts(null)).toEqual({
    items: [],
    nextCursor: null,
  });
});

test('still requires consent after the user declines a route', async () => {
  HealthConnect.requestExerciseRoute.mockRejectedValue(new Error('denied'));

  expect(await store.requestRoute('a1')).toEqual({ status: 'consentRequired' });
});

test('reads a route again after one-time consent', async () => {
  HealthConnect.requestExerciseRoute.mockResolvedValue([
    {
      time: '2027-01-05T07:00:00Z',
      latitude: 51.5,
      longitude: -0.1,
      altitude: { inMeters: 20 },
      verticalAccuracy: { inMeters: 3 },
    },
  ]);

  await store.requestRoute('a1');

  expect((await store.readRoute('a1')).status).toBe('available');
});
