import type { LocalPhoto } from '../../offline/pendingOperation';

export type CaptureRoutes = {
  Compose: { photo: LocalPhoto; caption?: string };
};
