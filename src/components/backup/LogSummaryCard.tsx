import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import type { LogSummary } from '@/engine/backup/logSummary';
import { formatDate } from '@/engine/format';
import { useAppSelector } from '@/state/hooks';
import { selectLocale } from '@/state/selectors';

import { LogCounts } from './LogCounts';

export function LogSummaryCard({
  title,
  summary,
}: {
  title: string;
  summary: LogSummary;
}): ReactElement {
  const locale = useAppSelector(selectLocale);
  return (
    <Card>
      <Column gap="sm">
        <Text variant="overline" tone="accent">
          {title}
        </Text>
        <LogCounts summary={summary} />
        {summary.lastVisitDate !== null && (
          <Text variant="caption" tone="subtle">
            Latest visit: {formatDate(summary.lastVisitDate, locale)}
          </Text>
        )}
      </Column>
    </Card>
  );
}
