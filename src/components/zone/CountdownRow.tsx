import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { formatProductAndDose } from '@/engine/doseText';
import { formatCount, formatShortDate } from '@/engine/format';
import { listGroupRecords, type CountdownGroup } from '@/engine/zoneStatus';
import { useAppSelector } from '@/state/hooks';
import { selectLocale, selectToday } from '@/state/selectors';

import { StateBadge } from './StateBadge';

interface CountdownRowProps {
  title: string;
  /** One countdown, or the two sides of a pair. */
  group: CountdownGroup;
  onPress?(): void;
}

export function CountdownRow({ title, group, onPress }: CountdownRowProps): ReactElement {
  const colors = useColors();
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);
  const [{ state, daysLeft, durationDays, wearOffDate }] = group;
  const isWornOff = state === 'wornOff';
  const sinceText = wearOffDate === today ? 'today' : formatShortDate(wearOffDate, locale, today);
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.row}>
      <Column style={styles.text}>
        <Row gap="sm" justify="space-between">
          <Text variant="rowTitle">{title}</Text>
          <StateBadge state={state} />
        </Row>
        <Row wrap justify="space-between" style={styles.details}>
          <Text variant="caption" tone="subtle" style={styles.dose}>
            {formatProductAndDose(listGroupRecords(group), locale)}
          </Text>
          <Text variant="caption" tone="subtle">
            {isWornOff ? `Since ${sinceText}` : `${formatCount(daysLeft, 'day')} left`}
          </Text>
        </Row>
      </Column>
      {!isWornOff && <ProgressBar ratio={daysLeft / durationDays} color={colors[state].graphic} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14, gap: 10 },
  text: { gap: 2 },
  details: { columnGap: SPACING.md, alignItems: 'flex-start' },
  dose: { flexGrow: 1, flexBasis: 150 },
});
