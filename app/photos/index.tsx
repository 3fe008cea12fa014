import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyPhotos } from '@/components/photos/EmptyPhotos';
import { openComparison } from '@/components/photos/openComparison';
import { PhotoFilters } from '@/components/photos/PhotoFilters';
import { PhotoTimeline } from '@/components/photos/PhotoTimeline';
import { useAddPhoto } from '@/components/photos/useAddPhoto';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenFrame } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stacks';
import { SPACING } from '@/constants/layout';
import {
  chooseLongestPair,
  filterPhotos,
  filterPhotoVisits,
  type PhotoFilter,
} from '@/engine/photoTimeline';
import { isZoneId } from '@/engine/zones';
import { useAppSelector } from '@/state/hooks';
import { selectVisitPhotos } from '@/state/photoSelectors';
import { selectAccess, selectVisit, selectVisits } from '@/state/selectors';

function FilteredPhotos({ initialFilter }: { initialFilter: PhotoFilter }): ReactElement {
  const canAddPhotos = useAppSelector((state) => selectAccess(state).canAddPhotos);
  const allPhotos = useAppSelector(selectVisitPhotos);
  const allVisits = useAppSelector(selectVisits);
  const [filter, setFilter] = useState(initialFilter);
  const photos = useMemo(() => filterPhotos(allPhotos, filter), [allPhotos, filter]);
  const visits = useMemo(() => filterPhotoVisits(allVisits, filter), [allVisits, filter]);
  const { startAdding, sheet, errorBanner } = useAddPhoto(visits, filter.zoneId);
  const longestPair = filter.zoneId && chooseLongestPair(photos);

  const addButton = <IconButton icon="add" label="Add photo" onPress={startAdding} />;
  const header = (
    <>
      <StackHeader title="Photos" action={photos.length > 0 && visits.length > 0 && addButton} />
      {allPhotos.length > 0 && (
        <PhotoFilters filter={filter} matchCount={photos.length} onChange={setFilter} />
      )}
      {errorBanner && <Column style={styles.error}>{errorBanner}</Column>}
    </>
  );
  const listHeader = (
    <Column gap="md">
      {!canAddPhotos && (
        <Banner
          icon="lock-closed-outline"
          message="Your photos are still yours to view, compare and delete. Adding more needs Premium."
          action={{ label: 'See Premium', onPress: startAdding }}
        />
      )}
      {longestPair && (
        <Button
          label="Compare first and latest"
          variant="secondary"
          onPress={() => openComparison(longestPair)}
        />
      )}
    </Column>
  );

  return (
    <>
      {photos.length > 0 ? (
        <ScreenFrame header={header}>
          <PhotoTimeline
            key={`${filter.visitId} ${filter.zoneId}`}
            photos={photos}
            header={longestPair || !canAddPhotos ? listHeader : null}
          />
        </ScreenFrame>
      ) : (
        <Screen header={header}>
          <EmptyPhotos hasVisit={visits.length > 0} onAdd={startAdding} />
        </Screen>
      )}
      {sheet}
    </>
  );
}

export default function PhotosScreen(): ReactElement {
  const { visit = null, zone = null } = useLocalSearchParams<{ visit?: string; zone?: string }>();
  const isVisitValid = useAppSelector(
    (state) => visit === null || selectVisit(state, visit) !== undefined,
  );
  if (!isVisitValid || (zone !== null && !isZoneId(zone))) return <NotFoundScreen />;
  return <FilteredPhotos initialFilter={{ visitId: visit, zoneId: zone }} />;
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
