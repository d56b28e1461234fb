import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { OptionRow } from '../../../components/OptionRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { useOwnLimits } from '../../limits/hooks/useOwnLimits';
import { useProfile } from '../../profile/hooks/useProfile';

function TeenRow() {
  const navigation = useRootNavigation();
  const { link, pendingParent } = useOwnLimits().data ?? {};
  const row = link
    ? {
        icon: Hourglass,
        title: 'Restrictions',
        subtitle: `Set by ${link.parent.displayName}`,
      }
    : {
        icon: HeartHandshake,
        title: 'Link a parent',
        subtitle: pendingParent
          ? `${pendingParent.displayName} is waiting for you to confirm`
          : 'They see your time, never your photos',
      };
  return (
    <OptionRow
      {...row}
      hasChevron
      onPress={() => navigation.navigate('Restrictions')}
    />
  );
}

function AdultRow() {
  const navigation = useRootNavigation();
  return (
    <OptionRow
      hasChevron
      icon={HeartHandshake}
      title="I'm a parent"
      subtitle="Open Parent mode"
      onPress={() =>
        navigation.navigate('ParentHome', undefined, { pop: true })
      }
    />
  );
}

export function FamilySettingsSection() {
  const { isTeen } = useProfile();
  return (
    <>
      <SectionLabel title="Family" />
      <SurfaceCard hasRows>{isTeen ? <TeenRow /> : <AdultRow />}</SurfaceCard>
    </>
  );
}
