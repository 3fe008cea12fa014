import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FaceThumbnail } from '@/components/faceMap/FaceThumbnail';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { getUniqueValues } from '@/engine/collections';
import { formatCount, formatDate } from '@/engine/format';
import { formatPriceTotal, getBrandLabel } from '@/engine/totals';
import { getProviderName, type Visit } from '@/engine/visits';
import { formatZoneList } from '@/engine/zones';
import { useAppSelector } from '@/state/hooks';
import { selectIsTouchUp, selectLocale, selectPhotosByVisitId } from '@/state/selectors';

export const VisitCard = memo(function VisitCard({ visit }: { visit: Visit }): ReactElement {
  const locale = useAppSelector(selectLocale);
  const photoCount = useAppSelector((state) => selectPhotosByVisitId(state).get(visit.id)?.length);
  const isTouchUp = useAppSelector((state) => selectIsTouchUp(state, visit.id));
  const zoneIds = visit.records.map((record) => record.zoneId);
  const brands = getUniqueValues(visit.records.map((record) => getBrandLabel(record.product)));
  const priceText = formatPriceTotal(visit.records, locale);
  const accessibilityLabel = [
    formatDate(visit.date, locale),
    getProviderName(visit),
    formatZoneList(zoneIds),
    ...brands,
    priceText,
    isTouchUp && 'Touch-up',
    photoCount && formatCount(photoCount, 'photo'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      accessibilityLabel={accessibilityLabel}
      onPress={() => router.navigate(`/visit/${visit.id}`)}
      style={styles.card}
    >
      <FaceThumbnail zoneIds={zoneIds} />
      <Column fill justify="center">
        <Row wrap justify="space-between" style={styles.heading}>
          <Text variant="rowTitle">{formatDate(visit.date, locale, 'monthDay')}</Text>
          <Text variant="section">{priceText}</Text>
        </Row>
        <Text variant="caption" tone="subtle" numberOfLines={2}>
          {getProviderName(visit)}
        </Text>
        <Row wrap gap="xs" style={styles.badges}>
          {brands.map((brand) => (
            <Badge key={brand} label={brand} />
          ))}
          {isTouchUp && <Badge label="Touch-up" tone="fresh" />}
          {photoCount !== undefined && (
            <Row gap="xs" style={styles.photoCount}>
              <Icon name="images-outline" size={15} tone="subtle" />
              <Text variant="caption" tone="subtle">
                {photoCount}
              </Text>
            </Row>
          )}
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, paddingRight: SPACING.lg },
  heading: { columnGap: SPACING.sm },
  badges: { marginTop: 6 },
  photoCount: { marginLeft: SPACING.xs },
});
