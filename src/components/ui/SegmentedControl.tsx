import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/constants/theme';

import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** A darker track, for use on the hero. */
  isSunken?: boolean;
  /** Sizes the track to its labels. In Yoga, growing segments widen it to the whole row. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isSunken = false,
  isCompact = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isSunken && styles.sunken, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCompact && styles.growing]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                tone={isSelected ? 'default' : 'subtle'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.input + 2,
    backgroundColor: colors.surfaceMuted,
  },
  sunken: { backgroundColor: colors.surfaceSunken },
  target: { padding: SPACING.xs },
  growing: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tile,
  },
  selected: { backgroundColor: colors.surface, boxShadow: `0 1px 4px ${colors.shadow}` },
}));
