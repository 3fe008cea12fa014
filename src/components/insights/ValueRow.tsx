import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';

interface ValueRowProps {
  label: string;
  value: string;
  note: string | null;
}

/** One screen reader element. The value wraps below the label when both do not fit. */
export function ValueRow({ label, value, note }: ValueRowProps): ReactElement {
  const spokenText = [label, value, note].filter(Boolean).join(', ');
  return (
    <Column accessible role="group" aria-label={spokenText}>
      <Row wrap align="flex-start" justify="space-between" style={styles.row}>
        <Text style={styles.label}>{label}</Text>
        <Text variant="bodyStrong">{value}</Text>
      </Row>
      {note !== null && (
        <Text variant="caption" tone="subtle">
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.md },
  label: { flexGrow: 1, flexBasis: '55%' },
});
