import { StyleSheet, View } from 'react-native';

import { ModalSheet } from '../../../components/ModalSheet';
import { PressableArea } from '../../../components/PressableArea';
import { SectionLabel } from '../../../components/SectionLabel';
import { SelectionMark } from '../../../components/SelectionMark';
import { useSheets } from '../../../components/SheetProvider';
import { ThemedText } from '../../../components/ThemedText';
import { UserLine } from '../../../components/UserLine';
import { useAccount } from '../../../context/AccountContext';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import type { OptionResult } from '../lib/pollResults';
import { describeVoters, formatVoteCount } from '../lib/pollText';
import { VoterAvatars } from './VoterAvatars';

// Reserved in every row, so that all bars have the same scale.
const VOTERS_WIDTH = 80;

interface PollOptionRowProps extends OptionResult {
  isReadOnly: boolean;
  onVote: () => void;
}

export function PollOptionRow({
  text,
  voters,
  voteShare,
  isSelected,
  isReadOnly,
  onVote,
}: PollOptionRowProps) {
  const styles = useStyles(buildStyles);
  const { userId } = useAccount();
  const { showSheet } = useSheets();

  function showVoters() {
    showSheet(closeSheet => (
      <ModalSheet title={text} onClose={closeSheet}>
        <SectionLabel title={formatVoteCount(voters.length)} />
        {voters.map(voter => (
          <UserLine key={voter.id} user={voter} />
        ))}
      </ModalSheet>
    ));
  }

  return (
    <View>
      <PressableArea
        role="radio"
        label={`${text}, ${describeVoters(voters, userId)}`}
        aria-checked={isSelected}
        isReadOnly={isReadOnly}
        onPress={onVote}
        style={[styles.option, isSelected && styles.selected]}
      >
        <SelectionMark role="radio" isChecked={isSelected} />
        <View style={styles.content}>
          <ThemedText variant="label" align="left">
            {text}
          </ThemedText>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                isSelected && styles.selectedBar,
                { width: `${voteShare * 100}%` },
              ]}
            />
          </View>
        </View>
      </PressableArea>
      {voters.length > 0 && (
        <PressableArea
          label={`See who voted for ${text}`}
          onPress={showVoters}
          style={styles.voters}
        >
          <VoterAvatars voters={voters} />
        </PressableArea>
      )}
    </View>
  );
}

const buildStyles = ({ colors, isHighContrast }: Theme) =>
  StyleSheet.create({
    option: {
      minHeight: CONTROL_HEIGHT.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingLeft: SPACING.sm,
      paddingRight: VOTERS_WIDTH,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.field,
      borderWidth: 1.5,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    content: { flex: 1, gap: SPACING.xs },
    track: {
      borderRadius: RADIUS.pill,
      backgroundColor: isHighContrast ? colors.surfaceVariant : colors.outline,
    },
    bar: {
      height: 5,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.textSecondary,
    },
    selectedBar: { backgroundColor: colors.primary },
    voters: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm,
    },
  });
