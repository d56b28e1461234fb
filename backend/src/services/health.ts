import { pingDatabase } from '../repository/health';
import { ServiceError } from '../utils/serviceError';
import type { Dependencies } from './dependencies';

async function requireCheck(
  check: Promise<void>,
  failureMessage: string,
): Promise<void> {
  try {
    await check;
  } catch (cause) {
    throw new ServiceError('service_unavailable', failureMessage, { cause });
  }
}

export async function assertHealthy({
  db,
  mediaStore,
}: Dependencies): Promise<void> {
  await Promise.all([
    requireCheck(pingDatabase(db), 'the database is unreachable'),
    requireCheck(
      mediaStore.assertWritable(),
      'the media directory is not writable',
    ),
  ]);
}
