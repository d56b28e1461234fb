import type { Page } from '@sameroll/contracts/common';
import moment from 'moment-timezone';

import { buildSinglePage } from '../utils/pagination';

/** The zones that some country uses, which leaves out obsolete aliases. The app has no time zone database. */
export function listTimeZones(): Page<string> {
  const names = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return buildSinglePage([...new Set(names)].sort());
}
