import type { UpdateLimitsInput } from '@sameroll/contracts/limits';
import {
  calculateLock,
  countMinutesInInterval,
} from '@sameroll/contracts/lock';
import type {
  OwnLimits,
  ParentLink,
  ParentLinkList,
} from '@sameroll/contracts/parents';

import type { Database, Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import { publishEvent } from '../realtime/publishEvent';
import { findPendingUsers } from '../repository/linkRequests';
import {
  deleteLinksOfTeensBornBefore,
  deleteLinksOfUser,
  deleteParentLink,
  findParentLinks,
  type LinkUserIds,
  type ParentLinkRow,
  updateLimitsRow,
} from '../repository/parentLinks';
import { buildSinglePage } from '../utils/pagination';
import { createNotFoundError } from '../utils/serviceError';
import { parseTimeZone } from '../utils/time';
import { getEarliestTeenBirthYear } from './age';
import type { Dependencies } from './dependencies';
import {
  buildDayInterval,
  buildLockSchedule,
  getFirstEpochMinute,
  listLocalDates,
  USAGE_HISTORY_RANGE,
} from './lockSchedule';

// How long the app can enforce the limits without a connection.
const OFFLINE_RANGE = { pastDayCount: 0, futureDayCount: 14 };

function buildParentLink(row: ParentLinkRow, currentTime: Date): ParentLink {
  const { timeZone, usedEpochMinutes } = row;
  const dailyUsage = listLocalDates(
    timeZone,
    currentTime,
    USAGE_HISTORY_RANGE,
  ).map(date => ({
    date,
    minutes: countMinutesInInterval(
      usedEpochMinutes,
      buildDayInterval(timeZone, date),
    ),
  }));
  return {
    parent: row.parent,
    teen: row.teen,
    timeZone,
    dailyLimitMin: row.dailyLimitMin,
    quietStart: row.quietStart,
    quietEnd: row.quietEnd,
    disabled: row.disabled,
    minutesToday: dailyUsage.at(-1)?.minutes ?? 0,
    dailyUsage,
    lock: calculateLock(
      buildLockSchedule(row, currentTime, OFFLINE_RANGE),
      currentTime.getTime(),
    ),
  };
}

function findLinksWithUsage(
  db: Database,
  role: 'parent' | 'teen',
  userId: string,
  currentTime: Date,
): Promise<ParentLinkRow[]> {
  const firstMinute = getFirstEpochMinute(currentTime, USAGE_HISTORY_RANGE);
  return findParentLinks(db, role, userId, firstMinute);
}

export function publishLimitsChanged(
  transaction: Transaction,
  links: LinkUserIds[],
): Promise<void> {
  const userIds = links.flatMap(({ teenId, parentId }) => [teenId, parentId]);
  return publishEvent(transaction, [...new Set(userIds)], {
    type: 'limits.changed',
    payload: {},
  });
}

export async function listParentLinks(
  { db, clock }: Dependencies,
  parentId: string,
): Promise<ParentLinkList> {
  const currentTime = clock.getCurrentTime();
  const [rows, pendingTeens] = await Promise.all([
    findLinksWithUsage(db, 'parent', parentId, currentTime),
    findPendingUsers(db, 'parent', parentId, currentTime),
  ]);
  return {
    ...buildSinglePage(rows.map(row => buildParentLink(row, currentTime))),
    pendingTeens,
  };
}

export async function getOwnLimits(
  { db, clock }: Dependencies,
  userId: string,
): Promise<OwnLimits> {
  const currentTime = clock.getCurrentTime();
  const [[row], [pendingParent = null]] = await Promise.all([
    findLinksWithUsage(db, 'teen', userId, currentTime),
    findPendingUsers(db, 'teen', userId, currentTime),
  ]);
  return {
    serverTime: currentTime.toISOString(),
    link: row ? buildParentLink(row, currentTime) : null,
    schedule: row ? buildLockSchedule(row, currentTime, OFFLINE_RANGE) : null,
    pendingParent,
  };
}

export function updateLimits(
  { db, clock }: Dependencies,
  userIds: LinkUserIds,
  changes: UpdateLimitsInput,
): Promise<void> {
  const timeZone = changes.timeZone && parseTimeZone(changes.timeZone);
  return runTransaction(db, async transaction => {
    const isLinked = await updateLimitsRow(
      transaction,
      userIds,
      { ...changes, timeZone },
      clock.getCurrentTime(),
    );
    if (!isLinked) {
      throw createNotFoundError('link to teen', userIds.teenId);
    }
    await publishLimitsChanged(transaction, [userIds]);
  });
}

export function unlinkTeen(
  { db }: Dependencies,
  userIds: LinkUserIds,
): Promise<void> {
  return runTransaction(db, async transaction => {
    const links = await deleteParentLink(transaction, userIds);
    await publishLimitsChanged(transaction, links);
  });
}

/** Ends the links of an account that is being deleted, whether it is the parent or the teen. */
export async function endLinksOfUser(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const links = await deleteLinksOfUser(transaction, userId);
  await publishLimitsChanged(transaction, links);
}

export function endLinksOfFormerTeens({
  db,
  clock,
}: Dependencies): Promise<void> {
  return runTransaction(db, async transaction => {
    const links = await deleteLinksOfTeensBornBefore(
      transaction,
      getEarliestTeenBirthYear(clock),
    );
    await publishLimitsChanged(transaction, links);
  });
}
