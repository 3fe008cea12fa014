import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { Row } from './Stacks';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  action?: ReactNode;
}

/** The header of a stacked screen. A screen that slides up uses `isClosable`. */
export function StackHeader({
  title,
  action,
  isClosable = false,
}: HeaderProps & { isClosable?: boolean }): ReactElement {
  return (
    <Row gap="sm" style={styles.stackHeader}>
      <Row style={styles.side}>
        <IconButton
          icon={isClosable ? 'close' : 'chevron-back'}
          label={isClosable ? 'Close' : 'Back'}
          onPress={navigateBack}
        />
      </Row>
      {title !== undefined && (
        <Text role="heading" variant="section" align="center" numberOfLines={2}>
          {title}
        </Text>
      )}
      <Row justify="flex-end" style={styles.side}>
        {action}
      </Row>
    </Row>
  );
}

export function TabHeader({ title, action }: HeaderProps): ReactElement {
  return (
    <Row wrap justify="space-between" style={styles.tabHeader}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackHeader: { paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE },
  tabHeader: {
    minHeight: 56,
    alignContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 6,
    columnGap: SPACING.sm,
  },
});
