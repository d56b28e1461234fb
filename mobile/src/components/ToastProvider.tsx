import {
  createContext,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../context/DeviceContext';
import { RADIUS, SPACING } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { useRequiredContext } from '../utils/useRequiredContext';
import { ThemedText } from './ThemedText';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext<((text: string) => void) | null>(null);

/** Returns a stable function that briefly shows and announces a text. */
export function useShowToast(): (text: string) => void {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { systemSettings } = useDevice();
  // An object, so that showing the same text again restarts the timer.
  const [toast, setToast] = useState<{ text: string } | null>(null);
  const showToast = useCallback((text: string) => setToast({ text }), []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    systemSettings.announceText(toast.text);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [systemSettings, toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { top: insets.top + SPACING.sm }]}>
          <ThemedText
            role="alert"
            variant="label"
            color="background"
            align="center"
          >
            {toast.text}
          </ThemedText>
        </View>
      )}
    </ToastContext>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: SPACING.lg,
      right: SPACING.lg,
      paddingHorizontal: SPACING.lg,
      paddingVertical: 14,
      borderRadius: RADIUS.card,
      backgroundColor: colors.text,
      pointerEvents: 'none',
    },
  });
