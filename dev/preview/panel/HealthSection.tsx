import {
  workoutTypeSchema,
  type WorkoutType,
} from '@sameroll/contracts/workouts';
import { useState } from 'react';

import type { FakeHealthStore } from '../../fakes/FakeHealthStore';
import { createWorkoutRecord } from '../../fakes/sampleWorkouts';
import { parseGpxRoute } from '../device/parseGpxRoute';
import { FileInput, Section, Select } from './controls';

export function HealthSection({
  healthStore,
}: {
  healthStore: FakeHealthStore;
}) {
  const [type, setType] = useState<WorkoutType>('run');

  async function importWorkout(file: File) {
    const points = parseGpxRoute(await file.text());
    healthStore.addWorkout(createWorkoutRecord(file.name, type, points));
  }

  return (
    <Section title="Health store">
      <Select<WorkoutType>
        label="Workout type"
        options={workoutTypeSchema.options}
        value={type}
        onChange={setType}
      />
      <FileInput label="GPX file" accept=".gpx" onSelect={importWorkout} />
    </Section>
  );
}
