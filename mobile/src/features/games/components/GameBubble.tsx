import type { GameMessage } from '../../../api/games';
import { MessageCard } from '../../messages/components/MessageCard';
import { GAME_TYPES } from '../lib/gameTypes';
import { GuessGame } from './GuessGame';
import { TicTacToeGame } from './TicTacToeGame';

export function GameBubble({ message }: { message: GameMessage }) {
  const game = message.body;
  return (
    <MessageCard message={message} kindTitle={GAME_TYPES[game.type].title}>
      {game.type === 'tictactoe' ? (
        <TicTacToeGame message={message} confirmedState={game.state} />
      ) : (
        <GuessGame message={message} state={game.state} />
      )}
    </MessageCard>
  );
}
