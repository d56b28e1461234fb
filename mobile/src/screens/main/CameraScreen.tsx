import { CameraView } from '../../features/camera/components/CameraView';
import { useResumeDraft } from '../../features/camera/hooks/useResumeDraft';
import { ThemeScope } from '../../theme/ThemeScope';

export function CameraScreen() {
  useResumeDraft();
  return (
    <ThemeScope isAlwaysDark>
      <CameraView />
    </ThemeScope>
  );
}
