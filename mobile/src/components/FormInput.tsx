import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { LabeledInput, type LabeledInputProps } from './LabeledInput';

interface FormInputProps<
  Values extends FieldValues,
  Output,
> extends LabeledInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shown when the schema rejects the value, since the schema's own messages are for developers. */
  invalidText: string;
}

/** A LabeledInput bound to a react-hook-form field. errorText shows an error from the server. */
export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  invalidText,
  errorText,
  onChangeText,
  ...props
}: FormInputProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabeledInput
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={field.onBlur}
      errorText={fieldState.error ? invalidText : errorText}
    />
  );
}
