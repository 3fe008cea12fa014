import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SelectChip } from '@/components/ui/SelectChip';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { getUniqueValues } from '@/engine/collections';
import { formatCount, formatDate } from '@/engine/format';
import type { PhotoFilter } from '@/engine/photoTimeline';
import { getZone, isZoneId } from '@/engine/zones';
import { useAppSelector } from '@/state/hooks';
import { selectPhotoZoneIds } from '@/state/photoSelectors';
import { selectLocale, selectVisit } from '@/state/selectors';

const ALL = 'all';

interface PhotoFiltersProps {
  filter: PhotoFilter;
  matchCount: number;
  onChange(filter: PhotoFilter): void;
}

export function PhotoFilters({ filter, matchCount, onChange }: PhotoFiltersProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  const visit = useAppSelector((state) => filter.visitId && selectVisit(state, filter.visitId));
  const zoneOptions = getUniqueValues([
    null,
    ...useAppSelector(selectPhotoZoneIds),
    filter.zoneId,
  ]).map((zoneId) => ({
    value: zoneId ?? ALL,
    label: zoneId ? getZone(zoneId).label : 'All zones',
  }));

  return (
    <Row wrap style={styles.filters}>
      {visit && (
        <SelectChip
          label="Visit"
          isActive
          options={[
            { value: ALL, label: 'All visits' },
            { value: visit.id, label: formatDate(visit.date, locale) },
          ]}
          value={visit.id}
          onChange={() => onChange({ ...filter, visitId: null })}
        />
      )}
      <SelectChip
        label="Show zone"
        isActive={filter.zoneId !== null}
        options={zoneOptions}
        value={filter.zoneId ?? ALL}
        onChange={(value) => onChange({ ...filter, zoneId: isZoneId(value) ? value : null })}
      />
      <Text variant="caption" tone="subtle" style={styles.count}>
        {formatCount(matchCount, 'photo')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  filters: { columnGap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
  count: { marginLeft: 'auto' },
});
