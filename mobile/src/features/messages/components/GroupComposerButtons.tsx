import type { Chat } from '@sameroll/contracts/chats';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Plus from 'lucide-react-native/icons/plus';
import { useWindowDimensions } from 'react-native';

import type { MenuAction } from '../../../components/MenuSheet';
import { RoundButton } from '../../../components/RoundButton';
import { useSheets } from '../../../components/SheetProvider';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { useNewGameActions } from '../../games/hooks/useNewGameActions';

// On a narrower screen, two buttons leave the message field no room for its placeholder.
const TWO_BUTTONS_MIN_WINDOW_WIDTH = 360;

export function GroupComposerButtons({ chat }: { chat: Chat }) {
  const navigation = useRootNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { showMenu } = useSheets();
  const gameActions = useNewGameActions(chat);
  const pollAction: MenuAction = {
    title: 'New poll',
    subtitle: 'Ask the group a question',
    icon: ChartNoAxesColumn,
    onPress: () => navigation.navigate('NewPoll', { chatId: chat.id }),
  };

  if (width / fontScale < TWO_BUTTONS_MIN_WINDOW_WIDTH) {
    const title = 'Start a poll or a game';
    return (
      <RoundButton
        icon={Plus}
        label={title}
        onPress={() =>
          showMenu({ title, actions: [pollAction, ...gameActions] })
        }
      />
    );
  }
  return (
    <>
      <RoundButton
        icon={pollAction.icon}
        label={pollAction.title}
        onPress={pollAction.onPress}
      />
      <RoundButton
        icon={Gamepad2}
        label="Start a game"
        onPress={() =>
          showMenu({ title: 'Start a game', actions: gameActions })
        }
      />
    </>
  );
}
