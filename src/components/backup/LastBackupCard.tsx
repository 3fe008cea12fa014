import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { toCalendarDate } from '@/engine/calendarDate';
import { formatCount, formatDateOrToday } from '@/engine/format';
import { selectLogSummary, selectVisitCountSinceBackup } from '@/state/backupSelectors';
import { useAppSelector } from '@/state/hooks';
import { selectLocale, selectSettings, selectToday } from '@/state/selectors';

import { LogCounts } from './LogCounts';

export function LastBackupCard(): ReactElement {
  const { lastBackupAt } = useAppSelector(selectSettings);
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);
  const summary = useAppSelector(selectLogSummary);
  const changedVisitCount = useAppSelector(selectVisitCountSinceBackup);
  const date = lastBackupAt && toCalendarDate(new Date(lastBackupAt));
  const dateLabel = date && formatDateOrToday(date, locale, today);

  return (
    <Card>
      <Column gap="lg">
        <Column gap="xs" align="flex-start">
          <Text variant="overline" tone="accent">
            Last backup
          </Text>
          <Text variant="title">{dateLabel ?? 'None yet'}</Text>
          {changedVisitCount > 0 && (
            <Badge
              tone="fading"
              label={`${formatCount(changedVisitCount, 'visit')} not backed up`}
            />
          )}
        </Column>
        <Divider />
        <LogCounts summary={summary} />
      </Column>
    </Card>
  );
}
