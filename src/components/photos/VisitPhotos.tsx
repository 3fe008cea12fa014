import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { RADII, SPACING } from '@/constants/layout';
import { buildVisitPhotos } from '@/engine/photos';
import { buildPhotoRows, choosePair } from '@/engine/photoTimeline';
import type { Visit } from '@/engine/visits';
import { useAppSelector } from '@/state/hooks';
import { selectAccess, selectPhotosByVisitId } from '@/state/selectors';

import { openComparison } from './openComparison';
import { PhotoRow } from './PhotoRow';
import { StoredImage } from './StoredImage';
import { useAddPhoto } from './useAddPhoto';

const MAX_PHOTO_COUNT = 4;

function ReceiptCard({ visitId, path }: { visitId: string; path: string }): ReactElement {
  return (
    <Card
      accessibilityLabel="Receipt"
      onPress={() => router.navigate({ pathname: '/photos/receipt', params: { visit: visitId } })}
      style={styles.receipt}
    >
      <StoredImage path={path} isThumbnail style={styles.receiptImage} />
      <Column fill>
        <Text>Receipt</Text>
        <Text variant="caption" tone="subtle">
          Kept with this visit
        </Text>
      </Column>
      <Icon name="chevron-forward" size={16} tone="subtle" />
    </Card>
  );
}

/** The Photos section of Visit Detail. */
export function VisitPhotos({ visit }: { visit: Visit }): ReactElement {
  const canAddPhotos = useAppSelector((state) => selectAccess(state).canAddPhotos);
  const photosByVisitId = useAppSelector(selectPhotosByVisitId);
  const photos = useMemo(
    () => buildVisitPhotos([visit], photosByVisitId),
    [visit, photosByVisitId],
  );
  const { startAdding, sheet, errorBanner } = useAddPhoto([visit], null);
  const pair = choosePair(photos);
  const addButton = (
    <TextButton
      label="Add photo"
      icon={canAddPhotos ? 'add' : 'lock-closed-outline'}
      onPress={startAdding}
    />
  );

  return (
    <>
      <Section title="Photos" action={photos.length > 0 && addButton}>
        {errorBanner}
        {photos.length === 0 && (
          <RowGroup>
            <ListRow
              icon={canAddPhotos ? 'camera-outline' : 'lock-closed-outline'}
              title="Add photo"
              subtitle="Before and after"
              accessory={!canAddPhotos && <Badge label="Premium" />}
              onPress={startAdding}
            />
          </RowGroup>
        )}
        {buildPhotoRows(photos.slice(0, MAX_PHOTO_COUNT)).map((row) => (
          <PhotoRow key={row.first.id} {...row} />
        ))}
        {photos.length > MAX_PHOTO_COUNT && (
          <TextButton
            label={`See all ${photos.length} photos`}
            onPress={() => router.navigate({ pathname: '/photos', params: { visit: visit.id } })}
          />
        )}
        {pair && (
          <Button
            label="Compare"
            icon="swap-horizontal-outline"
            variant="secondary"
            onPress={() => openComparison(pair)}
          />
        )}
        {visit.receiptImageUri && <ReceiptCard visitId={visit.id} path={visit.receiptImageUri} />}
      </Section>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  receipt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
  },
  receiptImage: { width: 44, height: 52, borderRadius: RADII.tile },
});
