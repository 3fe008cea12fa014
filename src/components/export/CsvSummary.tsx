import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card, RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { sumBy } from '@/engine/collections';
import { getCsvFileName } from '@/engine/export/exportFiles';
import { formatCount, formatDate } from '@/engine/format';
import { useAppSelector } from '@/state/hooks';
import { selectLocale, selectToday, selectVisits } from '@/state/selectors';

export function CsvSummary(): ReactElement {
  const visits = useAppSelector(selectVisits);
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);
  const rowCount = sumBy(visits, (visit) => visit.records.length);
  const firstDate = visits[visits.length - 1]?.date ?? today;
  return (
    <>
      <Card style={styles.card}>
        <Text variant="overline" tone="accent">
          Your whole log
        </Text>
        <Text variant="figure">{formatCount(visits.length, 'visit')}</Text>
        <Text tone="subtle">
          A spreadsheet of {formatCount(rowCount, 'row')}, one for each zone treated since{' '}
          {formatDate(firstDate, locale)}.
        </Text>
        <Text variant="captionStrong" tone="accent" style={styles.fileName}>
          {getCsvFileName(today)}
        </Text>
      </Card>
      <Section title="In each row">
        <RowGroup>
          <ListRow
            icon="calendar-outline"
            title="Visit"
            subtitle="Date, provider, touch-up, notes"
          />
          <ListRow
            icon="locate-outline"
            title="Treatment"
            subtitle="Zone, product, amount, unit, lot"
          />
          <ListRow icon="wallet-outline" title="Cost" subtitle="Price and currency" />
        </RowGroup>
      </Section>
      <Banner
        icon="eye-outline"
        message="Anyone who has this file can read it, including your notes. Photos and receipts are left out."
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  fileName: { marginTop: SPACING.sm },
});
