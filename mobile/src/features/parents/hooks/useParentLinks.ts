import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS } from '@sameroll/contracts/lock';
import { useQuery } from '@tanstack/react-query';

import { createParentLinksQuery } from '../../../api/parents';
import { useAccount } from '../../../context/AccountContext';

/** Usage has no socket event, so the totals reload each minute while their screen is shown. */
export function useParentLinks() {
  const { http } = useAccount();
  const isFocused = useIsFocused();
  return useQuery({
    ...createParentLinksQuery(http),
    refetchInterval: isFocused && MINUTE_MS,
  });
}
