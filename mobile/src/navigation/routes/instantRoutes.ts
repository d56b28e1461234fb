import type { UserSummary } from '@sameroll/contracts/users';

import type { LocalPhoto } from '../../offline/pendingOperation';

export type InstantRoutes = {
  SendInstant: { photo: LocalPhoto; recipientId?: string };
  InstantViewer: { instantId: string; sender: UserSummary };
};
