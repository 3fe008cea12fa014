import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './Stacks';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  caption: string;
}

/** A labelled figure that shares a row with another. */
export function Stat({ label, value, caption }: StatProps): ReactElement {
  return (
    <Column accessible style={styles.stat}>
      <Text variant="overline" tone="accent">
        {label}
      </Text>
      <Text variant="section">{value}</Text>
      <Text variant="caption" tone="subtle">
        {caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, flexShrink: 1, flexBasis: 110, gap: 2 } });
