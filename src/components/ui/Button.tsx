import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { BUTTON_HEIGHT, RADII, SPACING } from '@/constants/layout';
import { DISABLED_OPACITY, PRESS_SPRING, PRESSED_SCALE } from '@/constants/motion';
import { createStyleHook, useColors } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getToneColor, type Tone } from './tone';

const VARIANT_TONES = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  destructive: 'onAccent',
} satisfies Record<string, Tone>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_TONES;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const tone = VARIANT_TONES[variant];
  const spinnerColor = getToneColor(tone, useColors());
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[style, scaleStyle]}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={isBusy}
        disabled={disabled || isBusy}
        onPress={() => onPress()}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
        onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
        style={[styles.button, styles[variant], disabled && styles.disabled]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={spinnerColor} />}
        {icon && !isBusy && <Icon name={icon} tone={tone} />}
        <Text variant="rowTitle" tone={tone} align="center">
          {label}
        </Text>
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.border },
  plain: {},
  destructive: { backgroundColor: colors.wornOff.text },
  disabled: { opacity: DISABLED_OPACITY },
}));
