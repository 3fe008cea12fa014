import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { formatCount } from '@/engine/format';
import { getAverageIntervalDays } from '@/engine/insights/visitInterval';
import type { Visit } from '@/engine/visits';
import { useAppSelector } from '@/state/hooks';
import { selectTimeline } from '@/state/selectors';

interface StatCardProps {
  value: number | null;
  label: string;
  note: string | null;
}

function StatCard({ value, label, note }: StatCardProps): ReactElement {
  const spokenText = `${value ?? 'No average yet for'} ${label}`;
  return (
    <Card style={styles.card}>
      <Column accessible role="group" aria-label={note ? `${spokenText}, ${note}` : spokenText}>
        <Text variant="subtitle">{value ?? '—'}</Text>
        <Text variant="caption" tone="subtle">
          {label}
        </Text>
        {note !== null && (
          <Text variant="small" tone="accent" style={styles.note}>
            {note}
          </Text>
        )}
      </Column>
    </Card>
  );
}

interface VisitStatsProps {
  visits: readonly Visit[];
  /** The average of the whole history, shown when it differs from that of `visits`. */
  overallIntervalDays: number | null;
}

export function VisitStats({ visits, overallIntervalDays }: VisitStatsProps): ReactElement {
  const { touchUpVisitIds } = useAppSelector(selectTimeline);
  const intervalDays = getAverageIntervalDays(visits, touchUpVisitIds);
  const shownIntervalDays = intervalDays ?? overallIntervalDays;
  const touchUpCount = visits.filter((visit) => touchUpVisitIds.has(visit.id)).length;

  function getIntervalNote(): string | null {
    if (overallIntervalDays !== null && overallIntervalDays !== intervalDays) {
      return intervalDays === null ? 'Across all years' : `${overallIntervalDays} across all years`;
    }
    if (touchUpCount > 0) return 'Without touch-ups';
    return intervalDays === null ? 'Needs two visit dates' : null;
  }

  return (
    <Row wrap gap="md" align="stretch">
      <StatCard
        value={shownIntervalDays}
        label={shownIntervalDays === 1 ? 'day between visits' : 'days between visits'}
        note={getIntervalNote()}
      />
      <StatCard
        value={visits.length}
        label={visits.length === 1 ? 'visit' : 'visits'}
        note={touchUpCount > 0 ? `Includes ${formatCount(touchUpCount, 'touch-up')}` : null}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 120, paddingVertical: 14 },
  note: { marginTop: SPACING.xs },
});
