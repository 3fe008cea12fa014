import type { TreatedZoneState } from '@/types/zone';

export type ColorScheme = 'light' | 'dark';

interface StateColors {
  text: string;
  tint: string;
  graphic: string;
}

export interface Palette extends Record<TreatedZoneState, StateColors> {
  background: string;
  /** Cards. */
  surface: string;
  /** The hero, progress tracks and icon tiles. */
  surfaceMuted: string;
  /** Tracks that lie on `surfaceMuted` or `background`. */
  surfaceSunken: string;
  /** The disc behind the face in the hero. */
  halo: string;
  /** The tab bar, footers and sheets. */
  barBackground: string;
  text: string;
  textSubtle: string;
  accent: string;
  onAccent: string;
  chartFill: string;
  divider: string;
  /** Outlines of fields and secondary buttons. */
  border: string;
  switchThumb: string;
  shadow: string;
  backdrop: string;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: '#F7F3EC',
    surface: '#FFFFFF',
    surfaceMuted: '#EFE9DF',
    surfaceSunken: '#E8E0D3',
    halo: '#F6F1E9',
    barBackground: '#FBF8F2',
    text: '#2B2722',
    textSubtle: '#6B635A',
    accent: '#6F5D45',
    onAccent: '#FFFFFF',
    chartFill: '#B79B6E',
    divider: '#2B272214',
    border: '#6F5D4540',
    switchThumb: '#FFFFFF',
    shadow: '#2B27220F',
    backdrop: '#1A171473',
    fresh: { text: '#2F6B4E', tint: '#E4F0E9', graphic: '#4F9D77' },
    fading: { text: '#855A14', tint: '#F8EDD8', graphic: '#C8923E' },
    wornOff: { text: '#A3402F', tint: '#F8E6E1', graphic: '#C75D4A' },
  },
  dark: {
    background: '#1A1714',
    surface: '#2E2823',
    surfaceMuted: '#241F1A',
    surfaceSunken: '#14110F',
    halo: '#1F1B17',
    barBackground: '#1F1B17',
    text: '#F2EDE3',
    textSubtle: '#B3AA9C',
    accent: '#CBB595',
    onAccent: '#1A1714',
    chartFill: '#CBAE80',
    divider: '#F2EDE31A',
    border: '#CBB59540',
    switchThumb: '#F2EDE3',
    shadow: '#0000000F',
    backdrop: '#00000099',
    fresh: { text: '#8FCBAA', tint: '#26342B', graphic: '#6BB090' },
    fading: { text: '#E2B66C', tint: '#3A2F1D', graphic: '#DDAA58' },
    wornOff: { text: '#E89884', tint: '#3B2721', graphic: '#E08E7B' },
  },
};
