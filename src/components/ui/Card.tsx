import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  /** Replaces the text content of a pressable card for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactElement {
  const cardStyle = [useStyles().card, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={useStyles().rowGroup}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    padding: SPACING.card,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  rowGroup: { paddingVertical: 2, paddingHorizontal: SPACING.lg },
  divider: { height: 1, backgroundColor: colors.divider },
}));
