import { ActivityScreen } from '../../screens/main/ActivityScreen';
import type { ScreenGroup } from './screenGroup';

export const notificationScreens: ScreenGroup = {
  Activity: { component: ActivityScreen },
};
