import type { Game } from '@sameroll/contracts/games';

import type { GameMessage } from '../../../api/games';
import type { IconGlyph } from '../../../components/Icon';
import { getMemberName } from '../../../utils/formatNames';
import { GAME_TYPES } from './gameTypes';
import { describeGuessPhase } from './guessText';
import { describeStatus } from './ticTacToeText';

function getPreviewText(game: Game, viewerId: string): string {
  if (game.type === 'guess') {
    return describeGuessPhase(game.state, viewerId);
  }
  if (game.turnUserId !== viewerId) {
    return `${GAME_TYPES.tictactoe.title}: ${describeStatus(game.state, viewerId)}`;
  }
  const { players } = game.state;
  const opponent = players.x?.id === viewerId ? players.o : players.x;
  return `Your turn against ${getMemberName(opponent, viewerId)}`;
}

export function getGamePreview(
  { body }: GameMessage,
  viewerId: string,
): { icon: IconGlyph; text: string } {
  return {
    icon: GAME_TYPES[body.type].icon,
    text: getPreviewText(body, viewerId),
  };
}
