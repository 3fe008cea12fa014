import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '@/constants/theme';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '@/constants/typography';

import { getToneColor, type Tone } from './tone';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const color = getToneColor(tone, useColors());
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyles[variant], styles.text, align && styles[align], { color }, style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
