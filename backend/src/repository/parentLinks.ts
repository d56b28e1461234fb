import type {
  LimitSettings,
  UpdateLimitsInput,
} from '@sameroll/contracts/limits';
import type { UserSummary } from '@sameroll/contracts/users';

import {
  type Database,
  queryPreparedRows,
  queryRows,
  type Transaction,
} from '../db/database';
import { buildUserSummarySql } from './users';

export interface LinkUserIds {
  teenId: string;
  parentId: string;
}

export interface LimitsRow extends LimitSettings {
  /** Since when the settings have been as they are. */
  effectiveAt: string;
  /** From the query's firstEpochMinute on. */
  usedEpochMinutes: number[];
}

export interface ParentLinkRow extends LimitsRow {
  parent: UserSummary;
  teen: UserSummary;
}

const LIMITS_COLUMNS_SQL = `
  time_zone as "timeZone", daily_limit_min as "dailyLimitMin", disabled,
  to_char(quiet_start, 'HH24:MI') as "quietStart", to_char(quiet_end, 'HH24:MI') as "quietEnd",
  coalesce(updated_at, created_at) as "effectiveAt",
  array(
    select epoch_minute from usage_minutes
    where usage_minutes.teen_id = parent_links.teen_id and epoch_minute >= :firstEpochMinute
  ) as "usedEpochMinutes"`;

const FIND_LIMITS = {
  name: 'find_limits',
  sql: `select ${LIMITS_COLUMNS_SQL} from parent_links where teen_id = :teenId`,
};

const USER_ID_COLUMNS = ['teen_id as teenId', 'parent_id as parentId'];

export async function findLimits(
  db: Database,
  teenId: string,
  firstEpochMinute: number,
): Promise<LimitsRow | undefined> {
  const [limits] = await queryPreparedRows<LimitsRow>(db, FIND_LIMITS, {
    teenId,
    firstEpochMinute,
  });
  return limits;
}

/** The links in which userId has role, oldest first. */
export function findParentLinks(
  db: Database,
  role: 'parent' | 'teen',
  userId: string,
  firstEpochMinute: number,
): Promise<ParentLinkRow[]> {
  return queryRows<ParentLinkRow>(
    db,
    `select ${LIMITS_COLUMNS_SQL},
      ${buildUserSummarySql('parent_id')} as parent, ${buildUserSummarySql('teen_id')} as teen
    from parent_links where :userColumn: = :userId
    order by created_at, teen_id`,
    { userColumn: `${role}_id`, userId, firstEpochMinute },
  );
}

export async function findParentId(
  db: Database,
  teenId: string,
): Promise<string | undefined> {
  const [parentId] = await db('parent_links')
    .where({ teen_id: teenId })
    .pluck<string[]>('parent_id');
  return parentId;
}

/** The link starts in the parent's time zone, because the teen controls their own. */
export async function insertParentLink(
  db: Database,
  { teenId, parentId }: LinkUserIds,
  createdAt: Date,
): Promise<void> {
  await db('parent_links').insert({
    teen_id: teenId,
    parent_id: parentId,
    time_zone: db('profiles').where({ id: parentId }).select('time_zone'),
    created_at: createdAt,
  });
}

/** Returns whether the link exists. */
export async function updateLimitsRow(
  db: Database,
  { teenId, parentId }: LinkUserIds,
  changes: UpdateLimitsInput,
  updatedAt: Date,
): Promise<boolean> {
  // Knex skips undefined values.
  const rowCount = await db('parent_links')
    .where({ teen_id: teenId, parent_id: parentId })
    .update({
      time_zone: changes.timeZone,
      daily_limit_min: changes.dailyLimitMin,
      quiet_start: changes.quietStart,
      quiet_end: changes.quietEnd,
      disabled: changes.disabled,
      updated_at: updatedAt,
    });
  return rowCount > 0;
}

/** Blocks changes to the teen's link, and other callers, until the transaction ends. */
export async function lockParentLinkRow(
  transaction: Transaction,
  teenId: string,
): Promise<void> {
  await transaction('parent_links')
    .where({ teen_id: teenId })
    .forUpdate()
    .select('teen_id');
}

export function deleteParentLink(
  db: Database,
  { teenId, parentId }: LinkUserIds,
): Promise<LinkUserIds[]> {
  return db('parent_links')
    .where({ teen_id: teenId, parent_id: parentId })
    .delete<LinkUserIds[]>(USER_ID_COLUMNS);
}

export function deleteLinksOfUser(
  db: Database,
  userId: string,
): Promise<LinkUserIds[]> {
  return db('parent_links')
    .where({ teen_id: userId })
    .orWhere({ parent_id: userId })
    .delete<LinkUserIds[]>(USER_ID_COLUMNS);
}

export function deleteLinksOfTeensBornBefore(
  db: Database,
  birthYear: number,
): Promise<LinkUserIds[]> {
  return db('parent_links')
    .whereIn(
      'teen_id',
      db('profiles').where('birth_year', '<', birthYear).select('id'),
    )
    .delete<LinkUserIds[]>(USER_ID_COLUMNS);
}
