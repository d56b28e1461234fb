import { mergeRecordings } from './localWorkouts';

function createRecording(sourceId, startTime, endTime, distanceM = 5000) {
  return {
    sourceId,
    type: 'run',
    start: `2026-05-06T${startTime}:00Z`,
    end: `2026-05-06T${endTime}:00Z`,
    durationSeconds: 1800,
    distanceM,
  };
}

test('shows one workout that two apps recorded once', () => {
  const workouts = mergeRecordings([
    createRecording('phone', '08:02', '08:31'),
    createRecording('watch', '08:00', '08:30'),
  ]);

  expect(workouts).toMatchObject([{ recordingIds: ['phone', 'watch'] }]);
});

test('keeps back-to-back workouts apart', () => {
  const workouts = mergeRecordings([
    createRecording('race', '08:29', '09:00'),
    createRecording('warm-up', '08:00', '08:30'),
  ]);

  expect(workouts).toHaveLength(2);
});

test('takes the distance from the recording that has one', () => {
  const [workout] = mergeRecordings([
    createRecording('strap', '08:01', '08:30', null),
    createRecording('watch', '08:00', '08:30', 5200),
  ]);

  expect(workout.distanceM).toBe(5200);
});
