import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { OptionRow } from '../../../components/OptionRow';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { isolateName } from '../../../utils/formatNames';
import { useOwnLimits } from '../../limits/hooks/useOwnLimits';
import { useProfile } from '../../profile/hooks/useProfile';
import { SettingsSection } from './SettingsSection';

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
          ? `${isolateName(pendingParent.displayName)} is waiting for you to confirm`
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

export function FamilySection() {
  const { isTeen } = useProfile();
  return (
    <SettingsSection title="Family">
      {isTeen ? <TeenRow /> : <AdultRow />}
    </SettingsSection>
  );
}
