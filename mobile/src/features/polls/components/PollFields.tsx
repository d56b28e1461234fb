import {
  POLL_MAX_OPTION_COUNT,
  POLL_MIN_OPTION_COUNT,
  POLL_QUESTION_MAX_LENGTH,
  type PollContent,
} from '@sameroll/contracts/polls';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';

import { FormInput } from '../../../components/FormInput';
import { PillButton } from '../../../components/PillButton';
import type { PollFormValues } from '../lib/pollForm';
import { PollOptionInput } from './PollOptionInput';

interface PollFieldsProps {
  form: UseFormReturn<PollFormValues, unknown, PollContent>;
}

export function PollFields({ form: { control, setFocus } }: PollFieldsProps) {
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'options',
  });
  const canRemove = fields.length > POLL_MIN_OPTION_COUNT;

  function focusOption(optionIndex: number) {
    setFocus(`options.${optionIndex}.text`);
  }

  return (
    <>
      <FormInput
        autoFocus
        control={control}
        name="question"
        label="Question"
        placeholder="What should we do this weekend?"
        invalidText={`Ask a question of up to ${POLL_QUESTION_MAX_LENGTH} characters.`}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusOption(0)}
      />
      {fields.map((field, index) => (
        <PollOptionInput
          key={field.id}
          control={control}
          optionIndex={index}
          onFocusNext={
            index + 1 < fields.length ? () => focusOption(index + 1) : undefined
          }
          onRemove={canRemove ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < POLL_MAX_OPTION_COUNT && (
        <PillButton
          title="Add an option"
          icon={Plus}
          variant="secondary"
          onPress={() => append({ text: '' })}
        />
      )}
    </>
  );
}
