import { type ReactNode, type Ref, useContext } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SPACING } from '../theme/metrics';
import { FooterHeightContext, useBottomInset } from './ScreenFrame';
import { usePullToRefresh } from './usePullToRefresh';

// Leaves room for the error under the focused field.
const FOCUSED_FIELD_MARGIN = 56;

interface ScrollBodyProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The padded, scrolling body of a ScreenFrame. It keeps the focused field above the keyboard. */
export function ScrollBody({
  ref,
  onRefresh,
  contentStyle,
  children,
}: ScrollBodyProps) {
  const footerHeight = useContext(FooterHeightContext) ?? 0;
  const paddingBottom = useBottomInset() + SPACING.lg;
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
