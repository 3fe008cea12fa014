import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { RecordRow } from '@/components/visit/RecordRow';
import { formatDate } from '@/engine/format';
import { listZoneRecords } from '@/engine/zoneDetail';
import { useAppSelector } from '@/state/hooks';
import { selectLocale, selectTimeline, selectVisits } from '@/state/selectors';
import type { ZoneId } from '@/types/zone';

const FIRST_PAGE_SIZE = 6;
const PAGE_SIZE = 20;

export function ZoneHistory({ zoneId }: { zoneId: ZoneId }): ReactElement {
  const visits = useAppSelector(selectVisits);
  const { touchUpRecordIds } = useAppSelector(selectTimeline);
  const locale = useAppSelector(selectLocale);
  const records = useMemo(() => listZoneRecords(visits, zoneId), [visits, zoneId]);
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);

  return (
    <Section title="History">
      <RowGroup>
        {records.slice(0, visibleCount).map((record) => (
          <RecordRow
            key={record.id}
            title={`${formatDate(record.date, locale)}${touchUpRecordIds.has(record.id) ? ' · Touch-up' : ''}`}
            records={[record]}
            onPress={() => router.navigate(`/visit/${record.treatmentId}`)}
          />
        ))}
        {records.length > visibleCount && (
          <TextButton
            label="Show earlier visits"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
