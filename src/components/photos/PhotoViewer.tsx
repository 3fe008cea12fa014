import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/engine/format';
import {
  describePhoto,
  formatPhotoTiming,
  formatPhotoZone,
  getPhotoDate,
  PHOTO_KIND_LABELS,
  type VisitPhoto,
} from '@/engine/photos';
import { choosePair, filterPhotos } from '@/engine/photoTimeline';
import { useAppSelector } from '@/state/hooks';
import { selectVisitPhotos } from '@/state/photoSelectors';
import { selectLocale } from '@/state/selectors';

import { EditPhotoSheet } from './EditPhotoSheet';
import { openComparison } from './openComparison';
import { PhotoStrip } from './PhotoStrip';
import { ZoomableImage } from './ZoomableImage';

interface PhotoViewerProps {
  photo: VisitPhoto;
  /** Called with another photo of the same visit. */
  onSelect(photo: VisitPhoto): void;
  onDelete(): void;
}

export function PhotoViewer({ photo, onSelect, onDelete }: PhotoViewerProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  const photos = useAppSelector(selectVisitPhotos);
  const [isEditing, setIsEditing] = useState(false);
  const visitPhotos = filterPhotos(photos, { visitId: photo.treatmentId, zoneId: null });
  const pair = choosePair(visitPhotos.length > 1 ? visitPhotos : photos, photo);

  function selectAdjacentPhoto(step: number): void {
    const adjacentPhoto = visitPhotos[visitPhotos.indexOf(photo) + step];
    if (adjacentPhoto) onSelect(adjacentPhoto);
  }

  return (
    <Screen
      header={
        <StackHeader
          title={PHOTO_KIND_LABELS[photo.kind]}
          action={<IconButton icon="trash-outline" label="Delete" onPress={onDelete} />}
        />
      }
      footer={
        <Row wrap gap="sm">
          <Button
            label="Edit"
            icon="pricetag-outline"
            variant="secondary"
            onPress={() => setIsEditing(true)}
            style={styles.button}
          />
          {pair && (
            <Button
              label="Compare"
              icon="swap-horizontal-outline"
              onPress={() => openComparison(pair)}
              style={styles.button}
            />
          )}
        </Row>
      }
    >
      <ZoomableImage
        key={photo.id}
        path={photo.fileUri}
        label={describePhoto(photo, locale)}
        onSwipe={selectAdjacentPhoto}
      />
      <Column align="center">
        <Text variant="section" align="center">
          {formatDate(getPhotoDate(photo), locale, 'long')}
        </Text>
        <Text variant="caption" tone="subtle" align="center">
          {formatPhotoTiming(photo)} · {formatPhotoZone(photo.zoneId)}
        </Text>
      </Column>
      {visitPhotos.length > 1 && (
        <PhotoStrip
          label="Photos of this visit"
          photos={visitPhotos}
          selectedId={photo.id}
          onSelect={onSelect}
        />
      )}
      {isEditing && <EditPhotoSheet photo={photo} onClosed={() => setIsEditing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
