import { zodResolver } from '@hookform/resolvers/zod';
import { DISPLAY_NAME_MAX_LENGTH } from '@sameroll/contracts/profile';
import { useForm } from 'react-hook-form';

import { getErrorText } from '../../api/errorText';
import { hasErrorCode } from '../../api/RequestError';
import { FormInput } from '../../components/FormInput';
import { InlineError } from '../../components/InlineError';
import { PillButton } from '../../components/PillButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { TitleBar } from '../../components/TitleBar';
import { useSessionManager } from '../../context/SessionContext';
import { useCreateProfile } from '../../features/auth/hooks/useCreateProfile';
import { firstRunSchema } from '../../features/auth/lib/firstRunSchema';

/** Assigns a failure to the field that caused it. */
function mapErrorToFields(error: Error | null): {
  username?: string;
  birthYear?: string;
  form?: string;
} {
  if (hasErrorCode(error, 'username_taken')) {
    return { username: getErrorText(error) };
  }
  if (hasErrorCode(error, 'below_minimum_age', 'adult_required')) {
    return { birthYear: getErrorText(error) };
  }
  return error ? { form: getErrorText(error) } : {};
}

export function FirstRunScreen({
  token,
  isParent,
}: {
  token: string;
  isParent: boolean;
}) {
  const sessionManager = useSessionManager();
  const creation = useCreateProfile(token, isParent);
  const errorTexts = mapErrorToFields(creation.error);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(firstRunSchema),
    defaultValues: { username: '', displayName: '', birthYear: '' },
  });

  return (
    <ScreenFrame
      header={<TitleBar title="About you" />}
      footer={
        <>
          <InlineError text={errorTexts.form} />
          <PillButton
            title="Continue"
            isBusy={creation.isPending}
            onPress={handleSubmit(values => creation.mutate(values))}
          />
        </>
      }
    >
      <ScrollBody>
        <FormInput
          control={control}
          name="username"
          label="Username"
          hint="Friends find you by it."
          invalidText="Use 3–20 characters: letters a–z, numbers, dots or underscores."
          errorText={errorTexts.username}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('displayName')}
        />
        <FormInput
          control={control}
          name="displayName"
          label="Display name"
          hint={
            isParent
              ? 'Your teen sees it when they confirm the link.'
              : 'What your friends call you.'
          }
          invalidText={`Enter a name of up to ${DISPLAY_NAME_MAX_LENGTH} characters.`}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('birthYear')}
        />
        <FormInput
          control={control}
          name="birthYear"
          label="Birth year"
          hint="No one else sees it, and you can't change it later."
          invalidText="Enter all four digits of the year you were born."
          errorText={errorTexts.birthYear}
          inputMode="numeric"
          autoComplete="birthdate-year"
        />
        <PillButton
          variant="plain"
          title="Use a different account"
          onPress={() => sessionManager.signOut()}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}
