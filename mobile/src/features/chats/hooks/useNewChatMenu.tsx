import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';

import type { MenuAction } from '../../../components/MenuSheet';
import { useSheets } from '../../../components/SheetProvider';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { FriendPickerSheet } from '../../friends/components/FriendPickerSheet';
import { useIsLocked } from '../../limits/hooks/useIsLocked';
import { NewGroupSheet } from '../components/NewGroupSheet';
import { useEnabledChatKinds } from './useChats';
import { useOpenDm } from './useOpenDm';

/** Returns a function that opens the "New chat" menu, or undefined when parental limits allow no new chat. */
export function useNewChatMenu(): (() => void) | undefined {
  const navigation = useRootNavigation();
  const { showMenu, showSheet, closeSheet } = useSheets();
  const enabledKinds = useEnabledChatKinds();
  const isLocked = useIsLocked();
  const openDm = useOpenDm();

  function showFriendPicker() {
    showSheet(() => (
      <FriendPickerSheet
        isSingleChoice
        title="Message a friend"
        confirmTitle="Open chat"
        onConfirm={([friendId]) => {
          closeSheet();
          if (friendId) {
            openDm(friendId);
          }
        }}
        onClose={closeSheet}
      />
    ));
  }

  function showNewGroupSheet() {
    showSheet(() => (
      <NewGroupSheet
        onCreated={chatId => {
          closeSheet();
          navigation.navigate('Thread', { chatId });
        }}
        onClose={closeSheet}
      />
    ));
  }

  const actions: MenuAction[] = [];
  if (enabledKinds.dm) {
    actions.push({
      title: 'Message a friend',
      icon: MessageCircle,
      onPress: showFriendPicker,
    });
  }
  if (enabledKinds.group) {
    actions.push({
      title: 'New group',
      icon: Users,
      onPress: showNewGroupSheet,
    });
  }
  return isLocked || actions.length === 0
    ? undefined
    : () => showMenu({ title: 'New chat', actions });
}
