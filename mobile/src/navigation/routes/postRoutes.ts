import type { Snap } from '@sameroll/contracts/snaps';

export type PostRoutes = {
  PostDetail: { postId: string; scrollsToComments?: boolean };
  PhotoViewer: { snap: Snap };
  /** Unlike PhotoViewer, it stays available while a teen is locked. */
  ChatPhotoViewer: { snap: Snap };
};
