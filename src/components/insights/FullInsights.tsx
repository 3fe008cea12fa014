import { useMemo, useState, type ReactElement } from 'react';

import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SelectChip } from '@/components/ui/SelectChip';
import type { HistoryYear } from '@/engine/history';
import { buildYearPeriod } from '@/engine/insights/period';
import { useAppSelector } from '@/state/hooks';
import { selectOverallIntervalDays, selectVisitYears } from '@/state/insightsSelectors';
import { selectVisits } from '@/state/selectors';

import { PeriodInsights } from './PeriodInsights';

const ALL_TIME_OPTION = { value: 'all', label: 'All time' };

function YearInsights({ year, visits }: HistoryYear): ReactElement {
  const overallIntervalDays = useAppSelector(selectOverallIntervalDays);
  const period = useMemo(() => buildYearPeriod(visits, year), [visits, year]);
  return (
    <PeriodInsights
      {...period}
      title={`Spent in ${year}`}
      year={year}
      overallIntervalDays={overallIntervalDays}
    />
  );
}

/** Opens on the latest year that has a visit, so that January does not start with empty charts. */
export function FullInsights(): ReactElement {
  const visits = useAppSelector(selectVisits);
  const visitYears = useAppSelector(selectVisitYears);
  const [chosenValue, setChosenValue] = useState<string | null>(null);
  const selectedYear =
    chosenValue === ALL_TIME_OPTION.value
      ? undefined
      : (visitYears.find(({ year }) => String(year) === chosenValue) ?? visitYears[0]);
  const yearOptions = visitYears.map(({ year }) => ({ value: String(year), label: String(year) }));

  const periodChip = (
    <SelectChip
      label="Period"
      options={[ALL_TIME_OPTION, ...yearOptions]}
      value={selectedYear ? String(selectedYear.year) : ALL_TIME_OPTION.value}
      onChange={setChosenValue}
    />
  );
  return (
    <Screen isTab header={<TabHeader title="Insights" action={periodChip} />}>
      {selectedYear ? (
        <YearInsights {...selectedYear} />
      ) : (
        <PeriodInsights title="Spent in total" visits={visits} />
      )}
    </Screen>
  );
}
