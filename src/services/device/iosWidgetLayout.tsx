import { Divider, Gauge, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  kerning,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { ColorScheme } from '@/constants/colors';
import type { WidgetContent } from '@/types/widget';

export type IosWidgetColors = Record<'background' | 'text' | 'subtle' | 'accent' | 'ring', string>;

/** WidgetKit passes no props when it draws the placeholder. */
export interface IosWidgetProps {
  content?: WidgetContent;
  colors?: Record<ColorScheme, IosWidgetColors>;
}

/**
 * Babel replaces this function with its source text, which the widget extension evaluates. It can
 * use only its parameters and the imports from @expo/ui, and no syntax that needs a Babel helper.
 */
export function renderIosWidget(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';
  const content: WidgetContent = props.content ?? {
    kind: 'nothingUpcoming',
    title: 'Evenfall',
    caption: 'Open the app to begin',
    summary: 'Evenfall',
  };
  const family = environment.widgetFamily;
  const isLockScreen = family.startsWith('accessory');
  const themeColors = isLockScreen ? undefined : props.colors?.[environment.colorScheme ?? 'light'];
  const colors: IosWidgetColors = themeColors ?? {
    background: 'clear',
    text: 'primary',
    subtle: 'secondary',
    accent: 'primary',
    ring: 'primary',
  };
  const symbolName = content.kind === 'locked' ? 'lock' : 'sun.haze';

  function renderText(
    text: string,
    textFont: Parameters<typeof font>[0],
    color: string,
    maxLineCount: number,
  ): JSX.Element {
    return (
      <Text
        modifiers={[
          font(textFont),
          foregroundStyle(color),
          lineLimit(maxLineCount),
          minimumScaleFactor(0.7),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderRing(): JSX.Element {
    return (
      <ZStack>
        <Gauge
          value={content.kind === 'countdown' ? content.remainingRatio : 0}
          modifiers={[gaugeStyle('circularCapacity'), tint(colors.ring)]}
        />
        {content.kind === 'countdown' ? (
          <VStack spacing={-2} modifiers={[frame({ width: 38, height: 38 })]}>
            {renderText(
              content.figure,
              { textStyle: 'title3', design: 'serif', weight: 'semibold' },
              colors.text,
              1,
            )}
            {renderText(content.unit, { textStyle: 'caption2' }, colors.subtle, 1)}
          </VStack>
        ) : (
          <Image
            systemName={symbolName}
            color={colors.accent}
            modifiers={[font({ textStyle: 'title3' })]}
          />
        )}
      </ZStack>
    );
  }

  function renderOverline(): JSX.Element {
    return (
      <Text
        modifiers={[
          font({ textStyle: 'caption2', weight: 'semibold' }),
          kerning(1.2),
          foregroundStyle(colors.accent),
          lineLimit(1),
        ]}
      >
        NEXT TO FADE
      </Text>
    );
  }

  function renderTitleAndCaption(textStyle: 'title2' | 'headline'): JSX.Element {
    const isCountdown = content.kind === 'countdown';
    const titleLineCount = isCountdown && family === 'systemSmall' ? 2 : 1;
    return (
      <VStack alignment="leading" spacing={1}>
        {renderText(
          content.title,
          { textStyle, design: 'serif', weight: 'semibold' },
          colors.text,
          titleLineCount,
        )}
        {renderText(content.caption, { textStyle: 'caption' }, colors.subtle, isCountdown ? 1 : 2)}
      </VStack>
    );
  }

  function renderSmall(): JSX.Element {
    return (
      <VStack alignment="leading" spacing={0}>
        {renderRing()}
        <Spacer minLength={4} />
        {renderTitleAndCaption('headline')}
      </VStack>
    );
  }

  function renderMedium(): JSX.Element {
    const laterRows = content.kind === 'countdown' ? content.laterRows : [];
    return (
      <VStack alignment="leading" spacing={6}>
        <HStack spacing={14}>
          {renderRing()}
          <VStack alignment="leading" spacing={1}>
            {renderOverline()}
            {renderTitleAndCaption('title2')}
          </VStack>
        </HStack>
        {laterRows.length > 0 ? <Divider /> : null}
        {laterRows.map((row) => (
          <HStack key={row.value}>
            {renderText(row.label, { textStyle: 'footnote' }, colors.text, 1)}
            <Spacer />
            {renderText(row.value, { textStyle: 'footnote' }, colors.subtle, 1)}
          </HStack>
        ))}
      </VStack>
    );
  }

  function renderRectangular(): JSX.Element {
    return (
      <VStack alignment="leading" spacing={1}>
        {content.kind === 'countdown'
          ? renderText(
              content.figure + ' ' + content.unit,
              { textStyle: 'subheadline', weight: 'semibold' },
              colors.text,
              1,
            )
          : null}
        {renderTitleAndCaption('headline')}
      </VStack>
    );
  }

  function renderFamily(): JSX.Element {
    if (family === 'accessoryInline') return <Text>{content.summary}</Text>;
    if (family === 'accessoryCircular') return renderRing();
    if (family === 'accessoryRectangular') return renderRectangular();
    return family === 'systemSmall' ? renderSmall() : renderMedium();
  }

  return (
    <ZStack
      modifiers={[
        frame({
          maxWidth: Infinity,
          maxHeight: Infinity,
          alignment: family === 'accessoryCircular' ? 'center' : 'leading',
        }),
        padding({ all: isLockScreen ? 0 : 14 }),
        privacySensitive(content.kind === 'countdown'),
        accessibilityElement('ignore'),
        accessibilityLabel(content.summary + '. ' + content.caption),
        containerBackground(colors.background, 'widget'),
      ]}
    >
      {renderFamily()}
    </ZStack>
  );
}
