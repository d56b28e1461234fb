import type { ParentLink } from '@sameroll/contracts/parents';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionRow } from '../../../components/OptionRow';
import { SurfaceCard } from '../../../components/SurfaceCard';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { getFirstName } from '../../../utils/formatNames';
import { useEditableLink } from '../hooks/useEditableLink';
import { formatTimeZone } from '../lib/timeZoneNames';
import { DailyLimitSlider } from './DailyLimitSlider';
import { FeatureTogglesCard } from './FeatureTogglesCard';
import { PrivacyNote } from './PrivacyNote';
import { QuietHoursControl } from './QuietHoursControl';
import { TimeZoneSheet } from './TimeZoneSheet';
import { UsageCard } from './UsageCard';

export function TeenLimitsEditor({ savedLink }: { savedLink: ParentLink }) {
  const styles = useStyles(buildStyles);
  const { link, updateLimits } = useEditableLink(savedLink);
  const [isPickingTimeZone, setIsPickingTimeZone] = useState(false);

  return (
    <>
      <UsageCard link={link} />
      <SurfaceCard hasRows>
        <DailyLimitSlider
          dailyLimitMin={link.dailyLimitMin}
          onChange={dailyLimitMin => updateLimits({ dailyLimitMin })}
        />
        <View style={styles.divider} />
        <QuietHoursControl quietHours={link} onChange={updateLimits} />
      </SurfaceCard>
      <FeatureTogglesCard
        teenName={getFirstName(link.teen)}
        disabled={link.disabled}
        onChange={disabled => updateLimits({ disabled })}
      />
      <SurfaceCard hasRows>
        <OptionRow
          hasChevron
          icon={Globe}
          title="Time zone"
          subtitle={`Days and quiet hours follow ${formatTimeZone(link.timeZone)} time`}
          onPress={() => setIsPickingTimeZone(true)}
        />
      </SurfaceCard>
      <PrivacyNote text="You see time totals, never photos or messages." />
      {isPickingTimeZone && (
        <TimeZoneSheet
          timeZone={link.timeZone}
          onSelect={timeZone => updateLimits({ timeZone })}
          onClose={() => setIsPickingTimeZone(false)}
        />
      )}
    </>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    divider: {
      height: 1,
      marginHorizontal: 10,
      backgroundColor: colors.outline,
    },
  });
