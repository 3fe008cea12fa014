import { useRef, type ReactElement, type ReactNode } from 'react';

import { useCommit } from '@/components/hooks/useCommit';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { CommitThunk } from '@/state/commit';
import { useAppDispatch } from '@/state/hooks';
import { launchApp } from '@/state/launch';

interface ReplaceLogSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  replaceLog: CommitThunk;
  onClose(): void;
  children?: ReactNode;
}

/** Confirms `replaceLog`, and launches the app once the sheet has left the screen. */
export function ReplaceLogSheet({
  replaceLog,
  onClose,
  ...sheetProps
}: ReplaceLogSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { commit, isPending, errorMessage } = useCommit();
  const isReplaced = useRef(false);

  async function confirmReplacement(): Promise<void> {
    isReplaced.current = await commit(replaceLog);
    if (isReplaced.current) onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isBusy={isPending}
      errorMessage={errorMessage}
      onConfirm={confirmReplacement}
      onClose={() => !isPending && onClose()}
      onClosed={() => isReplaced.current && dispatch(launchApp())}
    />
  );
}
