import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldFrame';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { selectHasRecords, selectLogSummary } from '@/state/backupSelectors';
import { deleteAllData, type DeleteAllOutcome } from '@/state/deleteAllThunks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

import { LogCounts } from './LogCounts';

const CONFIRMATION_WORD = 'DELETE';

const FAILURE_MESSAGES: Record<Exclude<DeleteAllOutcome, 'deleted'>, string> = {
  writeFailed: 'Couldn’t save to this phone, so nothing was deleted. Try again.',
  filesRemain: 'Your records are deleted, but some files couldn’t be removed. Try again.',
};

export function DeleteAllForm({ onDeleted }: { onDeleted(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const summary = useAppSelector(selectLogSummary);
  const hasRecords = useAppSelector(selectHasRecords);
  const [confirmation, setConfirmation] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function deleteData(): Promise<void> {
    setIsDeleting(true);
    const outcome = await dispatch(deleteAllData());
    if (outcome === 'deleted') return onDeleted();
    setIsDeleting(false);
    setErrorMessage(FAILURE_MESSAGES[outcome]);
  }

  return (
    <Screen
      header={<StackHeader title="Delete all data" />}
      footer={
        <>
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={confirmation}
            onChangeText={setConfirmation}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
          <FieldError message={errorMessage} />
          <Button
            label="Delete everything"
            variant="destructive"
            disabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
            isBusy={isDeleting}
            onPress={deleteData}
          />
        </>
      }
    >
      <Banner
        tone="fading"
        icon="warning-outline"
        title="This can’t be undone"
        message="Evenfall keeps no other copy of your log."
        action={
          hasRecords
            ? { label: 'Back up first', onPress: () => router.navigate('/settings/backup') }
            : undefined
        }
      />
      <Card>
        <Column gap="sm">
          <Text variant="overline" tone="danger">
            Will be deleted
          </Text>
          <LogCounts summary={summary} />
          <Text variant="caption" tone="subtle">
            With every reminder, the widget’s data, and your own products and durations.
          </Text>
        </Column>
      </Card>
      <RowGroup>
        <ListRow
          icon="settings-outline"
          title="Your settings stay"
          subtitle="So do files that you saved elsewhere."
        />
        <ListRow
          icon="card-outline"
          title="A subscription continues"
          subtitle="Cancel it in your app store account."
        />
      </RowGroup>
    </Screen>
  );
}
