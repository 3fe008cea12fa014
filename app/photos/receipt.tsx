import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EdgeOnlyBackGesture } from '@/components/photos/EdgeOnlyBackGesture';
import { useDeleteImage } from '@/components/photos/useDeleteImage';
import { ZoomableImage } from '@/components/photos/ZoomableImage';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/engine/format';
import { getProviderName } from '@/engine/visits';
import { useAppSelector } from '@/state/hooks';
import { deleteReceiptImage } from '@/state/photoThunks';
import { selectLocale, selectVisit } from '@/state/selectors';

export default function ReceiptScreen(): ReactElement {
  const visitId = useLocalSearchParams<{ visit: string }>().visit;
  const visit = useAppSelector((state) => selectVisit(state, visitId));
  const locale = useAppSelector(selectLocale);
  const { startDeleting, isDeleting, sheet } = useDeleteImage(
    'receipt',
    deleteReceiptImage(visitId),
  );
  const deleteButton = <IconButton icon="trash-outline" label="Delete" onPress={startDeleting} />;

  if (!visit?.receiptImageUri && !isDeleting) return <NotFoundScreen />;
  return (
    <>
      <EdgeOnlyBackGesture />
      {visit?.receiptImageUri && (
        <Screen header={<StackHeader title="Receipt" action={deleteButton} />}>
          <ZoomableImage path={visit.receiptImageUri} label="Receipt image" />
          <Text variant="caption" tone="subtle" align="center">
            {formatDate(visit.date, locale)} · {getProviderName(visit)}
          </Text>
        </Screen>
      )}
      {sheet}
    </>
  );
}
