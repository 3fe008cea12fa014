import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { StateBadge } from '@/components/zone/StateBadge';
import { SPACING } from '@/constants/layout';
import type { Report, ReportVisit, ReportZone } from '@/engine/export/report';

import { ReportCover } from './ReportCover';

interface EntryProps {
  title: string;
  accessory: ReactNode;
  children: ReactNode;
}

function Entry({ title, accessory, children }: EntryProps): ReactElement {
  return (
    <Column accessible style={styles.entry}>
      <Row wrap justify="space-between" style={styles.heading}>
        <Text variant="bodyStrong">{title}</Text>
        <Row wrap gap="sm" style={styles.accessory}>
          {accessory}
        </Row>
      </Row>
      {children}
    </Column>
  );
}

/** Renders nothing when every part is absent. */
function Details({ parts }: { parts: (string | null)[] }): ReactElement | null {
  const text = parts.filter(Boolean).join(' · ');
  if (text === '') return null;
  return (
    <Text variant="caption" tone="subtle">
      {text}
    </Text>
  );
}

function ZoneEntry({ zone }: { zone: ReportZone }): ReactElement {
  const badges = (
    <>
      {zone.isAlsoActive && <Badge label="Also active" />}
      <StateBadge state={zone.state} />
    </>
  );
  const wearOffLabel = zone.isWearOffReported ? 'Reported worn off' : 'Estimated wear-off';
  return (
    <Entry title={zone.isPair ? `${zone.label}, left and right` : zone.label} accessory={badges}>
      <Text variant="caption">{`${zone.product} · ${zone.dose}`}</Text>
      <Details
        parts={[
          `Treated ${zone.treatedOn}`,
          zone.touchedUpOn && `Touch-up ${zone.touchedUpOn}`,
          zone.lot && `Lot ${zone.lot}`,
        ]}
      />
      <Details parts={[`${wearOffLabel} ${zone.wearOffDate}`]} />
    </Entry>
  );
}

function VisitEntry({ visit }: { visit: ReportVisit }): ReactElement {
  const accessory = (
    <>
      {visit.isTouchUp && <Badge label="Touch-up" tone="fresh" />}
      {visit.price !== null && <Text variant="bodyStrong">{visit.price}</Text>}
    </>
  );
  return (
    <Entry title={visit.date} accessory={accessory}>
      {visit.products.map(({ id, name, doses }) => (
        <Text key={id} variant="caption">
          {[name, ...doses].join(' · ')}
        </Text>
      ))}
      <Details parts={[visit.provider]} />
    </Entry>
  );
}

/** The content of the PDF, laid out for a phone. */
export function ReportPreview({ report }: { report: Report }): ReactElement {
  return (
    <>
      <ReportCover report={report} />
      <Section title="Zones">
        <RowGroup>
          {report.zones.map((zone) => (
            <ZoneEntry key={zone.key} zone={zone} />
          ))}
        </RowGroup>
      </Section>
      <Section title="Recent visits">
        <RowGroup>
          {report.visits.map((visit) => (
            <VisitEntry key={visit.id} visit={visit} />
          ))}
        </RowGroup>
      </Section>
      {report.spend && (
        <RowGroup>
          <ListRow
            title={report.spend.title}
            subtitle={report.spend.visitCount}
            accessory={<Text variant="section">{report.spend.total}</Text>}
          />
        </RowGroup>
      )}
      <Text variant="caption" tone="subtle" align="center">
        {report.disclaimer}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 2, paddingVertical: SPACING.md },
  heading: { columnGap: SPACING.sm },
  accessory: { flexShrink: 1 },
});
