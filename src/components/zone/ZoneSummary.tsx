import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { preventLineBreaks } from '@/components/ui/preventLineBreaks';
import { Row } from '@/components/ui/Stacks';
import { Stat } from '@/components/ui/Stat';
import { formatDose, formatProductNames } from '@/engine/doseText';
import { formatShortDate } from '@/engine/format';
import type { ZoneStatus } from '@/engine/zoneStatus';
import { useAppSelector } from '@/state/hooks';
import { selectZoneReminder } from '@/state/reminderSelectors';
import { selectLocale, selectToday } from '@/state/selectors';
import type { CalendarDate } from '@/types/primitives';

export function ZoneSummary({ status }: { status: ZoneStatus }): ReactElement {
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);
  const reminder = useAppSelector((state) => selectZoneReminder(state, status.zoneId));
  const { records, wearOffDate, endedOn } = status;
  const formatDay = (date: CalendarDate): string => formatShortDate(date, locale, today);

  function getReminderText(): string {
    if (reminder?.state === 'scheduled') return `Reminder on ${formatDay(reminder.fireDate)}`;
    return reminder?.state === 'delivered' ? 'Reminder due' : 'No reminder';
  }

  return (
    <Card>
      <Row wrap gap="lg" align="flex-start">
        <Stat
          label="Last dose"
          value={formatDose(records, locale)}
          caption={`${formatProductNames(records)} · ${preventLineBreaks(formatDay(records[0].date))}`}
        />
        <Stat
          fitsContent
          label={endedOn ? 'Wore off' : 'Estimated wear-off'}
          value={formatDay(wearOffDate)}
          caption={endedOn ? 'As you reported' : getReminderText()}
        />
      </Row>
    </Card>
  );
}
