import { PhotoViewerScreen } from '../../screens/main/PhotoViewerScreen';
import { PostDetailScreen } from '../../screens/main/PostDetailScreen';
import type { ScreenGroup } from './screenGroup';

export const postScreens: ScreenGroup = {
  PostDetail: { component: PostDetailScreen },
  PhotoViewer: { component: PhotoViewerScreen, options: { animation: 'fade' } },
  ChatPhotoViewer: {
    component: PhotoViewerScreen,
    options: { animation: 'fade' },
    isAllowedWhenLocked: true,
  },
};
