import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { FieldError } from './FieldFrame';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onClose(): void;
  onClosed?(): void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  errorMessage?: string | null;
  children?: ReactNode;
}

/** The one confirmation of the app. The caller closes it after `onConfirm` has succeeded. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  isConfirmDisabled,
  isBusy,
  errorMessage,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            disabled={isConfirmDisabled}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="plain" onPress={sheetProps.onClose} />
        </>
      }
    >
      <Text tone="subtle">{message}</Text>
      {children}
      <FieldError message={errorMessage} />
    </Sheet>
  );
}
