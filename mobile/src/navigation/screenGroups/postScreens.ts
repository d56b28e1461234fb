import { PhotoViewerScreen } from '../../screens/main/PhotoViewerScreen';
import { PostDetailScreen } from '../../screens/main/PostDetailScreen';
import type { ScreenGroup } from './screenGroup';

export const postScreens: ScreenGroup = {
  PostDetail: { component: PostDetailScreen },
  PhotoViewer: {
    component: PhotoViewerScreen,
    options: { animation: 'fade' },
    // Snaps in a chat open here.
    isAllowedWhenLocked: true,
  },
};
