import {
  mapExerciseRoute,
  mapExerciseSession,
  mapRouteLocations,
} from './healthConnectMapping';

const session = {
  exerciseType: 56,
  startTime: '2027-01-05T07:00:00Z',
  endTime: '2027-01-05T07:30:00Z',
  segments: [],
  metadata: { id: 'a1' },
};

const location = {
  time: '1970-01-01T00:00:01Z',
  latitude: 51.5,
  longitude: -0.1,
  altitude: { inMeters: 20 },
  verticalAccuracy: { inMeters: 0 },
};

test('maps the fields of a session', () => {
  expect(mapExerciseSession(session)).toEqual({
    sourceId: 'a1',
    type: 'run',
    start: '2027-01-05T07:00:00.000Z',
    end: '2027-01-05T07:30:00.000Z',
    durationSeconds: 1800,
  });
});

test.each([
  [57, 'run'],
  [8, 'ride'],
  [9, 'ride'],
  [37, 'hike'],
])('maps exercise type %d to %s', (exerciseType, expectedType) => {
  expect(mapExerciseSession({ ...session, exerciseType }).type).toBe(
    expectedType,
  );
});

test('returns null for other exercise types', () => {
  expect(mapExerciseSession({ ...session, exerciseType: 79 })).toBeNull();
});

test('subtracts pauses from the duration', () => {
  const pause = {
    segmentType: 39,
    startTime: '2027-01-05T07:10:00Z',
    endTime: '2027-01-05T07:15:00Z',
  };

  expect(
    mapExerciseSession({ ...session, segments: [pause] }).durationSeconds,
  ).toBe(1500);
});

test('maps a DATA route to its points', () => {
  expect(mapExerciseRoute({ type: 'DATA', route: [location] })).toEqual({
    status: 'available',
    points: [{ lat: 51.5, lon: -0.1, alt: 20, timestamp: 1000 }],
  });
});

test.each([
  ['NO_DATA', 'missing'],
  ['CONSENT_REQUIRED', 'consentRequired'],
])('maps a %s route to status %s', (type, status) => {
  expect(mapExerciseRoute({ type, route: [] })).toEqual({ status });
});

test('maps a zero altitude without an accuracy to null', () => {
  expect(
    mapRouteLocations([{ ...location, altitude: { inMeters: 0 } }]).points[0]
      .alt,
  ).toBeNull();
});

test('keeps a measured altitude of zero', () => {
  const seaLevelLocation = {
    ...location,
    altitude: { inMeters: 0 },
    verticalAccuracy: { inMeters: 4 },
  };

  expect(mapRouteLocations([seaLevelLocation]).points[0].alt).toBe(0);
});
