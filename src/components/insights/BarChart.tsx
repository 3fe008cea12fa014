import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFillAnimation } from '@/components/ui/useFillAnimation';
import { SPACING } from '@/constants/layout';
import { useColors, useScheme } from '@/constants/theme';
import { formatMoney } from '@/engine/format';
import { useAppSelector } from '@/state/hooks';
import { selectLocale } from '@/state/selectors';

const PLOT_HEIGHT = 100;
const VALUE_ROW_HEIGHT = 28;
const ZERO_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 6;
const BAR_RADIUS = 5;
const MAX_BAR_WIDTH = 40;
const BAR_WIDTH_RATIO = 0.7;
/** Twelve axis labels must fit across a 320-point screen. */
const MAX_LABEL_SCALE = 1.3;

interface Bar {
  /** Unique, and read by screen readers: "August 2026". */
  name: string;
  axisLabel: string;
  cents: number;
}

interface BarChartProps {
  label: string;
  bars: Bar[];
  currency: string;
  /** The bar whose value shows until another is tapped. Defaults to the largest. */
  initialName?: string;
}

interface ChartColumn extends Bar {
  valueText: string;
  centerX: number;
  width: number;
  height: number;
}

interface ValueLabelProps {
  selected: ChartColumn;
  columns: ChartColumn[];
  chartWidth: number;
}

/** Stays inside the chart and above every bar that it spans; a line joins it to its own bar. */
function ValueLabel({ selected, columns, chartWidth }: ValueLabelProps): ReactElement {
  const [width, setWidth] = useState(0);
  const left = Math.max(0, Math.min(selected.centerX - width / 2, chartWidth - width));
  const spannedHeights = columns
    .filter((bar) => Math.abs(bar.centerX - (left + width / 2)) < (bar.width + width) / 2)
    .map((bar) => bar.height);
  const clearedHeight = Math.max(selected.height, ...spannedHeights);
  const leaderStyle = {
    left: selected.centerX - 0.5,
    bottom: selected.height,
    height: clearedHeight - selected.height,
    backgroundColor: useColors().accent,
  };
  const position = {
    bottom: clearedHeight + 2,
    opacity: width > 0 ? 1 : 0,
    // Unlike `left`, a transform does not change the measured width.
    transform: [{ translateX: left }],
  };
  return (
    <>
      <View style={[styles.leader, leaderStyle]} />
      <View
        aria-hidden
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.value, position]}
      >
        <Text variant="captionStrong" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {selected.valueText}
        </Text>
      </View>
    </>
  );
}

/** SVG shapes cannot be screen reader controls, so a transparent button covers each column. */
export function BarChart({ label, bars, currency, initialName }: BarChartProps): ReactElement {
  const colors = useColors();
  // The dark accent is too close to `chartFill` to mark a bar.
  const selectedFill = useScheme() === 'dark' ? colors.text : colors.accent;
  const locale = useAppSelector(selectLocale);
  const [chartWidth, setChartWidth] = useState(0);
  const [selectedName, setSelectedName] = useState(initialName);
  const progress = useFillAnimation(1);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: progress.get() }] }));

  const maxCents = Math.max(...bars.map((bar) => bar.cents));
  const columnWidth = chartWidth / bars.length;
  const columns = bars.map((bar, index) => ({
    ...bar,
    valueText: formatMoney({ cents: bar.cents, currency }, locale),
    centerX: (index + 0.5) * columnWidth,
    width: Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO),
    height:
      bar.cents === 0
        ? ZERO_BAR_HEIGHT
        : Math.max(MIN_BAR_HEIGHT, (bar.cents / maxCents) * PLOT_HEIGHT),
  }));
  const selected =
    columns.find((column) => column.name === selectedName) ??
    columns.find((column) => column.cents === maxCents && maxCents > 0);

  function getFill(column: Bar): string {
    if (column === selected) return selectedFill;
    return column.cents === 0 ? colors.divider : colors.chartFill;
  }

  return (
    <View onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}>
      <View style={styles.plot}>
        <Animated.View style={[styles.bars, fillStyle]}>
          <Svg aria-hidden width="100%" height={PLOT_HEIGHT}>
            {columns.map((column) => (
              <Rect
                key={column.name}
                x={column.centerX - column.width / 2}
                y={PLOT_HEIGHT - column.height}
                width={column.width}
                height={column.height}
                rx={Math.min(BAR_RADIUS, column.height / 2)}
                fill={getFill(column)}
              />
            ))}
          </Svg>
        </Animated.View>
        {selected && <ValueLabel selected={selected} columns={columns} chartWidth={chartWidth} />}
      </View>
      <Row role="radiogroup" aria-label={label} align="stretch">
        {columns.map((column) => (
          <Touchable
            key={column.name}
            role="radio"
            aria-label={`${column.name}, ${column.valueText}`}
            aria-checked={column === selected}
            onPress={() => setSelectedName(column.name)}
            style={styles.column}
          >
            <Text
              variant={column === selected ? 'smallStrong' : 'small'}
              tone={column === selected ? 'default' : 'subtle'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {column.axisLabel}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: VALUE_ROW_HEIGHT, left: 0, right: 0, height: PLOT_HEIGHT },
  bars: { transformOrigin: 'bottom' },
  leader: { position: 'absolute', width: 1 },
  value: { position: 'absolute', left: 0 },
  column: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingTop: VALUE_ROW_HEIGHT + PLOT_HEIGHT + SPACING.sm,
  },
});
