import { router } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';

import { LogTreatmentButton } from '@/components/treatmentForm/LogTreatmentButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { ExportResult, ExportThunk } from '@/state/exportThunks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectAccess, selectTreatmentCount } from '@/state/selectors';

const FAILURE_MESSAGES: Partial<Record<ExportResult, string>> = {
  writeFailed: 'Couldn’t create the file. Check that this phone has free space, then try again.',
  shareFailed: 'Couldn’t open sharing. Please try again.',
};

interface ShareControlProps {
  format: 'PDF' | 'CSV';
  createExport(): ExportThunk;
}

function ShareControl({ format, createExport }: ShareControlProps): ReactElement {
  const dispatch = useAppDispatch();
  // Android rejects concurrent shares, and a second press can arrive before the next render.
  const isRunning = useRef(false);
  const [status, setStatus] = useState<ExportResult | 'pending' | null>(null);
  const errorMessage = status === null || status === 'pending' ? null : FAILURE_MESSAGES[status];

  async function shareFile(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus('pending');
    setStatus(await dispatch(createExport()));
    isRunning.current = false;
  }

  return (
    <>
      {errorMessage && <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />}
      <Button
        label={`Share ${format}`}
        icon="share-outline"
        isBusy={status === 'pending'}
        onPress={shareFile}
      />
    </>
  );
}

interface ExportScreenProps extends ShareControlProps {
  /** Describes the export to a user who cannot make one yet. */
  lockedTitle: string;
  lockedMessage: string;
  children: ReactNode;
}

/** The frame of both export screens: the locked and empty states, and the share button. */
export function ExportScreen({
  format,
  createExport,
  lockedTitle,
  lockedMessage,
  children,
}: ExportScreenProps): ReactElement {
  const canExport = useAppSelector((state) => selectAccess(state).canExport);
  const hasVisits = useAppSelector((state) => selectTreatmentCount(state) > 0);
  const header = <StackHeader title={`Export ${format}`} />;

  if (!canExport) {
    return (
      <Screen header={header}>
        <EmptyState icon="lock-closed-outline" title={lockedTitle} message={lockedMessage}>
          <Button label="See Premium" onPress={() => router.navigate('/paywall')} />
        </EmptyState>
      </Screen>
    );
  }
  if (!hasVisits) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="document-text-outline"
          title="Nothing to export yet"
          message={`Log a visit and your ${format} will be ready here.`}
        >
          <LogTreatmentButton />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<ShareControl format={format} createExport={createExport} />}>
      {children}
    </Screen>
  );
}
