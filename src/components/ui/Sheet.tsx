import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
} from 'react';
import { Modal, Platform } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** A modal is drawn above the app's root view, so whatever covers that view must hide sheets. */
export const SheetsHiddenContext = createContext(false);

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
  const wasOpen = useRef(false);
  const notifyClosed = useEffectEvent(() => {
    // Only iOS has a dismissal event, and a hidden sheet has already been dismissed.
    if (Platform.OS !== 'ios' || isHidden) onClosed?.();
  });

  useEffect(() => {
    if (wasOpen.current && !isOpen) notifyClosed();
    wasOpen.current = isOpen;
  }, [isOpen]);

  return (
    <Modal
      aria-label={panelProps.title}
      visible={isOpen && !isHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isHidden ? 'none' : 'fade'}
      onRequestClose={panelProps.onClose}
      onDismiss={() => Platform.OS === 'ios' && !isOpen && onClosed?.()}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}
