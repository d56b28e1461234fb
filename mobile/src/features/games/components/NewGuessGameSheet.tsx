import { GUESS_DURATION_HOURS } from '@sameroll/contracts/games';

import { GAME_TYPES } from '../lib/gameTypes';
import { NewGameSheet } from './NewGameSheet';

const DESCRIPTION = [
  'We pick a random "All friends" snap that everyone here can already see. You each get one guess at who took it.',
  `The answer shows when everyone has guessed, when you reveal it, or after ${GUESS_DURATION_HOURS} hours.`,
].join('\n\n');

export function NewGuessGameSheet({
  chatId,
  onClose,
}: {
  chatId: string;
  onClose: () => void;
}) {
  return (
    <NewGameSheet
      chatId={chatId}
      title={GAME_TYPES.guess.title}
      description={DESCRIPTION}
      buildInput={id => ({ id, type: 'guess' })}
      onClose={onClose}
    />
  );
}
