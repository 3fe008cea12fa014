import { useState, type ReactElement } from 'react';

import { useCommit } from '@/components/hooks/useCommit';
import { RowGroup } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/engine/format';
import { UNSPECIFIED_PROVIDER_NAME } from '@/engine/visits';
import { useAppStore } from '@/state/hooks';
import { deleteProvider } from '@/state/providerThunks';
import { selectProviderVisitCount } from '@/state/settingsSelectors';
import type { Provider } from '@/types/records';

interface DeleteProviderRowProps {
  provider: Provider;
  /** Called after the confirmation has left the screen. */
  onDeleted(): void;
}

function getConfirmationText(
  name: string,
  visitCount: number,
): { title: string; message: string; confirmLabel: string } {
  if (visitCount === 0) {
    return {
      title: 'Delete this provider?',
      message: `${name} isn’t on any of your visits. This can’t be undone.`,
      confirmLabel: 'Delete',
    };
  }
  return {
    title: 'This provider is in use',
    message: `${name} is on ${formatCount(visitCount, 'visit')}. To delete this provider, reassign ${visitCount === 1 ? 'it' : 'them'} to “${UNSPECIFIED_PROVIDER_NAME}”. No visit is deleted.`,
    confirmLabel: 'Reassign and delete',
  };
}

export function DeleteProviderRow({ provider, onDeleted }: DeleteProviderRowProps): ReactElement {
  const store = useAppStore();
  const { commit, isPending, errorMessage } = useCommit();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'deleted'>('idle');
  // Read once, so that the wording does not change while the confirmation closes.
  const [visitCount] = useState(() => selectProviderVisitCount(store.getState(), provider.id));

  async function confirmDeletion(): Promise<void> {
    if (await commit(deleteProvider(provider.id))) setStatus('deleted');
  }

  return (
    <>
      <RowGroup>
        <ListRow
          isDestructive
          icon="trash-outline"
          title="Delete provider"
          onPress={() => setStatus('confirming')}
        />
      </RowGroup>
      <ConfirmSheet
        isDestructive
        isOpen={status === 'confirming'}
        isBusy={isPending}
        errorMessage={errorMessage}
        onConfirm={confirmDeletion}
        onClose={() => !isPending && setStatus('idle')}
        onClosed={() => status === 'deleted' && onDeleted()}
        {...getConfirmationText(provider.name, visitCount)}
      />
    </>
  );
}
