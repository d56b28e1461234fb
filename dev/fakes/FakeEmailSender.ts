import type { Email, EmailSender } from '@sameroll/backend/auth/emailSender';

import { MessageRecorder } from './MessageRecorder';

export class FakeEmailSender
  extends MessageRecorder<Email>
  implements EmailSender
{
  sendEmail(email: Email): Promise<void> {
    return this.recordMessage(email);
  }
}
