import { useState, type ReactElement } from 'react';

import { ConfirmChangeSheet } from '@/components/commit/ConfirmChangeSheet';
import { RowGroup } from '@/components/ui/Card';
import type { Confirmation } from '@/components/ui/ConfirmSheet';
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

function getConfirmationText(name: string, visitCount: number): Confirmation {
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
  const [isConfirming, setIsConfirming] = useState(false);
  // Read once, so that the wording does not change while the confirmation closes.
  const [visitCount] = useState(() => selectProviderVisitCount(store.getState(), provider.id));

  return (
    <>
      <RowGroup>
        <ListRow
          isDestructive
          icon="trash-outline"
          title="Delete provider"
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmChangeSheet
          isDestructive
          {...getConfirmationText(provider.name, visitCount)}
          change={deleteProvider(provider.id)}
          onCommitted={onDeleted}
          onCancelled={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
