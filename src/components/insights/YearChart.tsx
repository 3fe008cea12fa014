import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stacks';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { listRecordsInCurrency } from '@/engine/insights/spend';
import { sumCents } from '@/engine/totals';
import { useAppSelector } from '@/state/hooks';
import { selectVisitYears } from '@/state/insightsSelectors';

import { BarChart } from './BarChart';

const YEARS_PER_PAGE = 6;

interface YearChartProps {
  currency: string;
  /** The chart opens on the page that holds this year, with its value shown. */
  initialYear?: number;
}

/** One bar per year from the first visit to the last, in pages. */
export function YearChart({ currency, initialYear }: YearChartProps): ReactElement {
  const visitYears = useAppSelector(selectVisitYears);
  const years = visitYears.map(({ year }) => year);
  const firstYear = Math.min(...years);
  const lastYear = Math.max(...years);
  const getPageIndex = (year: number): number => Math.floor((lastYear - year) / YEARS_PER_PAGE);
  const [requestedPageIndex, setPageIndex] = useState(getPageIndex(initialYear ?? lastYear));
  const lastPageIndex = getPageIndex(firstYear);
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);

  const endYear = lastYear - pageIndex * YEARS_PER_PAGE;
  const startYear = Math.max(firstYear, endYear - YEARS_PER_PAGE + 1);
  const bars = Array.from({ length: endYear - startYear + 1 }, (_, index) => {
    const year = startYear + index;
    const visits = visitYears.find((entry) => entry.year === year)?.visits ?? [];
    const cents = sumCents(listRecordsInCurrency(visits, currency));
    return { name: String(year), axisLabel: String(year), cents };
  });

  return (
    <Column>
      <BarChart
        label="Spend by year"
        bars={bars}
        currency={currency}
        initialName={initialYear?.toString()}
      />
      {lastPageIndex > 0 && (
        <Row justify="space-between" style={styles.pager}>
          <TextButton
            label="Earlier"
            accessibilityLabel="Earlier years"
            disabled={pageIndex === lastPageIndex}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <TextButton
            label="Later"
            accessibilityLabel="Later years"
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ pager: { marginBottom: -SPACING.md } });
