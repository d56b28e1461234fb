import type { Snap } from '@sameroll/contracts/snaps';

export type PostRoutes = {
  PostDetail: { postId: string };
  PhotoViewer: { snap: Snap };
};
