import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { FieldError } from './FieldFrame';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  children?: ReactNode;
}

interface ConfirmSheetProps extends Confirmation {
  isOpen: boolean;
  onConfirm(): void;
  onClose(): void;
  onClosed?(): void;
  /** Also prevents closing, which would hide a failure. */
  isBusy?: boolean;
  errorMessage?: string | null;
}

/** The one confirmation of the app. The caller closes it after `onConfirm` has succeeded. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  isDestructive = false,
  isBusy,
  errorMessage,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  function requestClose(): void {
    if (!isBusy) onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={requestClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="plain" onPress={requestClose} />
        </>
      }
    >
      <Text tone="subtle">{message}</Text>
      {children}
      <FieldError message={errorMessage} />
    </Sheet>
  );
}
