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
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { useStyles } from '../../../theme/useStyles';
import { MessageCardChoice } from '../../messages/components/MessageCardChoice';
import type { OptionResult } from '../lib/pollResults';
import { describeVoters, formatVoteCount } from '../lib/pollText';
import { VoterAvatars } from './VoterAvatars';

// Reserved in every row, so that all bars have the same scale.
const VOTERS_WIDTH = 76;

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
  const areVotersBelowText = useIsNarrowLayout();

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
      <MessageCardChoice
        label={`${text}, ${describeVoters(voters, userId)}`}
        isSelected={isSelected}
        isReadOnly={isReadOnly}
        onPress={onVote}
      >
        <SelectionMark role="radio" isChecked={isSelected} />
        <View style={styles.content}>
          <ThemedText
            variant="label"
            align="left"
            style={!areVotersBelowText && styles.besideVoters}
          >
            {text}
          </ThemedText>
          <View
            style={[
              styles.track,
              styles.besideVoters,
              areVotersBelowText && styles.trackBelowText,
            ]}
          >
            <View
              style={[
                styles.bar,
                isSelected && styles.selectedBar,
                { width: `${voteShare * 100}%` },
              ]}
            />
          </View>
        </View>
      </MessageCardChoice>
      {voters.length > 0 && (
        <PressableArea
          label={`See who voted for ${text}`}
          onPress={showVoters}
          style={[styles.voters, !areVotersBelowText && styles.fullHeight]}
        >
          <VoterAvatars voters={voters} />
        </PressableArea>
      )}
    </View>
  );
}

const buildStyles = ({ colors, isHighContrast }: Theme) =>
  StyleSheet.create({
    content: { flex: 1, gap: SPACING.xs },
    besideVoters: { marginRight: VOTERS_WIDTH },
    trackBelowText: { marginVertical: 10 },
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
    fullHeight: { top: 0 },
    voters: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      minHeight: CONTROL_HEIGHT.minimum,
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm,
    },
  });
