import { useIsFocused } from '@react-navigation/native';
import type { Chat } from '@sameroll/contracts/chats';
import { useEffect, useRef } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { getChatPreview } from '../../chats/lib/chatPreview';

/** The open chat shows no notifications, so a screen reader is told of each incoming message. */
export function useIncomingAnnouncement(chat: Chat): void {
  const { userId } = useAccount();
  const { systemSettings } = useDevice();
  const isFocused = useIsFocused();
  const lastSequenceNumber = useRef(chat.lastMessage?.sequenceNumber ?? 0);

  useEffect(() => {
    const message = chat.lastMessage;
    if (!message || message.sequenceNumber <= lastSequenceNumber.current) {
      return;
    }
    lastSequenceNumber.current = message.sequenceNumber;
    if (isFocused && message.senderId !== userId) {
      systemSettings.announceText(getChatPreview(chat, userId).text);
    }
  }, [chat, isFocused, systemSettings, userId]);
}
