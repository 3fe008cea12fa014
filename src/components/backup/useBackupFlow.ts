import { useRef, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { createBackup, shareBackup, type CreatedBackup } from '@/state/backupThunks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/selectors';

import { getBackupFailureMessage } from './faultMessages';
import { useProgress, type Progress } from './useProgress';

const SHARING_FAILURE_MESSAGE =
  'The share sheet didn’t open, so the backup wasn’t saved. Try again.';

export interface SharedBackup {
  createdAt: string;
  previousBackupAt: string | null;
}

export interface BackupFlow {
  /** Null while the file is being written. */
  backup: CreatedBackup | null;
  progress: Progress | null;
  isOpen: boolean;
  errorMessage: string | null;
  /** Set once the share sheet has closed, which does not show whether the user saved the file. */
  sharedBackup: SharedBackup | null;
  startBackup(): Promise<void>;
  /** Closes the sheet, then opens the share sheet. */
  saveBackup(): void;
  closeSheet(): void;
  handleSheetClosed(): Promise<void>;
}

/** Drives `BackupSheet`. Sharing waits for a tap, so it cannot open above the lock screen. */
export function useBackupFlow(): BackupFlow {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { progress, startOperation, cancelOperation } = useProgress();
  const [backup, setBackup] = useState<CreatedBackup | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [sharedBackup, setSharedBackup] = useState<SharedBackup | null>(null);
  const { lastBackupAt } = useAppSelector(selectSettings);
  const shouldShare = useRef(false);

  return {
    backup,
    progress,
    isOpen,
    errorMessage,
    sharedBackup,
    async startBackup() {
      if (isOpen) return;
      setSharedBackup(null);
      setBackup(null);
      setErrorMessage(null);
      setIsOpen(true);
      const result = await dispatch(createBackup(startOperation()));
      if (result.ok) return setBackup(result.value);
      if (result.fault !== 'cancelled') setErrorMessage(getBackupFailureMessage(result.fault));
      setIsOpen(false);
    },
    saveBackup() {
      shouldShare.current = true;
      setIsOpen(false);
    },
    closeSheet() {
      if (backup === null) cancelOperation();
      else setIsOpen(false);
    },
    async handleSheetClosed() {
      if (backup === null) return;
      // The next launch clears the cache, so a failed deletion needs no message.
      if (!shouldShare.current) return files.deleteCacheFile(backup.uri).catch(() => undefined);
      shouldShare.current = false;
      if (await dispatch(shareBackup(backup))) {
        setSharedBackup({ createdAt: backup.createdAt, previousBackupAt: lastBackupAt });
      } else {
        setErrorMessage(SHARING_FAILURE_MESSAGE);
      }
    },
  };
}
