import { InstantViewerScreen } from '../../screens/main/InstantViewerScreen';
import { SendInstantScreen } from '../../screens/main/SendInstantScreen';
import type { ScreenGroup } from './screenGroup';

export const instantScreens: ScreenGroup = {
  SendInstant: { component: SendInstantScreen, feature: 'instants' },
  InstantViewer: {
    component: InstantViewerScreen,
    // A transition would show the photo after screenshot detection has stopped.
    options: { animation: 'none', gestureEnabled: false },
    feature: 'instants',
    // A lock that begins during the viewing must not cut it short. The server refuses a new open.
    isAllowedWhenLocked: true,
  },
};
