import { useMutation, useQuery } from '@tanstack/react-query';

import { useDevice } from '../../../context/DeviceContext';
import { createPermissionQuery } from '../lib/healthQueries';

export function useHealthPermission() {
  return useQuery(createPermissionQuery(useDevice().healthStore));
}

export function useRequestHealthPermission() {
  const { healthStore } = useDevice();
  const { refetch } = useHealthPermission();
  return useMutation({
    mutationFn: () => healthStore.requestPermission(),
    onSuccess: () => refetch(),
  });
}

export function useOpenHealthSettings() {
  const { healthStore } = useDevice();
  return useMutation({ mutationFn: () => healthStore.openSettings() });
}
