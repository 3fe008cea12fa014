import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import type { LogSummary } from '@/engine/backup/logSummary';
import { formatCount, formatNumber } from '@/engine/format';
import { useAppSelector } from '@/state/hooks';
import { selectLocale } from '@/state/selectors';

export function LogCounts({ summary }: { summary: LogSummary }): ReactElement {
  const locale = useAppSelector(selectLocale);
  const counts = [
    { noun: 'visit', count: summary.visitCount },
    { noun: 'photo', count: summary.photoCount },
    ...(summary.receiptCount > 0 ? [{ noun: 'receipt', count: summary.receiptCount }] : []),
    { noun: 'provider', count: summary.providerCount },
  ];
  return (
    <Row wrap gap="lg">
      {counts.map(({ noun, count }) => (
        <Column
          key={noun}
          accessible
          role="group"
          aria-label={formatCount(count, noun)}
          style={styles.count}
        >
          <Text variant="subtitle">{formatNumber(count, locale)}</Text>
          <Text variant="caption" tone="subtle">
            {count === 1 ? noun : `${noun}s`}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1 } });
