import type { ParentLink } from '@sameroll/contracts/parents';

import type { Palette } from '../../../theme/palettes';

export function formatDailyLimit(dailyLimitMin: number | null): string {
  return dailyLimitMin === null ? 'Off' : `${dailyLimitMin} min`;
}

export function describeUsageStatus({
  dailyLimitMin,
  minutesToday,
  lock,
}: ParentLink): { text: string; color: keyof Palette } {
  if (dailyLimitMin !== null && minutesToday >= dailyLimitMin) {
    return { text: 'Limit reached', color: 'primary' };
  }
  if (lock?.reason === 'quiet_hours_active') {
    return { text: 'Quiet hours now', color: 'primary' };
  }
  return dailyLimitMin === null
    ? { text: 'No limit', color: 'textSecondary' }
    : { text: `${dailyLimitMin - minutesToday} min left`, color: 'success' };
}
