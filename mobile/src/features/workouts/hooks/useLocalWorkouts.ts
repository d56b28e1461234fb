import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';

import { flattenPages } from '../../../api/pages';
import { useDevice } from '../../../context/DeviceContext';
import type { WorkoutPage } from '../../../device/health';
import { createRecordingsQuery } from '../lib/healthQueries';
import { mergeRecordings } from '../lib/localWorkouts';

function selectWorkouts(data: InfiniteData<WorkoutPage>) {
  return mergeRecordings(flattenPages(data));
}

export function useLocalWorkouts() {
  return useInfiniteQuery({
    ...createRecordingsQuery(useDevice().healthStore),
    select: selectWorkouts,
  });
}
