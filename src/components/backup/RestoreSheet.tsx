import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toCalendarDate } from '@/engine/calendarDate';
import { formatCount, formatDate } from '@/engine/format';
import { selectHasRecords } from '@/state/backupSelectors';
import { useAppSelector } from '@/state/hooks';
import type { BackupContents } from '@/state/restoreThunks';
import { selectLocale, selectTreatmentCount } from '@/state/selectors';
import type { RootState } from '@/state/store';

import { RESTORE_FAULT_MESSAGES } from './faultMessages';
import { LogSummaryCard } from './LogSummaryCard';
import { ProgressCard } from './ProgressCard';
import type { RestoreFlow } from './useRestoreFlow';

interface StepView {
  title: string;
  content: ReactNode;
  footer: ReactNode;
}

/** Returns null when the phone holds nothing that a restore would replace. */
function selectReplacementWarning(state: RootState): string | null {
  if (state.load.status === 'failed')
    return 'This replaces the log that couldn’t be opened. It can’t be undone.';
  if (!selectHasRecords(state)) return null;
  const visitCount = selectTreatmentCount(state);
  const detail = visitCount > 0 ? `, including ${formatCount(visitCount, 'visit')}` : '';
  return `This replaces everything in Evenfall on this phone${detail}. It can’t be undone.`;
}

function ContentsView({ contents }: { contents: BackupContents }): ReactElement {
  const locale = useAppSelector(selectLocale);
  const { createdAt, summary, missingImageCount } = contents;
  const date = createdAt && formatDate(toCalendarDate(new Date(createdAt)), locale);
  return (
    <>
      <LogSummaryCard title={date ? `Backup of ${date}` : 'Backup'} summary={summary} />
      {missingImageCount > 0 && (
        <Banner
          tone="fading"
          icon="image-outline"
          title={`${formatCount(missingImageCount, 'image')} left out`}
          message="Missing or damaged in this backup. Everything else is intact."
        />
      )}
    </>
  );
}

function buildStepView(flow: RestoreFlow, warning: string | null): StepView {
  const { step } = flow;
  const cancelButton = <Button label="Cancel" variant="plain" onPress={flow.closeSheet} />;
  switch (step.name) {
    case 'checking':
    case 'restoring':
      return {
        title: step.name === 'checking' ? 'Checking the backup' : 'Restoring',
        content: <ProgressCard progress={flow.progress} />,
        footer: cancelButton,
      };
    case 'confirming':
      return {
        title: 'Restore this backup?',
        content: (
          <>
            {warning !== null && <Text tone="subtle">{warning}</Text>}
            <ContentsView contents={step.contents} />
          </>
        ),
        footer: (
          <>
            <Button
              label={warning === null ? 'Restore' : 'Replace my log'}
              variant={warning === null ? 'primary' : 'destructive'}
              onPress={() => flow.confirmRestore(step.uri)}
            />
            {cancelButton}
          </>
        ),
      };
    case 'restored':
      return {
        title: 'Your log is back',
        content: <ContentsView contents={step.contents} />,
        footer: <Button label="Done" onPress={flow.closeSheet} />,
      };
    case 'refused':
      return {
        title: RESTORE_FAULT_MESSAGES[step.fault].title,
        content: (
          <>
            <Text role="alert" tone="subtle">
              {RESTORE_FAULT_MESSAGES[step.fault].message}
            </Text>
            <Banner
              tone="fresh"
              icon="shield-checkmark-outline"
              message="Nothing on this phone was changed."
            />
          </>
        ),
        footer: (
          <>
            <Button label="Choose a file" onPress={flow.pickAnotherBackup} />
            {cancelButton}
          </>
        ),
      };
  }
}

export function RestoreSheet({ flow }: { flow: RestoreFlow }): ReactElement {
  const { title, content, footer } = buildStepView(flow, useAppSelector(selectReplacementWarning));
  return (
    <Sheet
      isOpen={flow.isOpen}
      title={title}
      footer={footer}
      onClose={flow.closeSheet}
      onClosed={flow.handleSheetClosed}
    >
      {content}
    </Sheet>
  );
}
