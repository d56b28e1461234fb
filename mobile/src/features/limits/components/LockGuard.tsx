import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetProvider } from '../../../components/SheetProvider';
import { LockContext } from '../lib/LimitsContext';
import { LockedView } from './LockedView';

/** Covers a screen while the app is locked. The screen stays mounted, so its photo and typed text are there afterwards. */
export function LockGuard({ children }: { children: ReactNode }) {
  const lock = useContext(LockContext);
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={lock !== null}
        collapsable={false}
        style={[styles.fill, lock && styles.hidden]}
      >
        {/* A host of its own hides the screen's sheets with it. The root host would show them above LockedView. */}
        <SheetProvider>{children}</SheetProvider>
      </View>
      {lock && (
        <View style={StyleSheet.absoluteFill}>
          <LockedView lock={lock} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
