import { type Logger, pino } from 'pino';

import type { Config } from '../config/config';

export function createLogger({ LOG_LEVEL }: Config): Logger {
  // PostgreSQL errors quote row values in these fields.
  return pino({ level: LOG_LEVEL, redact: ['err.detail', 'err.where'] });
}
