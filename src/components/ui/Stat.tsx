import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './Stacks';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  caption: string;
  /** Sizes the column to its text; a long text moves it to a row of its own. */
  fitsContent?: boolean;
}

/** A labelled figure that shares a row with another. */
export function Stat({ label, value, caption, fitsContent = false }: StatProps): ReactElement {
  return (
    <Column accessible style={[styles.stat, !fitsContent && styles.flexible]}>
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

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1, gap: 2 },
  flexible: { flexBasis: 140 },
});
