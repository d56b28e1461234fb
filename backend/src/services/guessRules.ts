import type { GuessState, RevealedState } from '@sameroll/contracts/games';

import type { GuessGameRow } from '../repository/guessGames';

type Players = GuessGameRow['players'];

export function findPlayer(players: Players, userId?: string | null) {
  return players.find(player => player.user.id === userId);
}

function scoreGuesses(
  players: Players,
  ownerId: string,
): RevealedState['guesses'] {
  return players
    .filter(player => player.guessedUserId && player.user.id !== ownerId)
    .map(({ user, guessedUserId }) => ({
      guesser: user,
      guessedUser: findPlayer(players, guessedUserId)?.user ?? null,
      isCorrect: guessedUserId === ownerId,
    }));
}

/** All that viewerId may know about the game at currentTime. */
export function buildGuessState(
  { answer, players, isRevealed, revealsAt }: GuessGameRow,
  viewerId: string,
  currentTime: Date,
): GuessState {
  const owner = findPlayer(players, answer?.ownerId)?.user;
  if (!owner) {
    return { phase: 'cancelled' };
  }
  if (isRevealed || new Date(revealsAt) <= currentTime) {
    return {
      phase: 'revealed',
      owner,
      guesses: scoreGuesses(players, owner.id),
    };
  }
  return {
    phase: 'guessing',
    players: players.map(player => player.user),
    guessCount: players.filter(player => player.guessedUserId).length,
    guessedUserId: findPlayer(players, viewerId)?.guessedUserId ?? null,
    revealsAt,
  };
}
