import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import {
  describePhoto,
  formatPhotoTiming,
  formatPhotoZone,
  PHOTO_KIND_LABELS,
  type PhotoKind,
  type VisitPhoto,
} from '@/engine/photos';
import { useAppSelector } from '@/state/hooks';
import { selectLocale } from '@/state/selectors';

import { PHOTO_ASPECT_RATIO } from './photoLayout';
import { StoredImage } from './StoredImage';

function KindBadge({ kind }: { kind: PhotoKind }): ReactElement {
  return <Badge label={PHOTO_KIND_LABELS[kind]} tone={kind === 'after' ? 'onAccent' : 'accent'} />;
}

function PhotoTile({ photo }: { photo: VisitPhoto }): ReactElement {
  const locale = useAppSelector(selectLocale);
  return (
    <Touchable
      aria-label={describePhoto(photo, locale)}
      onPress={() => router.navigate(`/photos/${photo.id}`)}
      style={styles.tile}
    >
      <View>
        <StoredImage path={photo.fileUri} style={styles.image} />
        <View style={styles.badge}>
          <KindBadge kind={photo.kind} />
        </View>
      </View>
      <View style={styles.caption}>
        <Text variant="caption">{formatPhotoTiming(photo)}</Text>
        {photo.zoneId && (
          <Text variant="caption" tone="subtle">
            {formatPhotoZone(photo.zoneId)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface PhotoRowProps {
  first: VisitPhoto;
  second?: VisitPhoto;
}

/** One row of the two-column photo grid. */
export const PhotoRow = memo(function PhotoRow({ first, second }: PhotoRowProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <PhotoTile photo={first} />
      {second ? <PhotoTile photo={second} /> : <Column fill />}
    </Row>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 6 },
  image: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: RADII.card },
  badge: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm },
  caption: { paddingHorizontal: 2 },
});
