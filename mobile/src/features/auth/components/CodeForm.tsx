import { zodResolver } from '@hookform/resolvers/zod';
import {
  type AddressInput,
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  verificationCodeSchema,
  type VerifyAddressInput,
} from '@sameroll/contracts/auth';
import type { UseMutationResult } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { z } from 'zod';

import { getErrorText } from '../../../api/errorText';
import { hasErrorCode } from '../../../api/RequestError';
import { FormInput } from '../../../components/FormInput';
import { PillButton } from '../../../components/PillButton';
import { ThemedText } from '../../../components/ThemedText';
import { ResendCodeButton } from './ResendCodeButton';

const formSchema = z.object({ code: verificationCodeSchema });

interface CodeFormProps {
  address: AddressInput;
  /** Redeems the code. It sets meta.suppressesErrorToast, as this form shows its failure. */
  verification: UseMutationResult<unknown, Error, VerifyAddressInput>;
}

export function CodeForm({ address, verification }: CodeFormProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const submitForm = handleSubmit(({ code }) =>
    verification.mutate({ ...address, code }),
  );

  function submitWhenComplete(text: string) {
    if (
      !verification.isPending &&
      verificationCodeSchema.safeParse(text).success
    ) {
      void submitForm();
    }
  }

  return (
    <>
      <ThemedText color="textSecondary">
        We sent a {CODE_LENGTH}-digit code to{' '}
        <ThemedText variant="strong">
          {address.email ?? address.phone}
        </ThemedText>
        . It works for {CODE_LIFETIME_MINUTES} minutes.
      </ThemedText>
      <FormInput
        control={control}
        name="code"
        label="Code"
        invalidText={`The code has ${CODE_LENGTH} digits.`}
        errorText={verification.error && getErrorText(verification.error)}
        autoFocus
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        onChangeText={submitWhenComplete}
        style={styles.code}
      />
      <PillButton
        title={
          hasErrorCode(verification.error, 'network_unavailable')
            ? 'Try again'
            : 'Continue'
        }
        isBusy={verification.isPending}
        onPress={submitForm}
      />
      <ResendCodeButton address={address} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: 27,
    fontWeight: '700',
    letterSpacing: 8,
    textAlign: 'center',
  },
});
