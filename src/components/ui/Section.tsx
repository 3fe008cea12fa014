import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

import { Column, Row } from './Stacks';
import { Text } from './Text';

interface SectionProps {
  title: string;
  leading?: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, leading, action, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row wrap justify="space-between" style={styles.heading}>
        <Row gap="md" style={styles.title}>
          {leading}
          <Text role="heading" variant="section">
            {title}
          </Text>
        </Row>
        {action}
      </Row>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: SPACING.md },
  title: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
});
