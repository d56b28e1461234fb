import type { Boost } from '@sameroll/contracts/boosts';

import type { BoostChange } from '../../../api/posts';
import { formatCount } from '../../../utils/formatCount';
import { formatNameList, getFirstName } from '../../../utils/formatNames';
import { getEmojiName } from './emojiCatalog';

const DEFAULT_EMOJIS = ['❤️', '🔥', '😍', '😂'];

/** The boosts of one emoji. */
export interface BoostGroup {
  emoji: string;
  /** First names, after "You" when the viewer is among them. */
  names: string[];
  isBoosted: boolean;
}

export function applyBoostChange(
  boosts: Boost[],
  userId: string,
  { emoji, isBoosted }: BoostChange,
): Boost[] {
  const otherBoosts = boosts.filter(
    boost => boost.userId !== userId || boost.emoji !== emoji,
  );
  return isBoosted
    ? [...otherBoosts, { emoji, userId, displayName: 'You' }]
    : otherBoosts;
}

function buildGroup(
  emoji: string,
  boosts: Boost[],
  viewerId: string,
): BoostGroup {
  const emojiBoosts = boosts.filter(boost => boost.emoji === emoji);
  const otherNames = emojiBoosts
    .filter(boost => boost.userId !== viewerId)
    .map(getFirstName);
  const isBoosted = otherNames.length < emojiBoosts.length;
  return {
    emoji,
    isBoosted,
    names: isBoosted ? ['You', ...otherNames] : otherNames,
  };
}

/** The default emoji, used or not, then the others in the order of their first boost. */
export function groupBoosts(boosts: Boost[], viewerId: string): BoostGroup[] {
  const emojis = new Set([
    ...DEFAULT_EMOJIS,
    ...boosts.map(boost => boost.emoji),
  ]);
  return [...emojis].map(emoji => buildGroup(emoji, boosts, viewerId));
}

export function hasBoosts(group: BoostGroup): boolean {
  return group.names.length > 0;
}

/** Prefers the viewer's boosts, then other people's. Keeps the order, so that a pressed chip does not move. */
export function selectBarGroups(
  groups: BoostGroup[],
  slotCount: number,
): BoostGroup[] {
  const groupsByPriority = new Set([
    ...groups.filter(group => group.isBoosted),
    ...groups.filter(hasBoosts),
    ...groups,
  ]);
  const selectedGroups = [...groupsByPriority].slice(0, slotCount);
  return groups.filter(group => selectedGroups.includes(group));
}

/** "3 reactions: heart from Sam and Maya, fire from Kenji". */
export function describeBoosts(groups: BoostGroup[]): string {
  const boostCount = groups.flatMap(group => group.names).length;
  const descriptions = groups
    .filter(hasBoosts)
    .map(
      ({ emoji, names }) =>
        `${getEmojiName(emoji)} from ${formatNameList(names)}`,
    );
  return `${formatCount(boostCount, 'reaction')}: ${descriptions.join(', ')}`;
}
