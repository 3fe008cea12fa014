import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** A modal is drawn above the app's root view, so whatever covers that view must hide sheets. */
export const SheetsHiddenContext = createContext(false);

/** Tells the enclosing sheet whether iOS is presenting a nested sheet above it. */
const NestedSheetContext = createContext<((isPresented: boolean) => void) | null>(null);

interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
  /**
   * Called once the sheet has left the screen. iOS cannot present another sheet, a picker or the
   * share sheet, or safely remove the screen, before then.
   */
  onClosed?(): void;
}

/** The app lock can unmount its children at any time, so the parent must hold typed input. */
export function Sheet({ isOpen, onClosed, ...panelProps }: SheetProps): ReactElement {
  const isHidden = useContext(SheetsHiddenContext);
  const notifyParent = useContext(NestedSheetContext);
  // Dismissing a sheet that presents another dismisses only the nested one, and blocks the app.
  const [hasNestedSheet, setHasNestedSheet] = useState(false);
  const wasOpen = useRef(false);
  const notifyClosed = useEffectEvent(() => {
    // Only iOS has a dismissal event, and a hidden sheet has already been dismissed.
    if (Platform.OS !== 'ios' || isHidden) onClosed?.();
  });

  useEffect(() => {
    if (wasOpen.current && !isOpen) notifyClosed();
    wasOpen.current = isOpen;
  }, [isOpen]);

  // A nested sheet that unmounts while presented gets no dismissal event.
  useEffect(() => () => notifyParent?.(false), [notifyParent]);

  function handleDismiss(): void {
    notifyParent?.(false);
    if (!isOpen) onClosed?.();
  }

  return (
    <Modal
      aria-label={panelProps.title}
      visible={(isOpen && !isHidden) || hasNestedSheet}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isHidden ? 'none' : 'fade'}
      onRequestClose={panelProps.onClose}
      onShow={() => Platform.OS === 'ios' && notifyParent?.(true)}
      onDismiss={() => Platform.OS === 'ios' && handleDismiss()}
      style={isHidden && styles.hidden}
    >
      <NestedSheetContext value={setHasNestedSheet}>
        <SheetPanel {...panelProps} />
      </NestedSheetContext>
    </Modal>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
