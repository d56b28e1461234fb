import {
  createWorkoutPage,
  mapHealthKitRoutes,
  mapHealthKitWorkouts,
} from './healthKitMapping';

const sample = {
  uuid: 'A1',
  workoutActivityType: 37,
  startDate: new Date('2027-01-05T07:00:00Z'),
  endDate: new Date('2027-01-05T07:30:00Z'),
  duration: { unit: 's', quantity: 1700 },
  totalDistance: { unit: 'meters', quantity: 5012 },
};

function createRoute(locationOverrides = {}) {
  const location = {
    latitude: 51.5,
    longitude: -0.1,
    altitude: 20,
    horizontalAccuracy: 5,
    verticalAccuracy: 3,
    date: new Date(1000),
  };
  return { locations: [{ ...location, ...locationOverrides }] };
}

function createWorkouts(days) {
  return days.map(day => ({ start: `2027-01-0${day}T07:00:00.000Z` }));
}

test('copies the fields of a workout', () => {
  expect(mapHealthKitWorkouts([sample])).toEqual([
    {
      sourceId: 'A1',
      type: 'run',
      start: '2027-01-05T07:00:00.000Z',
      end: '2027-01-05T07:30:00.000Z',
      durationSeconds: 1700,
      distanceM: 5012,
    },
  ]);
});

test.each([
  [13, 'ride'],
  [24, 'hike'],
])('maps activity type %d to %s', (workoutActivityType, expectedType) => {
  expect(
    mapHealthKitWorkouts([{ ...sample, workoutActivityType }])[0].type,
  ).toBe(expectedType);
});

test('omits other activity types', () => {
  expect(
    mapHealthKitWorkouts([{ ...sample, workoutActivityType: 52 }]),
  ).toEqual([]);
});

test('maps a missing distance to null', () => {
  expect(
    mapHealthKitWorkouts([{ ...sample, totalDistance: undefined }])[0]
      .distanceM,
  ).toBeNull();
});

test('returns no cursor for the last page', () => {
  expect(createWorkoutPage(createWorkouts([3, 2]), 2).nextCursor).toBeNull();
});

test('sets the cursor just after the start of the next workout', () => {
  expect(createWorkoutPage(createWorkouts([3, 2, 1]), 2)).toEqual({
    items: createWorkouts([3, 2]),
    nextCursor: '2027-01-01T07:00:00.001Z',
  });
});

test('moves workouts with equal start times to the next page together', () => {
  expect(createWorkoutPage(createWorkouts([3, 2, 2]), 2).items).toEqual(
    createWorkouts([3]),
  );
});

test('advances the cursor when a whole page has one start time', () => {
  expect(createWorkoutPage(createWorkouts([2, 2, 2]), 2).nextCursor).toBe(
    '2027-01-02T07:00:00.000Z',
  );
});

test('maps a location to a point', () => {
  expect(mapHealthKitRoutes([createRoute()])).toEqual({
    status: 'available',
    points: [{ lat: 51.5, lon: -0.1, alt: 20, timestamp: 1000 }],
  });
});

test('joins several routes in time order', () => {
  const { points } = mapHealthKitRoutes([
    createRoute({ date: new Date(9000) }),
    createRoute({ date: new Date(2000) }),
  ]);

  expect(points.map(point => point.timestamp)).toEqual([2000, 9000]);
});

test('maps an invalid altitude to null', () => {
  expect(
    mapHealthKitRoutes([createRoute({ verticalAccuracy: -1 })]).points[0].alt,
  ).toBeNull();
});

test('omits an invalid position', () => {
  expect(
    mapHealthKitRoutes([createRoute(), createRoute({ horizontalAccuracy: -1 })])
      .points,
  ).toHaveLength(1);
});

test('reports a missing route when the workout has none', () => {
  expect(mapHealthKitRoutes([])).toEqual({ status: 'missing' });
});
