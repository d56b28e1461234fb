import type { UserSummary } from '@sameroll/contracts/users';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { UserAvatar } from '../../../components/UserAvatar';
import { RADIUS } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';

const MAX_AVATAR_COUNT = 3;

/** Overlapping avatars. A number takes the last position when there are too many. */
export function VoterAvatars({ voters }: { voters: UserSummary[] }) {
  const styles = useStyles(buildStyles);
  const shownVoters =
    voters.length > MAX_AVATAR_COUNT
      ? voters.slice(0, MAX_AVATAR_COUNT - 1)
      : voters;
  const remainingCount = voters.length - shownVoters.length;

  return (
    <View aria-hidden style={styles.row}>
      {shownVoters.map((voter, index) => (
        <View key={voter.id} style={[styles.ring, index > 0 && styles.overlap]}>
          <UserAvatar user={voter} size={24} />
        </View>
      ))}
      {remainingCount > 0 && (
        <ThemedText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.2}
        >
          +{remainingCount}
        </ThemedText>
      )}
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    ring: {
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      borderColor: colors.surface,
    },
    overlap: { marginLeft: -8 },
  });
