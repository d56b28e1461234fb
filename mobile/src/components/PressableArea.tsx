import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useDevice } from '../context/DeviceContext';

export interface PressableAreaProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'disabled'
> {
  /** Read by screen readers. It must contain the control's visible text, for voice control. */
  label: string;
  onPress: () => unknown;
  isDisabled?: boolean;
  /** Disabled but not dimmed, for a control that also shows a result. */
  isReadOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

// React Native tells VoiceOver of radio buttons and checkboxes in this way, but not of tabs.
const TAB_VALUE_TEXT = Platform.select({ ios: 'tab' });

/** The base of every control: a role, a label, pressed and disabled states, and a light haptic. */
export function PressableArea({
  label,
  onPress,
  isDisabled = false,
  isReadOnly = false,
  role = 'button',
  style,
  ...props
}: PressableAreaProps) {
  const { haptics } = useDevice();

  function handlePress() {
    haptics.playFeedback('light');
    onPress();
  }

  return (
    <Pressable
      aria-valuetext={role === 'tab' ? TAB_VALUE_TEXT : undefined}
      {...props}
      role={role}
      aria-label={label}
      disabled={isDisabled || isReadOnly}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
