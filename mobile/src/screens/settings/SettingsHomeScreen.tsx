import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { TitleBar } from '../../components/TitleBar';
import { AccountSection } from '../../features/settings/components/AccountSection';
import { AppSection } from '../../features/settings/components/AppSection';
import { FamilySection } from '../../features/settings/components/FamilySection';
import { PrivacySection } from '../../features/settings/components/PrivacySection';
import { ProfileSection } from '../../features/settings/components/ProfileSection';

export function SettingsHomeScreen() {
  return (
    <ScreenFrame header={<TitleBar dismissButton="back" title="Settings" />}>
      <ScrollBody>
        <ProfileSection />
        <PrivacySection />
        <AppSection />
        <FamilySection />
        <AccountSection />
      </ScrollBody>
    </ScreenFrame>
  );
}
