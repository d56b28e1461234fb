import { LabeledInput } from './LabeledInput';

interface SheetSearchInputProps {
  label: string;
  placeholder?: string;
  onChangeText: (text: string) => void;
}

/**
 * Uncontrolled, because a ModalSheet's children receive their props one render late.
 * A native field would revert each keystroke to that stale value, which drops characters.
 */
export function SheetSearchInput(props: SheetSearchInputProps) {
  return (
    <LabeledInput
      {...props}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}
