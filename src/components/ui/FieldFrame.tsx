import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Replaces `label` for screen readers, for example to name the row. */
  accessibilityLabel?: string;
  hasError?: boolean;
  /** Uses the screen background, so that the field stands out from a card. */
  isOnCard?: boolean;
  /** Marks a value that was filled in for the user, who should check it. */
  isHighlighted?: boolean;
}

interface FieldFrameProps extends FieldProps {
  icon?: IconName;
  isFocused?: boolean;
  children: ReactNode;
}

/** The outline and inner label that every field shares. */
export function FieldFrame({
  label,
  icon,
  hasError,
  isOnCard,
  isHighlighted,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        isOnCard && styles.onCard,
        isHighlighted && styles.highlighted,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      <View aria-hidden style={styles.labelRow}>
        <Text variant="caption" tone={hasError ? 'danger' : 'subtle'}>
          {label}
        </Text>
        {isHighlighted && <Icon name="scan-outline" size={12} tone="fading" />}
      </View>
      <View style={styles.valueRow}>
        {children}
        {icon && <Icon name={icon} size={17} tone="subtle" />}
      </View>
    </View>
  );
}

export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" tone="danger">
      {message}
    </Text>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  // In Yoga, a value with `flex: 1` adds nothing to the width of a content-sized field.
  valueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  onCard: { backgroundColor: colors.background },
  highlighted: { backgroundColor: colors.fading.tint, borderColor: colors.fading.graphic },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.wornOff.text },
}));
