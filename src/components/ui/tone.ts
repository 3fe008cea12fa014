import type { Palette } from '@/constants/colors';

/** A foreground colour for text and icons. `danger` shares the colour of "worn off". */
export type Tone = 'default' | 'subtle' | 'accent' | 'onAccent' | 'fresh' | 'fading' | 'danger';

export function getToneColor(tone: Tone, colors: Palette): string {
  switch (tone) {
    case 'default':
      return colors.text;
    case 'subtle':
      return colors.textSubtle;
    case 'accent':
    case 'onAccent':
      return colors[tone];
    case 'fresh':
    case 'fading':
      return colors[tone].text;
    case 'danger':
      return colors.wornOff.text;
  }
}

/** The background on which the tone's foreground colour is readable. */
export function getToneTint(tone: Tone, colors: Palette): string {
  if (tone === 'fresh' || tone === 'fading') return colors[tone].tint;
  if (tone === 'onAccent') return colors.accent;
  return tone === 'danger' ? colors.wornOff.tint : colors.surfaceMuted;
}
