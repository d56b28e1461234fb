import { zodResolver } from '@hookform/resolvers/zod';
import {
  createLinkRequestSchema,
  LINK_CODE_LENGTH,
} from '@sameroll/contracts/parents';
import { useForm } from 'react-hook-form';

import { getErrorText } from '../../../api/errorText';
import { createLinkRequest } from '../../../api/parents';
import { FormInput } from '../../../components/FormInput';
import { PillButton } from '../../../components/PillButton';
import { useLinkMutation } from '../hooks/useLinkMutation';
import { LinkStepCard } from './LinkStepCard';

/** Where a parent enters a teen's code. */
export function LinkCodeForm({ onRequested }: { onRequested?: () => void }) {
  const request = useLinkMutation(createLinkRequest, {
    suppressesErrorToast: true,
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createLinkRequestSchema),
    defaultValues: { linkCode: '' },
  });
  const submitForm = handleSubmit(values =>
    request.mutate(values, { onSuccess: onRequested }),
  );

  return (
    <LinkStepCard
      title="Enter your teen's code"
      description={`On their phone, they open Settings from the Journal and tap "Link a parent".`}
    >
      <FormInput
        control={control}
        name="linkCode"
        label="Link code"
        placeholder="ABCD 2345"
        invalidText={`A link code has ${LINK_CODE_LENGTH} letters and numbers.`}
        errorText={request.error && getErrorText(request.error)}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      <PillButton
        title="Link account"
        isBusy={request.isPending}
        onPress={submitForm}
      />
    </LinkStepCard>
  );
}
