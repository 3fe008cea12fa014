import { useMemo, useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/engine/format';
import { listCurrencies, listRecordsInCurrency } from '@/engine/insights/spend';
import { sumCents } from '@/engine/totals';
import type { Visit } from '@/engine/visits';
import { useAppSelector } from '@/state/hooks';
import { selectLocale, selectSettings } from '@/state/selectors';
import type { CalendarDate } from '@/types/primitives';

import { Breakdowns } from './Breakdowns';
import { MonthChart } from './MonthChart';
import { VisitStats } from './VisitStats';
import { YearChart } from './YearChart';

/** In characters. A longer total is set in a smaller size. */
const MAX_FIGURE_LENGTH = 8;

interface PeriodInsightsProps {
  title: string;
  visits: readonly Visit[];
  /** Without months, the first chart is by year. */
  months?: CalendarDate[];
  /** Adds the chart by year at the end, opened on this year. */
  year?: number;
  overallIntervalDays?: number | null;
}

export function PeriodInsights({
  title,
  visits,
  months,
  year,
  overallIntervalDays = null,
}: PeriodInsightsProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  const defaultCurrency = useAppSelector((state) => selectSettings(state).currency);
  const [chosenCurrency, setChosenCurrency] = useState<string | null>(null);
  const currencies = useMemo(
    () => listCurrencies(visits, defaultCurrency),
    [visits, defaultCurrency],
  );
  const currency =
    currencies.find((code) => code === chosenCurrency) ?? currencies[0] ?? defaultCurrency;
  const records = useMemo(() => listRecordsInCurrency(visits, currency), [visits, currency]);
  const totalText = formatMoney({ cents: sumCents(records), currency }, locale);

  return (
    <>
      {currencies.length > 1 && (
        <SegmentedControl
          label="Currency"
          isSunken
          options={currencies.map((code) => ({ value: code, label: code }))}
          value={currency}
          onChange={setChosenCurrency}
        />
      )}
      <Card>
        <Text role="heading" variant="overline" tone="accent">
          {title}
        </Text>
        <Text
          variant={totalText.length > MAX_FIGURE_LENGTH ? 'title' : 'figure'}
          numberOfLines={1}
          adjustsFontSizeToFit
          // iOS does not scale a fixed line height, and can then shrink the text to 4 points.
          style={{ lineHeight: undefined }}
        >
          {totalText}
        </Text>
        {months ? (
          <MonthChart records={records} months={months} currency={currency} />
        ) : (
          <YearChart currency={currency} />
        )}
      </Card>
      <VisitStats visits={visits} overallIntervalDays={overallIntervalDays} />
      <Breakdowns visits={visits} records={records} currency={currency} />
      <Deferred>
        {year !== undefined && (
          <Section title="By year">
            <Card>
              <YearChart key={year} currency={currency} initialYear={year} />
            </Card>
          </Section>
        )}
      </Deferred>
    </>
  );
}
