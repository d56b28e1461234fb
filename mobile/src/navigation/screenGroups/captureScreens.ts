import { ComposeScreen } from '../../screens/main/ComposeScreen';
import type { ScreenGroup } from './screenGroup';

export const captureScreens: ScreenGroup = {
  Compose: { component: ComposeScreen },
};
