import type { PollContent } from '@sameroll/contracts/polls';
import X from 'lucide-react-native/icons/x';
import { type Control, useWatch } from 'react-hook-form';

import { FormInput } from '../../../components/FormInput';
import { RoundButton } from '../../../components/RoundButton';
import { describeInvalidOption, type PollFormValues } from '../lib/pollForm';

interface PollOptionInputProps {
  control: Control<PollFormValues, unknown, PollContent>;
  optionIndex: number;
  /** Absent for the last field, whose return key closes the keyboard. */
  onFocusNext?: () => void;
  onRemove?: () => void;
}

export function PollOptionInput({
  control,
  optionIndex,
  onFocusNext,
  onRemove,
}: PollOptionInputProps) {
  const name = `options.${optionIndex}.text` as const;
  // The value is undefined for one render after an earlier field is removed.
  const text: string | undefined = useWatch({ control, name });
  return (
    <FormInput
      control={control}
      name={name}
      label={`Option ${optionIndex + 1}`}
      invalidText={describeInvalidOption(text ?? '')}
      returnKeyType={onFocusNext ? 'next' : 'done'}
      submitBehavior={onFocusNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onFocusNext}
      trailing={
        onRemove && (
          <RoundButton
            icon={X}
            label={`Remove option ${optionIndex + 1}`}
            variant="plain"
            onPress={onRemove}
          />
        )
      }
    />
  );
}
