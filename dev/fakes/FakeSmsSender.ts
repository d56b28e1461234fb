import type { Sms, SmsSender } from '@sameroll/backend/auth/smsSender';

import { MessageRecorder } from './MessageRecorder';

export class FakeSmsSender extends MessageRecorder<Sms> implements SmsSender {
  sendSms(sms: Sms): Promise<void> {
    return this.recordMessage(sms);
  }
}
