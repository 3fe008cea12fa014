import type { ReactElement } from 'react';

import { formatDate } from '@/engine/format';
import { sumSpendByMonth } from '@/engine/insights/spend';
import type { ZoneRecord } from '@/engine/visits';
import { useAppSelector } from '@/state/hooks';
import { selectLocale } from '@/state/selectors';
import type { CalendarDate } from '@/types/primitives';

import { BarChart } from './BarChart';

const MAX_SHORT_LABEL_COUNT = 6;

interface MonthChartProps {
  records: ZoneRecord[];
  months: CalendarDate[];
  currency: string;
}

export function MonthChart({ records, months, currency }: MonthChartProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  const labelStyle = months.length > MAX_SHORT_LABEL_COUNT ? 'monthNarrow' : 'monthShort';
  const bars = sumSpendByMonth(records, months).map(({ month, cents }) => ({
    name: formatDate(month, locale, 'monthYear'),
    axisLabel: formatDate(month, locale, labelStyle),
    cents,
  }));
  return <BarChart label="Spend by month" bars={bars} currency={currency} />;
}
