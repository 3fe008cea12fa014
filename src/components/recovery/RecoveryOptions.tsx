import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { verifyOwner } from '@/components/appLock/verifyOwner';
import { LogSummaryCard } from '@/components/backup/LogSummaryCard';
import { RestoreSheet } from '@/components/backup/RestoreSheet';
import { useRestoreFlow } from '@/components/backup/useRestoreFlow';
import { ConfirmChangeSheet } from '@/components/commit/ConfirmChangeSheet';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useColors } from '@/constants/theme';
import { summarizeLog } from '@/engine/backup/logSummary';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/state/hooks';
import { launchApp } from '@/state/launch';
import { readRecoveryCopy } from '@/state/recoveryCopy';
import { restoreRecoveryCopy, shareUnreadableData, startFresh } from '@/state/recoveryThunks';
import type { LogDocument } from '@/types/document';

const UNLOCK_MESSAGE = 'These options need your face, fingerprint or passcode. Try again.';
const SHARING_MESSAGE =
  'Couldn’t save the data. Check that this phone has free space, then try again.';

export function RecoveryOptions(): ReactElement {
  const dispatch = useAppDispatch();
  const { authenticator, files } = useServices();
  const { accent } = useColors();
  const restoreFlow = useRestoreFlow(() => dispatch(launchApp()));
  const [recoveryCopy, setRecoveryCopy] = useState<LogDocument | null>(null);
  const [openSheet, setOpenSheet] = useState<'recoveryCopy' | 'freshStart' | null>(null);
  const [isSharing, setIsSharing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Android rejects concurrent prompts and shares, and a second tap can precede the next render.
  const isRunning = useRef(false);
  const spinner = <ActivityIndicator aria-label="Working" color={accent} />;

  useEffect(() => {
    readRecoveryCopy(files).then(setRecoveryCopy);
  }, [files]);

  // `appLockEnabled` is in the document that failed to load, so every option assumes that it is on.
  async function runAuthorized(action: () => unknown): Promise<void> {
    if (isRunning.current || restoreFlow.isPicking) return;
    isRunning.current = true;
    try {
      const isAuthorized = await verifyOwner(authenticator);
      setErrorMessage(isAuthorized ? null : UNLOCK_MESSAGE);
      if (isAuthorized) await action();
    } finally {
      isRunning.current = false;
    }
  }

  function closeAndRelaunch(): void {
    setOpenSheet(null);
    dispatch(launchApp());
  }

  async function shareData(): Promise<void> {
    setIsSharing(true);
    if (!(await dispatch(shareUnreadableData()))) setErrorMessage(SHARING_MESSAGE);
    setIsSharing(false);
  }

  return (
    <>
      {errorMessage !== null && (
        <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />
      )}
      <RowGroup>
        {recoveryCopy && (
          <ListRow
            icon="time-outline"
            title="Use the recovery copy"
            subtitle="Kept on this phone after each change"
            onPress={() => runAuthorized(() => setOpenSheet('recoveryCopy'))}
          />
        )}
        <ListRow
          icon="archive-outline"
          title="Restore a backup"
          subtitle="From a file that you saved"
          accessory={restoreFlow.isPicking && spinner}
          onPress={() => runAuthorized(restoreFlow.pickBackup)}
        />
        <ListRow
          icon="share-outline"
          title="Save the unreadable data"
          subtitle="With your photos, before you replace it"
          accessory={isSharing && spinner}
          onPress={() => runAuthorized(shareData)}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title="Start fresh"
          onPress={() => runAuthorized(() => setOpenSheet('freshStart'))}
        />
      </RowGroup>
      {openSheet === 'recoveryCopy' && recoveryCopy && (
        <ConfirmChangeSheet
          title="Use the recovery copy?"
          message="It replaces the log that couldn’t be opened. Your very last change may be missing."
          confirmLabel="Use this copy"
          change={restoreRecoveryCopy(recoveryCopy)}
          onCommitted={closeAndRelaunch}
          onCancelled={() => setOpenSheet(null)}
        >
          <LogSummaryCard title="Recovery copy" summary={summarizeLog(recoveryCopy)} />
        </ConfirmChangeSheet>
      )}
      {openSheet === 'freshStart' && (
        <ConfirmChangeSheet
          isDestructive
          title="Start fresh?"
          message="This deletes the unreadable log, its recovery copy and all its photos. It can’t be undone. Save the unreadable data first if you might need it later."
          confirmLabel="Delete and start fresh"
          change={startFresh()}
          onCommitted={closeAndRelaunch}
          onCancelled={() => setOpenSheet(null)}
        />
      )}
      <RestoreSheet flow={restoreFlow} />
    </>
  );
}
