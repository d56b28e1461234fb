import { CaptureScreen } from '../../screens/main/CaptureScreen';
import { ComposeScreen } from '../../screens/main/ComposeScreen';
import { DevelopingScreen } from '../../screens/main/DevelopingScreen';
import { ExportCardScreen } from '../../screens/main/ExportCardScreen';
import { PALETTES } from '../../theme/palettes';
import type { ScreenGroup } from './screenGroup';

export const captureScreens: ScreenGroup = {
  Capture: {
    component: CaptureScreen,
    options: { animation: 'slide_from_bottom' },
  },
  Developing: {
    component: DevelopingScreen,
    options: {
      animation: 'fade',
      // Leaving discards the photo, which needs a confirmation.
      gestureEnabled: false,
      contentStyle: { backgroundColor: PALETTES.dark.background },
    },
  },
  Compose: { component: ComposeScreen },
  ExportCard: {
    component: ExportCardScreen,
    options: { animation: 'slide_from_bottom' },
  },
};
