import { zodResolver } from '@hookform/resolvers/zod';
import {
  GROUP_NAME_MAX_LENGTH,
  renameGroupSchema,
} from '@sameroll/contracts/chats';
import { useForm } from 'react-hook-form';

import { getErrorText } from '../../../api/errorText';
import { FormInput } from '../../../components/FormInput';
import { ModalSheet } from '../../../components/ModalSheet';
import { PillButton } from '../../../components/PillButton';

interface GroupNameSheetProps {
  title: string;
  confirmTitle: string;
  initialName: string;
  mutation: { isPending: boolean; error: Error | null };
  /** The caller closes the sheet. */
  onConfirm: (name: string) => void;
  /** Receives the unsaved text, for the next initialName. */
  onClose: (typedName: string) => void;
}

export function GroupNameSheet({
  title,
  confirmTitle,
  initialName,
  mutation,
  onConfirm,
  onClose,
}: GroupNameSheetProps) {
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(renameGroupSchema),
    defaultValues: { name: initialName },
  });
  const submitForm = handleSubmit(({ name }) => onConfirm(name));

  return (
    <ModalSheet title={title} onClose={() => onClose(getValues('name'))}>
      <FormInput
        control={control}
        name="name"
        label="Group name"
        invalidText={`Give the group a name of up to ${GROUP_NAME_MAX_LENGTH} characters.`}
        errorText={mutation.error && getErrorText(mutation.error)}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <PillButton
        title={confirmTitle}
        isBusy={mutation.isPending}
        onPress={submitForm}
      />
    </ModalSheet>
  );
}
