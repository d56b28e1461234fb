import { zodResolver } from '@hookform/resolvers/zod';
import {
  createProfileSchema,
  DISPLAY_NAME_MAX_LENGTH,
} from '@sameroll/contracts/profile';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { FormInput } from '../../components/FormInput';
import { PillButton } from '../../components/PillButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { TitleBar } from '../../components/TitleBar';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useProfile } from '../../features/profile/hooks/useProfile';
import { useUpdateProfile } from '../../features/profile/hooks/useUpdateProfile';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';

const formSchema = createProfileSchema.pick({ displayName: true });

export function DisplayNameScreen({ navigation }: ScreenProps<'DisplayName'>) {
  const { displayName } = useProfile();
  const profileUpdate = useUpdateProfile();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName },
  });

  const isSaved = profileUpdate.isSuccess;
  const submitForm = handleSubmit(changes => profileUpdate.mutate(changes));

  useDiscardConfirmation(
    formState.isDirty && !isSaved,
    'Discard your new name?',
  );
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <ScreenFrame header={<TitleBar dismissButton="back" title="Your name" />}>
      <ScrollBody>
        <FormInput
          autoFocus
          control={control}
          name="displayName"
          label="Display name"
          hint="Friends see it on your posts and in chats."
          invalidText={`Use 1 to ${DISPLAY_NAME_MAX_LENGTH} characters.`}
          autoComplete="name"
          returnKeyType="done"
          onSubmitEditing={() => void submitForm()}
        />
        <PillButton
          title="Save"
          isBusy={profileUpdate.isPending}
          onPress={submitForm}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}
