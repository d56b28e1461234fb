import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { SectionLabel } from '../../../components/SectionLabel';
import { ThemedText } from '../../../components/ThemedText';

const DURATIONS = [
  { title: 'No limit', hourCount: null },
  { title: '1 hour', hourCount: 1 },
  { title: '1 day', hourCount: 24 },
  { title: '3 days', hourCount: 3 * 24 },
  { title: '1 week', hourCount: 7 * 24 },
];

interface PollDurationPickerProps {
  durationHours: number | null;
  onChange: (durationHours: number | null) => void;
}

export function PollDurationPicker({
  durationHours,
  onChange,
}: PollDurationPickerProps) {
  return (
    <>
      <SectionLabel title="Time to vote" />
      <ChipRow>
        {DURATIONS.map(({ title, hourCount }) => (
          <ChoiceChip
            key={title}
            title={title}
            isSelected={hourCount === durationHours}
            onPress={() => onChange(hourCount)}
          />
        ))}
      </ChipRow>
      <ThemedText variant="caption" color="textSecondary">
        The group sees who voted for what. You can close the poll at any time.
      </ThemedText>
    </>
  );
}
