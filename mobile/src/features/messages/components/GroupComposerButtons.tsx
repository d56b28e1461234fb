import type { Chat } from '@sameroll/contracts/chats';
import type { Game } from '@sameroll/contracts/games';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { MenuAction } from '../../../components/MenuSheet';
import { RoundButton } from '../../../components/RoundButton';
import { useSheets } from '../../../components/SheetProvider';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { NewGuessGameSheet } from '../../games/components/NewGuessGameSheet';
import { NewTicTacToeSheet } from '../../games/components/NewTicTacToeSheet';
import { GAME_TYPES } from '../../games/lib/gameTypes';

export function GroupComposerButtons({ chat }: { chat: Chat }) {
  const navigation = useRootNavigation();
  const { showMenu } = useSheets();
  // Two buttons would leave the message field no room for its placeholder.
  const hasSingleButton = useIsNarrowLayout();
  // The sheets render here, so that they close when a lock removes the composer.
  const [newGameType, setNewGameType] = useState<Game['type'] | null>(null);
  const closeSheet = () => setNewGameType(null);

  const pollAction: MenuAction = {
    title: 'New poll',
    subtitle: 'Ask the group a question',
    icon: ChartNoAxesColumn,
    onPress: () => navigation.navigate('NewPoll', { chatId: chat.id }),
  };
  const gameActions: MenuAction[] = [
    { ...GAME_TYPES.tictactoe, onPress: () => setNewGameType('tictactoe') },
    { ...GAME_TYPES.guess, onPress: () => setNewGameType('guess') },
  ];
  const menu = hasSingleButton
    ? { title: 'Start a poll or a game', actions: [pollAction, ...gameActions] }
    : { title: 'Start a game', actions: gameActions };

  return (
    <>
      {!hasSingleButton && (
        <RoundButton
          icon={pollAction.icon}
          label={pollAction.title}
          onPress={pollAction.onPress}
        />
      )}
      <RoundButton
        icon={hasSingleButton ? Plus : Gamepad2}
        label={menu.title}
        onPress={() => showMenu(menu)}
      />
      {newGameType === 'tictactoe' && (
        <NewTicTacToeSheet chat={chat} onClose={closeSheet} />
      )}
      {newGameType === 'guess' && (
        <NewGuessGameSheet chatId={chat.id} onClose={closeSheet} />
      )}
    </>
  );
}
