import type { GuessingState } from '@sameroll/contracts/games';
import { StyleSheet, View } from 'react-native';

import { type GameMessage, revealGame, submitGuess } from '../../../api/games';
import { SelectionMark } from '../../../components/SelectionMark';
import { ThemedText } from '../../../components/ThemedText';
import { UserAvatar } from '../../../components/UserAvatar';
import { useAccount } from '../../../context/AccountContext';
import { useHasTimePassed } from '../../../utils/useHasTimePassed';
import { useIsLocked } from '../../limits/hooks/useIsLocked';
import { MessageCardChoice } from '../../messages/components/MessageCardChoice';
import { MessageCardFooter } from '../../messages/components/MessageCardFooter';
import { useMessageMutation } from '../../messages/hooks/useMessageMutation';
import { describeGuessProgress, getChoiceName } from '../lib/guessText';

interface GuessChoicesProps {
  message: GameMessage;
  confirmedState: GuessingState;
}

function predictState(
  state: GuessingState,
  guessedUserId: string,
): GuessingState {
  return state.guessedUserId
    ? state
    : { ...state, guessedUserId, guessCount: state.guessCount + 1 };
}

export function GuessChoices({ message, confirmedState }: GuessChoicesProps) {
  const { userId } = useAccount();
  const isLocked = useIsLocked();
  const isOverdue = useHasTimePassed(confirmedState.revealsAt);
  const guess = useMessageMutation(message, submitGuess);
  const reveal = useMessageMutation(message, revealGame);
  const state = guess.isPending
    ? predictState(confirmedState, guess.variables)
    : confirmedState;

  return (
    <>
      <View role="radiogroup" aria-label="Your guess" style={styles.choices}>
        {state.players.map(player => {
          const name = getChoiceName(player, state.players, userId);
          const isSelected = player.id === state.guessedUserId;
          return (
            <MessageCardChoice
              key={player.id}
              label={name}
              isSelected={isSelected}
              isReadOnly={state.guessedUserId !== null || isOverdue || isLocked}
              onPress={() => guess.mutate(player.id)}
              style={styles.choice}
            >
              {isSelected ? (
                <SelectionMark role="radio" isChecked />
              ) : (
                <UserAvatar user={player} size={24} />
              )}
              <ThemedText variant="label" align="left" style={styles.name}>
                {name}
              </ThemedText>
            </MessageCardChoice>
          );
        })}
      </View>
      <MessageCardFooter
        text={
          isOverdue
            ? "Time's up. The answer is on its way."
            : describeGuessProgress(state)
        }
        endAction={{
          title: 'Reveal',
          isAvailable: message.senderId === userId,
          isPending: reveal.isPending,
          confirmation: {
            title: 'Reveal the answer?',
            description: "Anyone who hasn't guessed yet misses their chance.",
            confirmTitle: 'Reveal now',
            isDestructive: false,
            onConfirm: () => reveal.mutate(),
          },
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: { minWidth: '40%', maxWidth: '100%', flexGrow: 1 },
  name: { flexShrink: 1 },
});
