import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FieldError } from '@/components/ui/FieldFrame';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { parseDayCount, type DayRange } from '@/engine/dayCountInput';
import { formatNumber } from '@/engine/format';
import { useAppSelector } from '@/state/hooks';
import { selectLocale } from '@/state/selectors';

const INPUT_WIDTH = 92;

interface DayCountFieldProps {
  accessibilityLabel: string;
  range: DayRange;
  text: string;
  onChangeText(text: string): void;
  /** Called when the user releases the slider or leaves the number field. */
  onEndEditing?(text: string): void;
  error: string | null;
  isOnCard?: boolean;
}

/** A slider and a number field that edit the same text. */
export function DayCountField({
  range,
  text,
  onChangeText,
  onEndEditing,
  error,
  ...fieldProps
}: DayCountFieldProps): ReactElement {
  const colors = useColors();
  const locale = useAppSelector(selectLocale);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const dayCount = parseDayCount(text, range, locale);
  // The thumb stays at the last valid value while the text is incomplete.
  const [sliderValue, setSliderValue] = useState(dayCount ?? range.min);
  if (dayCount !== null && dayCount !== sliderValue) setSliderValue(dayCount);

  return (
    <Column gap="sm">
      <Row gap="lg">
        {/* Screen readers use the number field, which reaches an exact value in fewer steps. */}
        <Column fill aria-hidden>
          <Slider
            testID="dayCountSlider"
            minimumValue={range.min}
            maximumValue={range.max}
            step={1}
            tapToSeek
            value={sliderValue}
            onValueChange={(value) => onChangeText(String(value))}
            onSlidingComplete={(value) => onEndEditing?.(String(value))}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.border}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
          <Row justify="space-between" style={styles.limits}>
            {[range.min, range.max].map((limit) => (
              <Text key={limit} variant="small" tone="subtle">
                {formatNumber(limit, locale)}
              </Text>
            ))}
          </Row>
        </Column>
        <TextField
          label="Days"
          keyboardType="number-pad"
          returnKeyType="done"
          value={text}
          onChangeText={onChangeText}
          onBlur={() => onEndEditing?.(text)}
          hasError={error !== null}
          style={{ width: INPUT_WIDTH * fontScale }}
          {...fieldProps}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  limits: { marginTop: -4, pointerEvents: 'none' },
});
