import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { useSheets } from '../../../components/SheetProvider';

interface CaptionChipsProps {
  suggestions: readonly string[];
  caption: string;
  onChange: (caption: string) => void;
}

/** A press fills in the caption, or clears it again. Text that the user typed is replaced only after a question. */
export function CaptionChips({
  suggestions,
  caption,
  onChange,
}: CaptionChipsProps) {
  const { showConfirmation } = useSheets();
  const hasTypedText = caption.trim() !== '' && !suggestions.includes(caption);

  function selectSuggestion(suggestion: string) {
    if (hasTypedText) {
      showConfirmation({
        title: 'Replace your caption?',
        description: `What you wrote will become “${suggestion}”.`,
        confirmTitle: 'Replace',
        cancelTitle: 'Keep mine',
        onConfirm: () => onChange(suggestion),
      });
    } else {
      onChange(suggestion === caption ? '' : suggestion);
    }
  }

  return suggestions.length === 0 ? null : (
    <ChipRow>
      {suggestions.map(suggestion => (
        <ChoiceChip
          key={suggestion}
          title={suggestion}
          label={`${suggestion}, caption idea`}
          isSelected={suggestion === caption}
          onPress={() => selectSuggestion(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
