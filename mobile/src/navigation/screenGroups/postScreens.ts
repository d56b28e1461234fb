import { PhotoViewerScreen } from '../../screens/main/PhotoViewerScreen';
import type { ScreenGroup } from './screenGroup';

export const postScreens: ScreenGroup = {
  PhotoViewer: {
    component: PhotoViewerScreen,
    options: { animation: 'fade' },
    // Snaps in a chat open here.
    isAllowedWhenLocked: true,
  },
};
