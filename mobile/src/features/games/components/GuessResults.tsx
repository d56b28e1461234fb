import type { RevealedState } from '@sameroll/contracts/games';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ThemedText } from '../../../components/ThemedText';
import { UserAvatar } from '../../../components/UserAvatar';
import { useAccount } from '../../../context/AccountContext';
import { SPACING } from '../../../theme/metrics';
import { describeGuess } from '../lib/guessText';

export function GuessResults({ guesses }: Pick<RevealedState, 'guesses'>) {
  const { userId } = useAccount();
  if (guesses.length === 0) {
    return (
      <ThemedText variant="caption" color="textSecondary">
        Nobody else guessed.
      </ThemedText>
    );
  }
  return guesses.map(guess => (
    <View key={guess.guesser.id} style={styles.line}>
      <UserAvatar user={guess.guesser} size={24} />
      <ThemedText
        variant="label"
        color={guess.isCorrect ? 'text' : 'textSecondary'}
        align="left"
        style={styles.text}
      >
        {describeGuess(guess, userId)}
      </ThemedText>
      {guess.isCorrect ? (
        <Icon glyph={Check} color="success" />
      ) : (
        <Icon glyph={X} color="textSecondary" />
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
