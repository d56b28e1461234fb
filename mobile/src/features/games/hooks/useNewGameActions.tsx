import type { Chat } from '@sameroll/contracts/chats';

import type { MenuAction } from '../../../components/MenuSheet';
import { useSheets } from '../../../components/SheetProvider';
import { NewGuessGameSheet } from '../components/NewGuessGameSheet';
import { NewTicTacToeSheet } from '../components/NewTicTacToeSheet';
import { GAME_TYPES } from '../lib/gameTypes';

export function useNewGameActions(chat: Chat): MenuAction[] {
  const { showSheet } = useSheets();
  return [
    {
      ...GAME_TYPES.tictactoe,
      onPress: () =>
        showSheet(closeSheet => (
          <NewTicTacToeSheet chat={chat} onClose={closeSheet} />
        )),
    },
    {
      ...GAME_TYPES.guess,
      onPress: () =>
        showSheet(closeSheet => (
          <NewGuessGameSheet chatId={chat.id} onClose={closeSheet} />
        )),
    },
  ];
}
