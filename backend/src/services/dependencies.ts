import type { EmailSender } from '../auth/emailSender';
import type { SmsSender } from '../auth/smsSender';
import type { Config } from '../config/config';
import type { Database } from '../db/database';
import type { MediaStore } from '../storage/mediaStore';
import type { Clock } from '../utils/clock';

/** Everything outside the process that services use. The entry point constructs it. */
export interface Dependencies {
  db: Database;
  mediaStore: MediaStore;
  emailSender: EmailSender;
  /** Null when the operator has no SMS gateway. */
  smsSender: SmsSender | null;
  clock: Clock;
  config: Config;
}
