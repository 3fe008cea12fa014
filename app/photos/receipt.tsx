import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DeleteImageSheet } from '@/components/photos/DeleteImageSheet';
import { EdgeOnlyBackGesture } from '@/components/photos/EdgeOnlyBackGesture';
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
  const [isDeleting, setIsDeleting] = useState(false);
  const deleteButton = (
    <IconButton icon="trash-outline" label="Delete" onPress={() => setIsDeleting(true)} />
  );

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
      {isDeleting && (
        <DeleteImageSheet
          noun="receipt"
          deleteImage={deleteReceiptImage(visitId)}
          onCancelled={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
