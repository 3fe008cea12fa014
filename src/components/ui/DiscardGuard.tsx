import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before any navigation removes the screen, including Android's Back and iOS's swipe. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null && !isConfirmed}
      isDestructive
      title="Discard changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => setIsConfirmed(true)}
      onClose={() => setBlockedAction(null)}
      onClosed={() => isConfirmed && blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
