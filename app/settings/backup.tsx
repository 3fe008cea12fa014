import type { ReactElement } from 'react';

import { BackupSheet } from '@/components/backup/BackupSheet';
import { LastBackupCard } from '@/components/backup/LastBackupCard';
import { RestoreSheet } from '@/components/backup/RestoreSheet';
import { SharedBackupBanner } from '@/components/backup/SharedBackupBanner';
import { useBackupFlow } from '@/components/backup/useBackupFlow';
import { useRestoreFlow } from '@/components/backup/useRestoreFlow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { selectHasRecords } from '@/state/backupSelectors';
import { useAppSelector } from '@/state/hooks';

export default function BackupScreen(): ReactElement {
  const hasRecords = useAppSelector(selectHasRecords);
  const backupFlow = useBackupFlow();
  const restoreFlow = useRestoreFlow();
  const restoreButton = (
    <Button
      label="Restore a backup"
      icon="refresh-outline"
      variant={hasRecords ? 'secondary' : 'primary'}
      isBusy={restoreFlow.isPicking}
      onPress={restoreFlow.pickBackup}
    />
  );

  return (
    <Screen header={<StackHeader title="Back up and restore" />}>
      {hasRecords ? (
        <>
          {backupFlow.errorMessage !== null && (
            <Banner
              tone="danger"
              icon="alert-circle-outline"
              title="Couldn’t back up"
              message={backupFlow.errorMessage}
            />
          )}
          {backupFlow.sharedBackup && <SharedBackupBanner {...backupFlow.sharedBackup} />}
          <LastBackupCard />
          <Button
            label="Back up now"
            icon="archive-outline"
            // iOS cannot present the restore sheet while the backup sheet is open.
            disabled={restoreFlow.isPicking}
            onPress={backupFlow.startBackup}
          />
          {restoreButton}
          <Section title="How it works">
            <RowGroup>
              <ListRow
                icon="cloud-offline-outline"
                title="Cloud backups skip your log"
                subtitle="If this phone is lost, only your backup file can bring it back."
              />
              <ListRow
                icon="document-outline"
                title="One file holds everything"
                subtitle="Visits, photos, receipts and settings. It restores on iPhone and Android."
              />
              <ListRow
                icon="folder-open-outline"
                title="You choose where it goes"
                subtitle="The file has no password, so keep it somewhere private."
              />
            </RowGroup>
          </Section>
        </>
      ) : (
        <EmptyState
          icon="archive-outline"
          title="Nothing to back up yet"
          message="Have a backup from another phone? Restore it to bring back your visits and photos."
        >
          {restoreButton}
        </EmptyState>
      )}
      <BackupSheet flow={backupFlow} />
      <RestoreSheet flow={restoreFlow} />
    </Screen>
  );
}
