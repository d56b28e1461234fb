import type { Dependencies } from '@sameroll/backend/services/dependencies';

import { requireSuccess, type TestClient } from './testClient';

/** The number of SQL statements that the backend runs for one GET of url. */
export async function countQueries(
  { db }: Dependencies,
  client: TestClient,
  url: string,
): Promise<number> {
  let queryCount = 0;
  const countQuery = () => {
    queryCount += 1;
  };
  db.on('query', countQuery);
  await requireSuccess(client.get(url)).finally(() =>
    db.off('query', countQuery),
  );
  return queryCount;
}
