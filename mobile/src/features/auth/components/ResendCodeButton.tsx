import {
  type AddressInput,
  CODE_RESEND_DELAY_SECONDS,
} from '@sameroll/contracts/auth';
import { useEffect, useState } from 'react';

import { getErrorText } from '../../../api/errorText';
import { PillButton } from '../../../components/PillButton';
import { useShowToast } from '../../../components/ToastProvider';
import { useRequestCode } from '../hooks/useRequestCode';

export function ResendCodeButton({ address }: { address: AddressInput }) {
  const showToast = useShowToast();
  const codeRequest = useRequestCode();
  const [sentAt, setSentAt] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(sentAt);
  // Derived from the clock, because timers stop while the user reads the code in another app.
  const remainingSeconds =
    CODE_RESEND_DELAY_SECONDS -
    Math.floor(Math.max(currentTime - sentAt, 0) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    const timer = isWaiting
      ? setInterval(() => setCurrentTime(Date.now()), 1000)
      : undefined;
    return () => clearInterval(timer);
  }, [isWaiting]);

  function resendCode() {
    codeRequest.mutate(address, {
      onSuccess() {
        setSentAt(Date.now());
        showToast('New code sent');
      },
      onError: error => showToast(getErrorText(error)),
    });
  }

  return (
    <PillButton
      variant="plain"
      title={
        isWaiting
          ? `Send a new code in ${remainingSeconds} s`
          : 'Send a new code'
      }
      isReadOnly={isWaiting}
      isBusy={codeRequest.isPending}
      onPress={resendCode}
    />
  );
}
