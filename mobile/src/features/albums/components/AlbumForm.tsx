import { zodResolver } from '@hookform/resolvers/zod';
import {
  ALBUM_NAME_MAX_LENGTH,
  renameAlbumSchema,
} from '@sameroll/contracts/albums';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorText } from '../../../api/errorText';
import { FormInput } from '../../../components/FormInput';
import { InlineError } from '../../../components/InlineError';
import { PillButton } from '../../../components/PillButton';
import { ScreenFrame } from '../../../components/ScreenFrame';
import { ScrollBody } from '../../../components/ScrollBody';
import { TitleBar } from '../../../components/TitleBar';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';

interface AlbumFormProps {
  title: string;
  submitTitle: string;
  initialName?: string;
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
  onSubmit: (name: string) => void;
  /** Called after mutation succeeds, once the screen can close without a confirmation. */
  onSaved: () => void;
  children?: ReactNode;
}

/** The screen body for creating or renaming an album. */
export function AlbumForm({
  title,
  submitTitle,
  initialName = '',
  mutation,
  onSubmit,
  onSaved,
  children,
}: AlbumFormProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(renameAlbumSchema),
    defaultValues: { name: initialName },
  });

  useDiscardConfirmation(
    formState.isDirty && !mutation.isSuccess,
    'Discard your changes?',
  );

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (mutation.isSuccess) {
      handleSaved();
    }
  }, [mutation.isSuccess]);

  return (
    <ScreenFrame
      header={
        <TitleBar variant="centered" dismissButton="back" title={title} />
      }
      footer={
        <>
          <InlineError text={mutation.error && getErrorText(mutation.error)} />
          <PillButton
            title={submitTitle}
            isBusy={mutation.isPending}
            onPress={handleSubmit(({ name }) => onSubmit(name))}
          />
        </>
      }
    >
      <ScrollBody>
        <FormInput
          autoFocus
          control={control}
          name="name"
          label="Album name"
          placeholder="Summer at the lake"
          returnKeyType="done"
          invalidText={`Use 1 to ${ALBUM_NAME_MAX_LENGTH} characters.`}
        />
        {children}
      </ScrollBody>
    </ScreenFrame>
  );
}
