import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useLogTreatment } from '@/components/hooks/useLogTreatment';
import { VisitPhotos } from '@/components/photos/VisitPhotos';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Card, RowGroup } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { DeleteVisitSheet } from '@/components/visit/DeleteVisitSheet';
import { RecordRow } from '@/components/visit/RecordRow';
import { VisitSummary } from '@/components/visit/VisitSummary';
import { groupRecordsByRow } from '@/engine/draft/recordGroups';
import { formatDate } from '@/engine/format';
import type { Visit } from '@/engine/visits';
import { formatZoneList } from '@/engine/zones';
import { useAppSelector } from '@/state/hooks';
import { selectLocale, selectVisit } from '@/state/selectors';

export default function VisitScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedVisit = useAppSelector((state) => selectVisit(state, id));
  const locale = useAppSelector(selectLocale);
  const logTreatment = useLogTreatment();
  // Keeps a deleted visit on screen until its sheet has closed and the screen has left.
  const [visitToDelete, setVisitToDelete] = useState<Visit>();
  const visit = storedVisit ?? visitToDelete;
  if (!visit) return <NotFoundScreen />;

  const editButton = <TextButton label="Edit" onPress={() => router.navigate(`/log?edit=${id}`)} />;
  return (
    <Screen
      hasHero
      header={<StackHeader title={formatDate(visit.date, locale)} action={editButton} />}
    >
      <VisitSummary visit={visit} />
      <Section title="Zones">
        <RowGroup>
          {groupRecordsByRow(visit.records, locale).map((records) => (
            <RecordRow
              key={records[0].id}
              title={formatZoneList(records.map((record) => record.zoneId))}
              records={records}
              onPress={() => router.navigate(`/zone/${records[0].zoneId}`)}
            />
          ))}
        </RowGroup>
      </Section>
      {visit.notes !== null && (
        <Section title="Notes">
          <Card>
            <Text selectable>{visit.notes}</Text>
          </Card>
        </Section>
      )}
      <VisitPhotos visit={visit} />
      <RowGroup>
        <ListRow
          icon="repeat"
          title="Repeat this visit"
          onPress={() => logTreatment({ repeat: id })}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title="Delete visit"
          onPress={() => setVisitToDelete(visit)}
        />
      </RowGroup>
      {visitToDelete && (
        <DeleteVisitSheet visit={visitToDelete} onCancelled={() => setVisitToDelete(undefined)} />
      )}
    </Screen>
  );
}
