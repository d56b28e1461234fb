import { useMutation, useQuery } from '@tanstack/react-query';

import { useDevice } from '../../../context/DeviceContext';
import { createRouteQuery } from '../lib/healthQueries';
import type { LocalWorkout } from '../lib/localWorkouts';

export function useRouteLookup(workout: LocalWorkout) {
  return useQuery(createRouteQuery(useDevice().healthStore, workout));
}

export function useRequestRouteConsent(workout: LocalWorkout) {
  const { healthStore } = useDevice();
  const { refetch } = useRouteLookup(workout);
  return useMutation({
    mutationFn: (sourceId: string) => healthStore.requestRoute(sourceId),
    onSuccess: () => refetch(),
  });
}
