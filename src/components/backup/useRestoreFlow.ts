import { useRef, useState } from 'react';

import { playSuccessHaptic } from '@/components/ui/haptics';
import type { BackupFault } from '@/engine/backup/backupFault';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/state/hooks';
import { inspectBackup, restoreBackup, type BackupContents } from '@/state/restoreThunks';

import type { ReportedFault } from './faultMessages';
import { useProgress, type Progress } from './useProgress';

export type RestoreStep =
  | { name: 'checking' | 'restoring' }
  | { name: 'confirming'; uri: string; contents: BackupContents }
  | { name: 'restored'; contents: BackupContents }
  | { name: 'refused'; fault: ReportedFault };

export interface RestoreFlow {
  step: RestoreStep;
  progress: Progress | null;
  isOpen: boolean;
  /** True from opening the system picker until the picked file has been checked. */
  isPicking: boolean;
  pickBackup(): Promise<void>;
  confirmRestore(uri: string): Promise<void>;
  /** Closes the sheet, then opens the picker again. */
  pickAnotherBackup(): void;
  /** Cancels a running operation, or else closes the sheet. */
  closeSheet(): void;
  handleSheetClosed(): Promise<void>;
}

/** Drives `RestoreSheet`. `onRestored` is called once the sheet has closed after a restore. */
export function useRestoreFlow(onRestored?: () => void): RestoreFlow {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { progress, startOperation, cancelOperation } = useProgress();
  const [step, setStep] = useState<RestoreStep>({ name: 'checking' });
  const [isOpen, setIsOpen] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const pickedUri = useRef<string>(null);
  const shouldPickAgain = useRef(false);

  function openSheet(nextStep: RestoreStep): void {
    setStep(nextStep);
    setIsOpen(true);
  }

  function handleFault(fault: BackupFault): void {
    if (fault === 'cancelled') setIsOpen(false);
    else setStep({ name: 'refused', fault });
  }

  async function checkBackup(uri: string): Promise<void> {
    pickedUri.current = uri;
    openSheet({ name: 'checking' });
    const result = await dispatch(inspectBackup(uri, startOperation()));
    if (result.ok) setStep({ name: 'confirming', uri, contents: result.value });
    else handleFault(result.fault);
  }

  async function pickBackup(): Promise<void> {
    if (isPicking) return;
    setIsPicking(true);
    try {
      const uri = await files.pickFile();
      if (uri !== null) await checkBackup(uri);
    } catch {
      openSheet({ name: 'refused', fault: 'fileAccessFailed' });
    }
    setIsPicking(false);
  }

  async function confirmRestore(uri: string): Promise<void> {
    setStep({ name: 'restoring' });
    const result = await dispatch(restoreBackup(uri, startOperation()));
    if (!result.ok) return handleFault(result.fault);
    playSuccessHaptic();
    setStep({ name: 'restored', contents: result.value });
  }

  async function handleSheetClosed(): Promise<void> {
    const uri = pickedUri.current;
    pickedUri.current = null;
    // The next launch clears the cache, so a failed deletion needs no message.
    if (uri !== null) await files.deleteCacheFile(uri).catch(() => undefined);
    if (step.name === 'restored') onRestored?.();
    if (!shouldPickAgain.current) return;
    shouldPickAgain.current = false;
    await pickBackup();
  }

  return {
    step,
    progress,
    isOpen,
    isPicking,
    pickBackup,
    confirmRestore,
    pickAnotherBackup() {
      shouldPickAgain.current = true;
      setIsOpen(false);
    },
    closeSheet() {
      if (step.name === 'checking' || step.name === 'restoring') cancelOperation();
      else setIsOpen(false);
    },
    handleSheetClosed,
  };
}
