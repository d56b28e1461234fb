import type {
  GuessingState,
  GuessState,
  RevealedState,
} from '@sameroll/contracts/games';
import type { UserSummary } from '@sameroll/contracts/users';

import { getFirstName, getMemberName } from '../../../utils/formatNames';

export function describeGuessPhase(
  state: GuessState,
  viewerId: string,
): string {
  switch (state.phase) {
    case 'guessing':
      return 'Whose snap is this?';
    case 'revealed':
      return state.owner.id === viewerId
        ? 'It was your snap'
        : `It was ${getFirstName(state.owner)}'s snap`;
    case 'cancelled':
      return 'Game cancelled';
  }
}

/** Players who share a first name are told apart by username. */
export function getChoiceName(
  player: UserSummary,
  players: UserSummary[],
  viewerId: string,
): string {
  const name = getMemberName(player, viewerId);
  const isAmbiguous = players.some(
    other => other.id !== player.id && getMemberName(other, viewerId) === name,
  );
  return isAmbiguous ? `@${player.username}` : name;
}

export function describeGuessProgress({
  guessedUserId,
  guessCount,
  players,
}: GuessingState): string {
  const progress = `${guessCount} of ${players.length} guessed`;
  return guessedUserId
    ? `${progress}. Yours stays secret until the reveal.`
    : `${progress}. You get one guess, even if it's your snap.`;
}

export function describeGuess(
  { guesser, guessedUser, isCorrect }: RevealedState['guesses'][number],
  viewerId: string,
): string {
  const guesserName = getMemberName(guesser, viewerId);
  if (isCorrect) {
    return `${guesserName} got it right`;
  }
  if (!guessedUser) {
    return `${guesserName} guessed someone else`;
  }
  return `${guesserName} guessed ${guessedUser.id === viewerId ? 'you' : getFirstName(guessedUser)}`;
}
