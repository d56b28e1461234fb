import { CameraView } from '../../features/camera/components/CameraView';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { ThemeScope } from '../../theme/ThemeScope';

/** The camera, opened from an album, a chat or a workout. */
export function CaptureScreen({ route }: ScreenProps<'Capture'>) {
  return (
    <ThemeScope isAlwaysDark>
      <CameraView destination={route.params.destination} />
    </ThemeScope>
  );
}
