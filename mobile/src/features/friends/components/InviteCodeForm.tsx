import { zodResolver } from '@hookform/resolvers/zod';
import {
  INVITE_CODE_LENGTH,
  inviteCodeSchema,
} from '@sameroll/contracts/friends';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorText } from '../../../api/errorText';
import { sendFriendRequest } from '../../../api/friends';
import { FormInput } from '../../../components/FormInput';
import { PillButton } from '../../../components/PillButton';
import { useShowToast } from '../../../components/ToastProvider';
import { useFriendRequestMutation } from '../hooks/useFriendRequestMutation';

const formSchema = z.object({ inviteCode: inviteCodeSchema });

export function InviteCodeForm() {
  const showToast = useShowToast();
  const request = useFriendRequestMutation(sendFriendRequest, {
    suppressesErrorToast: true,
  });
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { inviteCode: '' },
  });

  const submitForm = handleSubmit(values =>
    request.mutate(values, {
      onSuccess({ user, status }) {
        reset();
        showToast(
          status === 'accepted'
            ? `You and ${user.displayName} are friends`
            : `Request sent to ${user.displayName}`,
        );
      },
    }),
  );

  return (
    <FormInput
      control={control}
      name="inviteCode"
      label="A friend's invite code"
      placeholder="ABCD 2345"
      invalidText={`An invite code has ${INVITE_CODE_LENGTH} letters and numbers.`}
      errorText={request.error && getErrorText(request.error)}
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="send"
      onSubmitEditing={() => void submitForm()}
      trailing={
        <PillButton
          title="Send"
          label="Send request"
          isBusy={request.isPending}
          onPress={submitForm}
        />
      }
    />
  );
}
