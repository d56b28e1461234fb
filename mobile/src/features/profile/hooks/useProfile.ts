import type { Profile } from '@sameroll/contracts/profile';
import { useQuery } from '@tanstack/react-query';

import { createProfileQuery } from '../../../api/profile';
import { useAccount } from '../../../context/AccountContext';

export function useProfile(): Profile {
  const { http, initialProfile } = useAccount();
  return useQuery(createProfileQuery(http)).data ?? initialProfile;
}
