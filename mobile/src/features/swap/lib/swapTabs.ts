import type { SwapTab } from '@sameroll/contracts/profile';
import Footprints from 'lucide-react-native/icons/footprints';
import Images from 'lucide-react-native/icons/images';

import type { IconGlyph } from '../../../components/Icon';

export const SWAP_TABS: Record<
  SwapTab,
  { title: string; subtitle: string; icon: IconGlyph }
> = {
  albums: {
    title: 'Albums',
    subtitle: 'Snaps you collect with friends',
    icon: Images,
  },
  workouts: {
    title: 'Workouts',
    subtitle: 'Your runs, rides and hikes',
    icon: Footprints,
  },
};
