import type { Chat } from '@sameroll/contracts/chats';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { addGroupMembers, renameGroup, setChatMuted } from '../../../api/chats';
import { getErrorText } from '../../../api/errorText';
import { OptionRow } from '../../../components/OptionRow';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useAccount } from '../../../context/AccountContext';
import { FriendPickerSheet } from '../../friends/components/FriendPickerSheet';
import { useChatMutation } from '../hooks/useChatMutation';
import { GroupNameSheet } from './GroupNameSheet';

function RenameRow({ chat }: { chat: Chat }) {
  const [isOpen, setIsOpen] = useState(false);
  const [draftName, setDraftName] = useState<string | null>(null);
  const renameMutation = useChatMutation(renameGroup, {
    suppressesErrorToast: true,
  });

  function closeSheet(typedName: string | null) {
    renameMutation.reset();
    setDraftName(typedName);
    setIsOpen(false);
  }

  return (
    <>
      <OptionRow
        title="Rename group"
        icon={Pencil}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <GroupNameSheet
          title="Rename group"
          confirmTitle="Save"
          initialName={draftName ?? chat.name ?? ''}
          mutation={renameMutation}
          onConfirm={name =>
            renameMutation.mutate(
              { chatId: chat.id, name },
              { onSuccess: () => closeSheet(null) },
            )
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function AddFriendsRow({ chat }: { chat: Chat }) {
  const [isOpen, setIsOpen] = useState(false);
  const addMutation = useChatMutation(addGroupMembers, {
    suppressesErrorToast: true,
  });

  function closeSheet() {
    addMutation.reset();
    setIsOpen(false);
  }

  return (
    <>
      <OptionRow
        title="Add friends"
        subtitle="They'll see messages from now on"
        icon={UserPlus}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FriendPickerSheet
          title="Add friends"
          confirmTitle="Add to group"
          excludedIds={chat.memberIds}
          isBusy={addMutation.isPending}
          errorText={addMutation.error && getErrorText(addMutation.error)}
          onConfirm={memberIds =>
            addMutation.mutate(
              { chatId: chat.id, memberIds },
              { onSuccess: closeSheet },
            )
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function GroupSettingsCard({ chat }: { chat: Chat }) {
  const { userId } = useAccount();
  const muteMutation = useChatMutation(setChatMuted);

  return (
    <SurfaceCard hasRows>
      <AddFriendsRow chat={chat} />
      {chat.ownerId === userId && <RenameRow chat={chat} />}
      <OptionRow
        role="switch"
        title="Mute"
        subtitle="No notifications from this group"
        icon={BellOff}
        isChecked={chat.isMuted}
        isDisabled={muteMutation.isPending}
        onPress={() =>
          muteMutation.mutate({ chatId: chat.id, isMuted: !chat.isMuted })
        }
      />
    </SurfaceCard>
  );
}
