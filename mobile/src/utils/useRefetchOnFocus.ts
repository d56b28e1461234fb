import { useFocusEffect } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Tabs stay mounted, so a stale query needs this to reload when its tab is opened again. queryKey must be a constant. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey, stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, queryKey]),
  );
}
