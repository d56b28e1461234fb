import type { GuessState } from '@sameroll/contracts/games';
import { useEffect } from 'react';

import type { GameMessage } from '../../../api/games';
import { ThemedText } from '../../../components/ThemedText';
import { useAccount } from '../../../context/AccountContext';
import { useChangeAnnouncement } from '../hooks/useChangeAnnouncement';
import { describeGuessPhase } from '../lib/guessText';
import { GamePhoto } from './GamePhoto';
import { GuessChoices } from './GuessChoices';
import { GuessResults } from './GuessResults';

export function GuessGame({
  message,
  state,
}: {
  message: GameMessage;
  state: GuessState;
}) {
  const { userId, mediaCache } = useAccount();
  const isCancelled = state.phase === 'cancelled';
  const title = describeGuessPhase(state, userId);
  useChangeAnnouncement(title);

  useEffect(() => {
    if (isCancelled) {
      void mediaCache.evictMedia(message.id);
    }
  }, [isCancelled, mediaCache, message.id]);

  return (
    <>
      <ThemedText
        variant="strong"
        color={state.phase === 'revealed' ? 'primary' : 'text'}
        align="left"
      >
        {title}
      </ThemedText>
      {isCancelled ? (
        <ThemedText variant="caption" color="textSecondary">
          This snap is no longer available for the game.
        </ThemedText>
      ) : (
        <GamePhoto gameId={message.id} />
      )}
      {state.phase === 'guessing' && (
        <GuessChoices message={message} confirmedState={state} />
      )}
      {state.phase === 'revealed' && <GuessResults guesses={state.guesses} />}
    </>
  );
}
