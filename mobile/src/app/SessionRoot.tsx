import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getErrorText } from '../api/errorText';
import { createQueryClient } from '../api/queryClient';
import { PillButton } from '../components/PillButton';
import { useShowToast } from '../components/ToastProvider';
import { useDevice } from '../context/DeviceContext';
import { SessionContext } from '../context/SessionContext';
import { SessionManager } from '../context/SessionManager';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { SignedOutNavigator } from '../navigation/SignedOutNavigator';
import { useObservedValue } from '../utils/useObservedValue';
import { AccountRoot } from './AccountRoot';
import { FailureView, LaunchView } from './LaunchView';
import { useQueryManagers } from './useQueryManagers';

/** Shows the part of the app that matches the session's state. */
export function SessionRoot({ apiUrl }: { apiUrl: string }) {
  const device = useDevice();
  const showToast = useShowToast();
  const onMutationError = (error: Error) => showToast(getErrorText(error));
  const [sessionManager] = useState(
    () => new SessionManager({ device, apiUrl, onMutationError }),
  );
  const [signedOutQueryClient] = useState(() =>
    createQueryClient(onMutationError),
  );
  const state = useObservedValue(sessionManager.state);

  useQueryManagers();
  useEffect(() => {
    void sessionManager.restoreSession();
    return () => sessionManager.closeAccount();
  }, [sessionManager]);

  if (state.status === 'loading') {
    return <LaunchView />;
  }
  if (state.status === 'failed') {
    return (
      <FailureView onRetry={() => sessionManager.restoreSession()}>
        <PillButton
          title="Sign in again"
          variant="plain"
          onPress={() => sessionManager.discardToken()}
        />
      </FailureView>
    );
  }
  return (
    <SessionContext value={sessionManager}>
      {state.status === 'signedIn' ? (
        <AccountRoot account={state.account} />
      ) : (
        <QueryClientProvider client={signedOutQueryClient}>
          <NavigationRoot>
            <SignedOutNavigator
              newAccount={state.status === 'profileRequired' ? state : null}
            />
          </NavigationRoot>
        </QueryClientProvider>
      )}
    </SessionContext>
  );
}
