import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
} from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice, useDisplayPreferences } from '../context/DeviceContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { ThemeScope, useActiveTheme } from '../theme/ThemeScope';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { useRequiredContext } from '../utils/useRequiredContext';
import { RoundButton } from './RoundButton';
import { IsInSheetContext, SheetStackContext } from './SheetContext';
import { ThemedText } from './ThemedText';

const TALL_SNAP_POINTS = ['90%'];
// Without a threshold per axis, the sheet's drag cancels horizontal scrolling in its content on Android.
const DRAG_THRESHOLDS: [number, number] = [-8, 8];

interface ModalSheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** A tall sheet has a fixed height, and children bring their own BottomSheetFlatList. Otherwise it fits and scrolls its children. */
  isTall?: boolean;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/** The library's own background and handle are focusable by screen readers, and do nothing there. */
function SheetBackground({ style }: ViewProps) {
  return <View style={style} />;
}

/** A bottom sheet that is open while it is mounted. Its children render at the root, outside the screen's navigator. */
export function ModalSheet({
  title,
  onClose,
  isTall = false,
  children,
}: ModalSheetProps) {
  const styles = useStyles(buildStyles);
  const { isDark } = useActiveTheme();
  const insets = useSafeAreaInsets();
  const { isReducedMotion } = useDisplayPreferences();
  const { backButton } = useDevice();
  const { openSheetIds, toggleSheetId } = useRequiredContext(
    SheetStackContext,
    'SheetStackContext',
  );
  const sheetId = useId();
  const isCovered = openSheetIds.slice(0, -1).includes(sheetId);
  const sheetRef = useRef<BottomSheetModal>(null);

  const screenNavigation = useContext(NavigationContext);

  const handleBackPress = useEffectEvent(() => {
    // The sheet stays open while another screen covers its own.
    if (screenNavigation?.isFocused() === false) {
      return false;
    }
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
    toggleSheetId(sheetId);
    const unsubscribeFromBack = backButton.subscribe(() => handleBackPress());
    return () => {
      toggleSheetId(sheetId);
      unsubscribeFromBack();
    };
  }, [backButton, sheetId, toggleSheetId]);

  function handleDismiss() {
    // The library also reports the closing animation that follows an unmount.
    if (sheetRef.current) {
      onClose();
    }
  }

  const contentStyle = [
    styles.content,
    { paddingBottom: insets.bottom + SPACING.md },
  ];
  const content = (
    <ThemeScope isAlwaysDark={isDark}>
      <View style={styles.handle} />
      <View style={styles.header}>
        <ThemedText
          role="heading"
          variant="title"
          align="left"
          numberOfLines={3}
          style={styles.fill}
        >
          {title}
        </ThemedText>
        <RoundButton icon={X} label="Close" variant="plain" onPress={onClose} />
      </View>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </ThemeScope>
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      // Reanimated reads the system setting only when the app starts.
      overrideReduceMotion={isReducedMotion ? ReduceMotion.Always : undefined}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top}
      activeOffsetY={DRAG_THRESHOLDS}
      failOffsetX={DRAG_THRESHOLDS}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      handleComponent={null}
      onDismiss={handleDismiss}
    >
      {isTall ? (
        <View
          aria-hidden={isCovered}
          onAccessibilityEscape={onClose}
          style={[styles.fill, contentStyle]}
        >
          {content}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            aria-hidden={isCovered}
            onAccessibilityEscape={onClose}
            style={contentStyle}
          >
            {content}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    background: {
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    content: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.sm,
    },
    handle: {
      width: 40,
      height: 4,
      alignSelf: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.outline,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingLeft: SPACING.xs,
    },
    fill: { flex: 1 },
  });
