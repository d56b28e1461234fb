import { useQuery } from '@tanstack/react-query';

import { createOwnLimitsQuery } from '../../../api/limits';
import { useAccount } from '../../../context/AccountContext';
import { useProfile } from '../../profile/hooks/useProfile';

/** Sends no request for an adult. */
export function useOwnLimits() {
  const { http } = useAccount();
  const { isTeen } = useProfile();
  return useQuery({ ...createOwnLimitsQuery(http), enabled: isTeen });
}
