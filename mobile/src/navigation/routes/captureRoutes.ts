import type { Snap } from '@sameroll/contracts/snaps';

import type { CaptureDestination } from '../../offline/DraftStore';
import type { LocalPhoto } from '../../offline/pendingOperation';

export type CaptureRoutes = {
  Capture: { destination: CaptureDestination };
  Developing: { snapId: string; destination?: CaptureDestination };
  Compose: { photo: LocalPhoto };
  ExportCard: { snap: Snap };
};
