import { useQuery } from '@tanstack/react-query';

import { useDevice } from '../../../context/DeviceContext';

export function useCanShareToInstagram(): boolean {
  const { shareSheet } = useDevice();
  const { data = false } = useQuery({
    queryKey: ['canShareToInstagram'],
    queryFn: () => shareSheet.canShareToInstagramStory(),
    networkMode: 'always',
    staleTime: 0,
  });
  return data;
}
