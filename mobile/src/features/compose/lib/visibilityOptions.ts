import type { Visibility } from '@sameroll/contracts/visibility';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';

import type { IconGlyph } from '../../../components/Icon';

export const VISIBILITY_OPTIONS: Record<
  Visibility,
  { title: string; icon: IconGlyph }
> = {
  all: { title: 'All friends', icon: Users },
  best: { title: 'Best Friends', icon: Star },
  custom: { title: 'Only these friends', icon: UserCheck },
  private: { title: 'Only me', icon: Lock },
};
