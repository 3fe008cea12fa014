import { createWidget } from 'expo-widgets';

import { PALETTES, type Palette } from '@/constants/colors';
import { toLocalDate } from '@/engine/calendarDate';
import { buildWidgetTimeline } from '@/engine/widgetTimeline';
import type { WidgetContent } from '@/types/widget';

import type { WidgetSnapshot } from '../widgetSnapshot';
import { renderIosWidget, type IosWidgetColors, type IosWidgetProps } from './iosWidgetLayout';

// WidgetKit renders every entry in advance, in an extension with little memory.
const MAX_DAILY_ENTRY_COUNT = 120;

// The name must match the widget's entry in app.json.
const widget = createWidget<IosWidgetProps>('NextToFade', renderIosWidget);

function getColors(palette: Palette, content: WidgetContent): IosWidgetColors {
  return {
    background: palette.surface,
    text: palette.text,
    subtle: palette.textSubtle,
    accent: palette.accent,
    ring: content.kind === 'countdown' ? palette[content.state].graphic : palette.chartFill,
  };
}

export const iosWidgetSnapshot: WidgetSnapshot = {
  async write(snapshot) {
    widget.updateTimeline(
      buildWidgetTimeline(snapshot, MAX_DAILY_ENTRY_COUNT).map(({ date, content }) => ({
        date: toLocalDate(date),
        props: {
          content,
          colors: {
            light: getColors(PALETTES.light, content),
            dark: getColors(PALETTES.dark, content),
          },
        },
      })),
    );
  },
};
