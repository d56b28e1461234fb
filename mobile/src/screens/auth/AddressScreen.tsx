import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { ThemedText } from '../../components/ThemedText';
import { TitleBar } from '../../components/TitleBar';
import { AddressForm } from '../../features/auth/components/AddressForm';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';

export function AddressScreen({ navigation, route }: ScreenProps<'Address'>) {
  const { method, isParent } = route.params;
  return (
    <ScreenFrame
      header={
        <TitleBar
          dismissButton="back"
          title={method === 'email' ? 'Your e-mail' : 'Your number'}
        />
      }
    >
      <ScrollBody>
        <ThemedText color="textSecondary">
          New here or coming back, we'll send you a code. There's no password to
          remember.
        </ThemedText>
        <AddressForm
          method={method}
          onCodeSent={address =>
            navigation.navigate('Code', { address, isParent })
          }
        />
      </ScrollBody>
    </ScreenFrame>
  );
}
