import { useQuery } from '@tanstack/react-query';

import { createAlbumsQuery } from '../../../api/albums';
import { useAccount } from '../../../context/AccountContext';

export function useAlbums() {
  return useQuery(createAlbumsQuery(useAccount().http));
}
