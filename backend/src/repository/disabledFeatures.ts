import { type Feature, listRequiredFeatures } from '@sameroll/contracts/limits';

import { type Database, queryRows } from '../db/database';

/** True unless a parent has turned the feature off for the SQL expression userId. */
export function buildFeatureEnabledSql(
  userId: string,
  feature: Feature,
): string {
  const requiredFeatures = listRequiredFeatures(feature).join(',');
  return `not exists (
    select from parent_links
    where parent_links.teen_id = ${userId} and parent_links.disabled && '{${requiredFeatures}}'
  )`;
}

/** Returns those userIds whose parent, if any, has not turned feature off. */
export function filterFeatureEnabledIds(
  db: Database,
  userIds: string[],
  feature: Feature,
): Promise<string[]> {
  return db('profiles')
    .whereRaw('id = any(?)', [userIds])
    .whereRaw(buildFeatureEnabledSql('profiles.id', feature))
    .pluck<string[]>('id');
}

export async function isFeatureEnabled(
  db: Database,
  userId: string,
  feature: Feature,
): Promise<boolean> {
  const rows = await queryRows(
    db,
    `select 1 where ${buildFeatureEnabledSql(':userId', feature)}`,
    { userId },
  );
  return rows.length > 0;
}
