import Ban from 'lucide-react-native/icons/ban';
import BookUser from 'lucide-react-native/icons/book-user';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { OptionRow } from '../../../components/OptionRow';
import { useSheets } from '../../../components/SheetProvider';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { VISIBILITY_OPTIONS } from '../../compose/lib/visibilityOptions';
import { useProfile } from '../../profile/hooks/useProfile';
import { useUpdateProfile } from '../../profile/hooks/useUpdateProfile';
import { DefaultVisibilitySheet } from './DefaultVisibilitySheet';
import { SettingsSection } from './SettingsSection';

export function PrivacySection() {
  const navigation = useRootNavigation();
  const { showSheet } = useSheets();
  const { defaultVisibility, isDiscoverableByPhone, phone } = useProfile();
  const profileUpdate = useUpdateProfile();

  return (
    <SettingsSection title="Privacy">
      <OptionRow
        hasChevron
        icon={Eye}
        title="Default visibility"
        subtitle={VISIBILITY_OPTIONS[defaultVisibility].title}
        onPress={() =>
          showSheet(closeSheet => (
            <DefaultVisibilitySheet onClose={closeSheet} />
          ))
        }
      />
      <OptionRow
        role="switch"
        icon={BookUser}
        title="Let people find me by number"
        subtitle={phone ? undefined : 'Applies once you add a number'}
        isChecked={isDiscoverableByPhone}
        onPress={() =>
          profileUpdate.mutate({
            isDiscoverableByPhone: !isDiscoverableByPhone,
          })
        }
      />
      <OptionRow
        hasChevron
        icon={Ban}
        title="Blocked users"
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <OptionRow
        hasChevron
        icon={ShieldCheck}
        title="Privacy notice"
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </SettingsSection>
  );
}
