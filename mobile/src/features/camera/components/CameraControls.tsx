import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconGlyph } from '../../../components/Icon';
import {
  PressableArea,
  type PressableAreaProps,
} from '../../../components/PressableArea';
import { ThemedText } from '../../../components/ThemedText';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useActiveTheme } from '../../../theme/ThemeScope';
import { useStyles } from '../../../theme/useStyles';
import type { CameraSession } from '../hooks/useCameraSession';

const SHUTTER_SIZE = 90;

export interface CameraControlsProps {
  session: CameraSession;
  isCapturing: boolean;
  onCapture: () => void;
}

export function CameraControls({
  session,
  isCapturing,
  onCapture,
}: CameraControlsProps) {
  const styles = useStyles(buildStyles);
  const { colors } = useActiveTheme();
  const flashTitle = session.isFlashOn ? 'Flash on' : 'Flash off';
  const isRear = session.position === 'back';

  return (
    <View style={styles.row}>
      <CameraToggle
        icon={session.isFlashOn ? Zap : ZapOff}
        title={flashTitle}
        label={flashTitle}
        isHighlighted={session.isFlashOn}
        isDisabled={!session.hasFlash}
        onPress={session.toggleFlash}
      />
      <PressableArea
        label="Take photo"
        isDisabled={!session.canCapture || isCapturing}
        onPress={onCapture}
      >
        <Svg
          aria-hidden
          width={SHUTTER_SIZE}
          height={SHUTTER_SIZE}
          viewBox="-45 -45 90 90"
          fill="none"
        >
          <Circle
            r={43}
            stroke={colors.textSecondary}
            strokeWidth={3}
            strokeDasharray="1 3.503"
          />
          <Circle r={37} stroke={colors.text} strokeWidth={3.5} />
          <Circle r={31.5} fill={colors.primary} />
        </Svg>
      </PressableArea>
      <CameraToggle
        icon={SwitchCamera}
        title={isRear ? 'Rear' : 'Front'}
        label={
          isRear
            ? 'Rear camera, switch to front'
            : 'Front camera, switch to rear'
        }
        isDisabled={session.permission !== 'granted' || isCapturing}
        onPress={session.switchPosition}
      />
    </View>
  );
}

interface CameraToggleProps extends PressableAreaProps {
  icon: IconGlyph;
  title: string;
  isHighlighted?: boolean;
}

function CameraToggle({
  icon,
  title,
  isHighlighted,
  ...props
}: CameraToggleProps) {
  const styles = useStyles(buildStyles);
  return (
    <PressableArea {...props} style={styles.toggle}>
      <View style={[styles.toggleCircle, isHighlighted && styles.highlighted]}>
        <Icon
          glyph={icon}
          size={23}
          color={isHighlighted ? 'primary' : 'text'}
          isFilled={isHighlighted}
        />
      </View>
      <ThemedText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.toggleTitle}
      >
        {title}
      </ThemedText>
    </PressableArea>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      justifyContent: 'space-around',
      paddingTop: SPACING.xs,
    },
    toggle: {
      width: 84,
      alignItems: 'center',
      gap: SPACING.xs,
      paddingTop: 18,
    },
    toggleCircle: {
      padding: 14,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    highlighted: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    toggleTitle: { fontWeight: '600' },
  });
