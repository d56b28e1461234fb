import { GroupDetailsScreen } from '../../screens/main/GroupDetailsScreen';
import { NewPollScreen } from '../../screens/main/NewPollScreen';
import { ThreadScreen } from '../../screens/main/ThreadScreen';
import type { ScreenGroup } from './screenGroup';

export const chatScreens: ScreenGroup = {
  Thread: { component: ThreadScreen, isAllowedWhenLocked: true },
  GroupDetails: { component: GroupDetailsScreen, feature: 'groups' },
  NewPoll: { component: NewPollScreen, feature: 'groups' },
};
