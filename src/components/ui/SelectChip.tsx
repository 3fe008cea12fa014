import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';

import { Icon } from './Icon';
import { getOptionLabel, PickerTrigger, type PickerProps } from './PickerTrigger';
import { Text } from './Text';

interface SelectChipProps<Value extends string> extends Omit<PickerProps<Value>, 'style'> {
  /** Defaults to the label of the selected option. */
  text?: string;
  /** Fills the chip, for a filter that is in effect. */
  isActive?: boolean;
}

export function SelectChip<Value extends string>({
  text,
  isActive = false,
  ...pickerProps
}: SelectChipProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <PickerTrigger {...pickerProps} style={styles.target}>
      <View style={styles.content}>
        <View style={[styles.chip, isActive && styles.active]}>
          <Text variant="caption" tone={isActive ? 'onAccent' : 'default'} numberOfLines={1}>
            {text ?? getOptionLabel(pickerProps.options, pickerProps.value)}
          </Text>
          <Icon name="chevron-down" size={14} tone={isActive ? 'onAccent' : 'subtle'} />
        </View>
      </View>
    </PickerTrigger>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { maxWidth: '100%' },
  content: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
