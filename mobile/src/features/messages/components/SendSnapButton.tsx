import type { Chat } from '@sameroll/contracts/chats';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';

import { MenuSheet } from '../../../components/MenuSheet';
import { RoundButton } from '../../../components/RoundButton';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { findPeer, getChatTitle } from '../../chats/lib/chatNames';
import { JournalSnapPickerSheet } from '../../journal/components/JournalSnapPickerSheet';
import { useIsFeatureEnabled } from '../../limits/hooks/useIsFeatureEnabled';
import { useEnqueueMessage } from '../hooks/useEnqueueMessage';

export function SendSnapButton({ chat }: { chat: Chat }) {
  const { userId } = useAccount();
  const navigation = useRootNavigation();
  // Not useSheets: these sheets must close with the composer, when the chat becomes read-only.
  const [openSheet, setOpenSheet] = useState<'menu' | 'journal' | null>(null);
  const enqueueMutation = useEnqueueMessage();
  const areInstantsEnabled = useIsFeatureEnabled('instants');
  const instantRecipientId = areInstantsEnabled
    ? findPeer(chat, userId)?.id
    : undefined;

  function openCamera() {
    navigation.navigate('Capture', {
      destination: {
        kind: 'chat',
        chatId: chat.id,
        chatKind: chat.kind,
        name: getChatTitle(chat, userId),
        instantRecipientId,
      },
    });
  }

  function closeSheet() {
    setOpenSheet(null);
  }

  return (
    <>
      <RoundButton
        icon={Camera}
        label="Send a snap"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title="Send a snap"
          actions={[
            {
              title: 'Take a snap',
              subtitle: instantRecipientId && 'As a snap or an Instant',
              icon: Camera,
              onPress: openCamera,
            },
            {
              title: 'From your Journal',
              icon: BookOpen,
              onPress: () => setOpenSheet('journal'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'journal' && (
        <JournalSnapPickerSheet
          confirmTitle="Send to chat"
          onConfirm={snaps => {
            closeSheet();
            snaps.forEach(snap =>
              enqueueMutation.mutate({ chatId: chat.id, snap }),
            );
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
