import { FriendTabsScreen } from '../../screens/main/FriendTabsScreen';
import type { ScreenGroup } from './screenGroup';

export const friendScreens: ScreenGroup = {
  Friends: { component: FriendTabsScreen },
};
