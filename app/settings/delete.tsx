import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DeleteAllForm } from '@/components/backup/DeleteAllForm';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function DeleteAllScreen(): ReactElement {
  const [isDeleted, setIsDeleted] = useState(false);
  if (!isDeleted) return <DeleteAllForm onDeleted={() => setIsDeleted(true)} />;
  return (
    <Screen>
      <EmptyState
        icon="checkmark-outline"
        title="Your log is deleted"
        message="Its visits, photos, providers and reminders have been removed from this phone."
      >
        <Button label="Done" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
