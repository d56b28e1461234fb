import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '../components/ToastProvider';
import { DeviceContext } from '../context/DeviceContext';
import type { DeviceServices } from '../device/deviceServices';
import { ThemeScope } from '../theme/ThemeScope';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { SessionRoot } from './SessionRoot';

export function SamerollApp({
  device,
  apiUrl,
}: {
  device: DeviceServices;
  apiUrl: string;
}) {
  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeScope>
              <RenderErrorBoundary>
                <ToastProvider>
                  <SessionRoot apiUrl={apiUrl} />
                </ToastProvider>
              </RenderErrorBoundary>
            </ThemeScope>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
}
