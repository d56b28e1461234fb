import { createSmtpEmailSender } from '../auth/emailSender';
import { createGatewaySmsSender } from '../auth/smsSender';
import type { Config } from '../config/config';
import { createDatabase } from '../db/database';
import type { Dependencies } from '../services/dependencies';
import { createDiskMediaStore } from '../storage/mediaStore';
import { systemClock } from '../utils/clock';

export function createProductionDependencies(config: Config): Dependencies {
  return {
    db: createDatabase(config.DATABASE_URL),
    mediaStore: createDiskMediaStore(config.MEDIA_DIRECTORY),
    emailSender: createSmtpEmailSender(config.SMTP_URL, config.MAIL_FROM),
    smsSender: config.SMS_GATEWAY_URL
      ? createGatewaySmsSender(config.SMS_GATEWAY_URL)
      : null,
    clock: systemClock,
    config,
  };
}
