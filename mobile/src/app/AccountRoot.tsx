import { QueryClientProvider } from '@tanstack/react-query';

import { AccountContext } from '../context/AccountContext';
import type { Account } from '../context/openAccount';
import { LimitsProvider } from '../features/limits/components/LimitsProvider';
import { useTimeZoneSync } from '../features/profile/hooks/useTimeZoneSync';
import { useRealtimeConnection } from '../features/realtime/hooks/useRealtimeConnection';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { SignedInNavigator } from '../navigation/SignedInNavigator';
import { useNotificationDelivery } from '../notifications/useNotificationDelivery';
import { usePrefetchStoredLists } from './usePrefetchStoredLists';

/** Work that runs for as long as an account is signed in. */
function AccountEffects() {
  useTimeZoneSync();
  useRealtimeConnection();
  useNotificationDelivery();
  usePrefetchStoredLists();
  return null;
}

export function AccountRoot({ account }: { account: Account }) {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <LimitsProvider>
          <NavigationRoot>
            <SignedInNavigator />
            <AccountEffects />
          </NavigationRoot>
        </LimitsProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
