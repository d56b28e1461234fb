import { type Feature, isFeatureDisabled } from '@sameroll/contracts/limits';
import { StyleSheet } from 'react-native';

import { IconBadge } from '../../../components/IconBadge';
import { OptionRow } from '../../../components/OptionRow';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import { toggleItem } from '../../../utils/toggleItem';
import { FEATURE_OPTIONS } from '../lib/featureOptions';

interface FeatureTogglesCardProps {
  teenName: string;
  disabled: Feature[];
  onChange: (disabled: Feature[]) => void;
}

export function FeatureTogglesCard({
  teenName,
  disabled,
  onChange,
}: FeatureTogglesCardProps) {
  return (
    <SurfaceCard hasRows>
      <ThemedText role="heading" variant="strong" style={styles.title}>
        {`${teenName} can use`}
      </ThemedText>
      {FEATURE_OPTIONS.map(({ feature, title, icon }) => {
        const needsDms = feature === 'instants' && disabled.includes('dms');
        return (
          <OptionRow
            key={feature}
            role="switch"
            title={title}
            subtitle={needsDms ? 'Needs direct messages' : undefined}
            leading={<IconBadge icon={icon} size={34} color="primary" />}
            isChecked={!isFeatureDisabled(disabled, feature)}
            isDisabled={needsDms}
            onPress={() => onChange(toggleItem(disabled, feature))}
          />
        );
      })}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  title: { padding: 10, paddingBottom: SPACING.xs },
});
