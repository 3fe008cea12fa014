import { useRef, useState, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/typography';

import { FieldError, FieldFrame, type FieldProps } from './FieldFrame';
import type { IconName } from './Icon';
import { Column } from './Stacks';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Shown below the field. Use `hasError` when the message is shown elsewhere. */
  error?: string | null;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  accessibilityLabel = label,
  error,
  hasError = Boolean(error),
  isOnCard,
  isHighlighted,
  icon,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const frameProps = { label, icon, hasError, isOnCard, isHighlighted, isFocused };

  return (
    <Column style={[styles.field, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.frame}
      >
        <FieldFrame {...frameProps}>
          <TextInput
            ref={inputRef}
            aria-label={accessibilityLabel}
            autoComplete="off"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textSubtle}
            cursorColor={colors.accent}
            onFocus={() => setIsFocused(true)}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, { color: colors.text }]}
            {...inputProps}
          />
        </FieldFrame>
      </Pressable>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  frame: { flexGrow: 1 },
  // `lineHeight` misaligns the text of an iOS input. The frame shows focus in place of an outline.
  input: {
    flex: 1,
    minWidth: 0,
    fontFamily: TYPOGRAPHY.input.fontFamily,
    fontSize: TYPOGRAPHY.input.fontSize,
    minHeight: TYPOGRAPHY.input.lineHeight,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
