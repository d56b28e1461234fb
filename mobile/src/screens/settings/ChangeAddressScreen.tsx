import type { AddressInput } from '@sameroll/contracts/auth';
import { useState } from 'react';

import { PillButton } from '../../components/PillButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { ThemedText } from '../../components/ThemedText';
import { TitleBar } from '../../components/TitleBar';
import { AddressForm } from '../../features/auth/components/AddressForm';
import { CodeForm } from '../../features/auth/components/CodeForm';
import { useProfile } from '../../features/profile/hooks/useProfile';
import { useChangeAddress } from '../../features/settings/hooks/useChangeAddress';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';

export function ChangeAddressScreen({
  navigation,
  route,
}: ScreenProps<'ChangeAddress'>) {
  const { method } = route.params;
  const noun = method === 'email' ? 'e-mail' : 'number';
  const currentValue = useProfile()[method];
  const [address, setAddress] = useState<AddressInput | null>(null);
  const verification = useChangeAddress(() => navigation.popTo('Settings'));

  function restartForm() {
    verification.reset();
    setAddress(null);
  }

  return (
    <ScreenFrame
      header={<TitleBar dismissButton="back" title={`Your ${noun}`} />}
    >
      <ScrollBody>
        {address ? (
          <>
            <CodeForm address={address} verification={verification} />
            <PillButton
              variant="plain"
              title={`Use another ${noun}`}
              onPress={restartForm}
            />
          </>
        ) : (
          <>
            <ThemedText color="textSecondary">
              {currentValue
                ? `You sign in with ${currentValue}. A new ${noun} replaces it once you enter the code we send.`
                : "We'll send you a code. After that, you can sign in with it too."}
            </ThemedText>
            <AddressForm method={method} onCodeSent={setAddress} />
          </>
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
