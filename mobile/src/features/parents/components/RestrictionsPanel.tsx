import { isFeatureDisabled } from '@sameroll/contracts/limits';
import type { ParentLink } from '@sameroll/contracts/parents';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';

import { SurfaceCard } from '../../../components/SurfaceCard';
import { UserLine } from '../../../components/UserLine';
import { getFirstName } from '../../../utils/formatNames';
import { FEATURE_OPTIONS } from '../lib/featureOptions';
import { formatDailyLimit } from '../lib/limitText';
import { formatTimeZone } from '../lib/timeZoneNames';
import { PrivacyNote } from './PrivacyNote';
import { ReadOnlyRow } from './ReadOnlyRow';
import { UsageCard } from './UsageCard';

/** Shows a teen everything that their parent sees. */
export function RestrictionsPanel({ link }: { link: ParentLink }) {
  const { parent, quietStart, quietEnd } = link;
  return (
    <>
      <SurfaceCard>
        <UserLine user={parent} subtitle="Sets your limits" />
      </SurfaceCard>
      <UsageCard link={link} />
      <SurfaceCard hasRows>
        <ReadOnlyRow
          icon={Hourglass}
          title="Daily limit"
          value={formatDailyLimit(link.dailyLimitMin)}
        />
        <ReadOnlyRow
          icon={Moon}
          title="Quiet hours"
          value={quietStart ? `${quietStart} to ${quietEnd}` : 'Off'}
        />
        <ReadOnlyRow
          icon={Globe}
          title="Time zone"
          value={formatTimeZone(link.timeZone)}
        />
      </SurfaceCard>
      <SurfaceCard hasRows>
        {FEATURE_OPTIONS.map(({ feature, title, icon }) => (
          <ReadOnlyRow
            key={feature}
            icon={icon}
            title={title}
            value={isFeatureDisabled(link.disabled, feature) ? 'Off' : 'On'}
          />
        ))}
      </SurfaceCard>
      <PrivacyNote
        text={`This is all that ${getFirstName(parent)} sees through the link: no photos, messages or friends.`}
      />
    </>
  );
}
