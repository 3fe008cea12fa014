import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { useContentStyle } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { formatCount } from '@/engine/format';
import { groupVisitsByYear, type HistoryYear } from '@/engine/history';
import { formatPriceTotal } from '@/engine/totals';
import type { Visit } from '@/engine/visits';
import { useAppSelector } from '@/state/hooks';
import { selectAccess, selectLocale } from '@/state/selectors';

import { VisitCard } from './VisitCard';

type ListItem = HistoryYear | Visit;

function YearHeading({ year, visits }: HistoryYear): ReactElement {
  const locale = useAppSelector(selectLocale);
  const canSeeTotal = useAppSelector((state) => selectAccess(state).insightsWindowDays === null);
  const records = visits.flatMap((visit) => visit.records);
  return (
    <Row wrap justify="space-between" style={styles.heading}>
      <Text role="heading" variant="overline" tone="accent">
        {year}
      </Text>
      <Text variant="caption" tone="subtle">
        {formatCount(visits.length, 'visit')}
        {canSeeTotal && ` · ${formatPriceTotal(records, locale)}`}
      </Text>
    </Row>
  );
}

function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
  return 'year' in item ? <YearHeading {...item} /> : <VisitCard visit={item} />;
}

function getItemKey(item: ListItem): string {
  return 'year' in item ? String(item.year) : item.id;
}

export function VisitList({ visits }: { visits: Visit[] }): ReactElement {
  const items = useMemo(
    () => groupVisitsByYear(visits).flatMap((year) => [year, ...year.visits]),
    [visits],
  );
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={useContentStyle(true)}
    />
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: 2 },
});
