import type { Feature } from '@sameroll/contracts/limits';
import BookUser from 'lucide-react-native/icons/book-user';
import Footprints from 'lucide-react-native/icons/footprints';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';

import type { IconGlyph } from '../../../components/Icon';

export const FEATURE_OPTIONS: {
  feature: Feature;
  title: string;
  icon: IconGlyph;
}[] = [
  { feature: 'instants', title: 'Instants', icon: Timer },
  { feature: 'dms', title: 'Direct messages', icon: MessageCircle },
  { feature: 'groups', title: 'Group chats', icon: Users },
  { feature: 'workouts', title: 'Workouts', icon: Footprints },
  { feature: 'contacts', title: 'Contact search', icon: BookUser },
];
