import type { Message } from '@sameroll/contracts/messages';
import { useMutation } from '@tanstack/react-query';
import TextCursor from 'lucide-react-native/icons/text-cursor';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { reloadChats } from '../../../api/chatCache';
import { deleteMessage } from '../../../api/messages';
import { getThreadQueryKey } from '../../../api/threadCache';
import type { MenuAction } from '../../../components/MenuSheet';
import { ModalSheet } from '../../../components/ModalSheet';
import { useSheets } from '../../../components/SheetProvider';
import { ThemedText } from '../../../components/ThemedText';
import { useAccount } from '../../../context/AccountContext';
import { getFirstName } from '../../../utils/formatNames';
import { useBlockAction } from '../../friends/hooks/useBlockAction';
import { useIsLocked } from '../../limits/hooks/useIsLocked';
import { useReportAction } from '../../reports/hooks/useReportAction';

function useDeleteAction({ id, chatId }: Message): MenuAction {
  const account = useAccount();
  const { showConfirmation } = useSheets();
  const deletion = useMutation({
    mutationFn: () => deleteMessage(account.http, id),
    onSuccess() {
      void account.queryClient.invalidateQueries({
        queryKey: getThreadQueryKey(chatId),
      });
      void reloadChats(account);
    },
  });

  return {
    title: 'Delete message',
    icon: Trash2,
    isDestructive: true,
    onPress: () =>
      showConfirmation({
        title: 'Delete this message?',
        description: 'It will be gone for everyone in this chat.',
        confirmTitle: 'Delete',
        onConfirm: () => deletion.mutate(),
      }),
  };
}

/** Returns a function that opens the menu of a message, unless no action applies to it. */
export function useMessageMenu(message: Message): () => void {
  const isOwn = message.senderId === useAccount().userId;
  const isLocked = useIsLocked();
  const { showMenu, showSheet } = useSheets();
  const deleteAction = useDeleteAction(message);
  const createBlockAction = useBlockAction();
  const createReportAction = useReportAction();

  function showSelectableText(text: string) {
    showSheet(closeSheet => (
      <ModalSheet title="Touch and hold to copy" onClose={closeSheet}>
        <ThemedText selectable>{text}</ThemedText>
      </ModalSheet>
    ));
  }

  return () => {
    const actions: MenuAction[] = [];
    if (message.kind === 'text') {
      actions.push({
        title: 'Select text',
        icon: TextCursor,
        onPress: () => showSelectableText(message.body.text),
      });
    }
    if (!isOwn) {
      actions.push(
        createReportAction({ kind: 'message', id: message.id }),
        createBlockAction(message.sender),
      );
    } else if (!isLocked) {
      actions.push(deleteAction);
    }
    if (actions.length > 0) {
      const title = isOwn
        ? 'Your message'
        : `Message from ${getFirstName(message.sender)}`;
      showMenu({ title, actions });
    }
  };
}
