import { zodResolver } from '@hookform/resolvers/zod';
import {
  type AddressInput,
  type AuthMethod,
  emailSchema,
} from '@sameroll/contracts/auth';
import { createPhoneSchema } from '@sameroll/contracts/phone';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorText } from '../../../api/errorText';
import { hasErrorCode } from '../../../api/RequestError';
import { FormInput } from '../../../components/FormInput';
import { PillButton } from '../../../components/PillButton';
import { useDevice } from '../../../context/DeviceContext';
import { useRequestCode } from '../hooks/useRequestCode';

const INPUT_PROPS = {
  email: {
    label: 'E-mail address',
    placeholder: 'you@example.com',
    invalidText: 'Enter an address like you@example.com.',
    inputMode: 'email',
    autoComplete: 'email',
  },
  phone: {
    label: 'Phone number',
    hint: 'For a number from another country, start with + and its code.',
    invalidText:
      'Enter your whole number. If that fails, start with + and your country code.',
    inputMode: 'tel',
    autoComplete: 'tel',
  },
} as const;

interface AddressFormProps {
  method: AuthMethod;
  onCodeSent: (address: AddressInput) => void;
}

/** Asks for an e-mail address or a phone number, and sends a code to it. */
export function AddressForm({ method, onCodeSent }: AddressFormProps) {
  const { systemSettings } = useDevice();
  const codeRequest = useRequestCode();
  const valueSchema =
    method === 'email'
      ? emailSchema
      : createPhoneSchema(systemSettings.getRegion());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: valueSchema })),
    defaultValues: { value: '' },
  });

  const submitForm = handleSubmit(({ value }) => {
    const address = { [method]: value };
    codeRequest.mutate(address, {
      onSettled(_result, error) {
        // After resend_too_soon, the code that was sent a moment ago still works.
        if (!error || hasErrorCode(error, 'resend_too_soon')) {
          onCodeSent(address);
        }
      },
    });
  });

  return (
    <>
      <FormInput
        {...INPUT_PROPS[method]}
        control={control}
        name="value"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        errorText={codeRequest.error && getErrorText(codeRequest.error)}
        onSubmitEditing={() => void submitForm()}
      />
      <PillButton
        title={
          hasErrorCode(codeRequest.error, 'network_unavailable')
            ? 'Try again'
            : 'Send code'
        }
        isBusy={codeRequest.isPending}
        onPress={submitForm}
      />
    </>
  );
}
