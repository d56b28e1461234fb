import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';

import { OptionRow } from '../../../components/OptionRow';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { UserLine } from '../../../components/UserLine';
import { RoundButton } from '../../../components/RoundButton';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { SPACING } from '../../../theme/metrics';
import { useAuthMethods } from '../../auth/hooks/useAuthMethods';
import { useProfile } from '../../profile/hooks/useProfile';

export function ProfileSection() {
  const navigation = useRootNavigation();
  const profile = useProfile();
  const canVerifyPhone = useAuthMethods().phone;

  return (
    <SurfaceCard hasRows>
      <View style={styles.identity}>
        <UserLine user={profile}>
          <RoundButton
            icon={Pencil}
            label="Edit display name"
            onPress={() => navigation.navigate('DisplayName')}
          />
        </UserLine>
      </View>
      <OptionRow
        hasChevron
        icon={Mail}
        title="E-mail"
        subtitle={profile.email ?? 'Add a second way to sign in'}
        onPress={() =>
          navigation.navigate('ChangeAddress', { method: 'email' })
        }
      />
      {(canVerifyPhone || profile.phone !== null) && (
        <OptionRow
          hasChevron
          icon={Smartphone}
          title="Phone"
          subtitle={profile.phone ?? 'Add a second way to sign in'}
          onPress={() =>
            navigation.navigate('ChangeAddress', { method: 'phone' })
          }
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  identity: { padding: SPACING.sm },
});
