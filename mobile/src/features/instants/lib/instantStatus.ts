import type { Instant } from '@sameroll/contracts/instants';
import Eye from 'lucide-react-native/icons/eye';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scan from 'lucide-react-native/icons/scan';
import Send from 'lucide-react-native/icons/send';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';

import type { InstantMessage } from '../../../api/instants';
import type { IconGlyph } from '../../../components/Icon';
import type { OpeningAttempt } from './openingAttempts';

/** title heads the bubble, and preview is the line in the chat list. */
export const INSTANT_STATUSES = {
  sent: { icon: Send, title: 'Sent', preview: 'Instant sent' },
  received: { icon: Timer, title: 'Tap to view', preview: 'New Instant' },
  interrupted: {
    icon: RotateCw,
    title: 'Tap to try again',
    preview: 'New Instant',
  },
  opened: { icon: Eye, title: 'Opened', preview: 'Instant opened' },
  screenshotted: {
    icon: Scan,
    title: 'Screenshotted',
    preview: 'Instant screenshotted',
  },
  expired: { icon: TimerOff, title: 'Expired', preview: 'Instant expired' },
};

type InstantStatus = keyof typeof INSTANT_STATUSES;

/** attempt can be ahead of the server's state (viewed, event not received yet) or behind it (download broken). */
export function getInstantStatus(
  instant: Instant,
  viewerId: string,
  attempt?: OpeningAttempt,
): InstantStatus {
  if (instant.screenshotAt) {
    return 'screenshotted';
  }
  if (instant.state === 'opened' && attempt && !attempt.isFinished) {
    return 'interrupted';
  }
  if (instant.state === 'sent' && instant.recipientId === viewerId) {
    return attempt?.isFinished ? 'opened' : 'received';
  }
  return instant.state;
}

export function getInstantPreview(
  message: InstantMessage,
  viewerId: string,
): { icon: IconGlyph; text: string } {
  const { icon, preview } =
    INSTANT_STATUSES[getInstantStatus(message.body, viewerId)];
  return { icon, text: preview };
}
