import { router } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { useContentStyle } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { formatDate } from '@/engine/format';
import { listTreatedZoneIds, type VisitPhoto } from '@/engine/photos';
import {
  buildTimelineItems,
  choosePair,
  type PhotoGridRow,
  type PhotoGroup,
} from '@/engine/photoTimeline';
import { formatZoneList } from '@/engine/zones';
import { useAppSelector } from '@/state/hooks';
import { selectLocale } from '@/state/selectors';

import { openComparison } from './openComparison';
import { PhotoRow } from './PhotoRow';

type TimelineItem = PhotoGroup | PhotoGridRow;

const VisitHeading = memo(function VisitHeading({ visit, photos }: PhotoGroup): ReactElement {
  const dateText = formatDate(visit.date, useAppSelector(selectLocale));
  const zoneText = formatZoneList(listTreatedZoneIds(visit));
  const pair = choosePair(photos);
  return (
    <Row wrap style={styles.heading}>
      <Touchable
        aria-label={`Visit on ${dateText}, ${zoneText}`}
        onPress={() => router.navigate(`/visit/${visit.id}`)}
        style={styles.visit}
      >
        <Text variant="section">{dateText}</Text>
        <Text variant="caption" tone="subtle" numberOfLines={2}>
          {zoneText}
        </Text>
      </Touchable>
      {pair && (
        <TextButton
          label="Compare"
          accessibilityLabel={`Compare photos of ${dateText}`}
          icon="swap-horizontal-outline"
          onPress={() => openComparison(pair)}
        />
      )}
    </Row>
  );
});

function renderItem({ item }: ListRenderItemInfo<TimelineItem>): ReactElement {
  return 'visit' in item ? <VisitHeading {...item} /> : <PhotoRow {...item} />;
}

function getItemKey(item: TimelineItem): string {
  return 'visit' in item ? `visit ${item.visit.id}` : `row ${item.first.id}`;
}

interface PhotoTimelineProps {
  photos: readonly VisitPhoto[];
  /** Scrolls with the list. */
  header: ReactElement | null;
}

export function PhotoTimeline({ photos, header }: PhotoTimelineProps): ReactElement {
  const items = useMemo(() => buildTimelineItems(photos), [photos]);
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      ListHeaderComponent={header}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={useContentStyle(false)}
    />
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: 2 },
  visit: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
