import type { Chat } from '@sameroll/contracts/chats';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import ImageIcon from 'lucide-react-native/icons/image';

import type { IconGlyph } from '../../../components/Icon';
import { getMemberName } from '../../../utils/formatNames';
import { getGamePreview } from '../../games/lib/gamePreview';
import { getInstantPreview } from '../../instants/lib/instantStatus';
import type { PendingMessage } from '../../messages/lib/threadRows';
import { getPollPreview } from '../../polls/lib/pollText';

interface ChatPreview {
  icon?: IconGlyph;
  text: string;
}

export function getPendingPreview({
  errorCode,
  payload: { input },
}: PendingMessage): ChatPreview {
  const content = input.kind === 'text' ? input.body.text : 'a snap';
  return errorCode
    ? { icon: CircleAlert, text: `Couldn't send: ${content}` }
    : { icon: Clock, text: `Waiting: ${content}` };
}

export function getChatPreview(chat: Chat, viewerId: string): ChatPreview {
  const message = chat.lastMessage;
  if (!message) {
    return { text: 'No messages yet' };
  }
  const isOwn = message.senderId === viewerId;
  const senderName = getMemberName(message.sender, viewerId);
  const hasSenderName = isOwn || chat.kind === 'group';

  switch (message.kind) {
    case 'text': {
      const text = message.body.text.replace(/\s+/g, ' ');
      return { text: hasSenderName ? `${senderName}: ${text}` : text };
    }
    case 'snap':
      return {
        icon: ImageIcon,
        text: hasSenderName ? `${senderName} sent a snap` : 'Sent a snap',
      };
    case 'instant':
      return getInstantPreview(message, viewerId);
    case 'poll':
      return getPollPreview(message, viewerId);
    case 'game':
      return getGamePreview(message, viewerId);
    case 'deleted':
      return { text: 'Message deleted' };
  }
}
