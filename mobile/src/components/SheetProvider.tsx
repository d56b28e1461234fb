import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  Fragment,
  type ReactNode,
  useMemo,
  useReducer,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { generateId } from '../utils/generateId';
import { toggleItem } from '../utils/toggleItem';
import { useRequiredContext } from '../utils/useRequiredContext';
import { type Confirmation, ConfirmationSheet } from './ConfirmationSheet';
import { type Menu, MenuSheet } from './MenuSheet';
import { SheetStackContext } from './SheetContext';

interface SheetActions {
  /** Shows a ModalSheet that outlives its caller, such as a list row. It replaces the one shown before. */
  showSheet: (renderSheet: (closeSheet: () => void) => ReactNode) => void;
  showMenu: (menu: Menu) => void;
  showConfirmation: (confirmation: Confirmation) => void;
  closeSheet: () => void;
}

const SheetActionsContext = createContext<SheetActions | null>(null);

export function useSheets(): SheetActions {
  return useRequiredContext(SheetActionsContext, 'SheetActionsContext');
}

/** Hosts sheets above children, and hides children from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openSheetIds, toggleSheetId] = useReducer(toggleItem<string>, []);
  const sheetStack = useMemo(
    () => ({ openSheetIds, toggleSheetId }),
    [openSheetIds],
  );
  const [sheet, setSheet] = useState<ReactNode>(null);

  const actions = useMemo<SheetActions>(() => {
    const closeSheet = () => setSheet(null);
    const replaceSheet = (element: ReactNode) =>
      setSheet(<Fragment key={generateId()}>{element}</Fragment>);
    return {
      showSheet: renderSheet => replaceSheet(renderSheet(closeSheet)),
      showMenu: menu =>
        replaceSheet(<MenuSheet {...menu} onClose={closeSheet} />),
      showConfirmation: confirmation =>
        replaceSheet(
          <ConfirmationSheet {...confirmation} onClose={closeSheet} />,
        ),
      closeSheet,
    };
  }, []);

  return (
    <SheetActionsContext value={actions}>
      <SheetStackContext value={sheetStack}>
        <BottomSheetModalProvider>
          <View
            aria-hidden={openSheetIds.length > 0}
            collapsable={false}
            style={styles.content}
          >
            {children}
          </View>
          {sheet}
        </BottomSheetModalProvider>
      </SheetStackContext>
    </SheetActionsContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
