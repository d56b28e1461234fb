import { GroupDetailsScreen } from '../../screens/main/GroupDetailsScreen';
import { ThreadScreen } from '../../screens/main/ThreadScreen';
import type { ScreenGroup } from './screenGroup';

export const chatScreens: ScreenGroup = {
  Thread: { component: ThreadScreen, isAllowedWhenLocked: true },
  GroupDetails: { component: GroupDetailsScreen, feature: 'groups' },
};
