import type { LayerRole } from '@/types/faceGeometry';
import type { TreatedZoneState } from '@/types/zone';

import type { ColorScheme } from './colors';

export type ZoneAppearance = TreatedZoneState | 'untreated' | 'selectable' | 'selected';

interface StrokeStyle {
  stroke: string;
  strokeOpacity: number;
  strokeWidth: number;
}

interface ZoneStyle extends StrokeStyle {
  fill: string;
  fillOpacity: number;
  strokeDasharray?: number[];
}

export interface FaceMapStyle {
  roles: Record<LayerRole, { color: string; opacity: number }>;
  zones: Record<ZoneAppearance, ZoneStyle>;
  /** Painted over fading zones, so that the state does not depend on colour alone. */
  hatch: StrokeStyle;
}

/** One tile of the hatch pattern, in viewBox units. */
export const HATCH_TILE = { size: 4, d: 'M-1 1L1 -1M0 4L4 0M3 5L5 3' };

export const FACE_MAP_STYLES: Record<ColorScheme, FaceMapStyle> = {
  light: {
    roles: {
      skin: { color: '#FAF4EB', opacity: 1 },
      hair: { color: '#E3D6C1', opacity: 1 },
      shade: { color: '#B98F6C', opacity: 0.15 },
      line: { color: '#7A6952', opacity: 1 },
      feature: { color: '#2B2722', opacity: 0.92 },
    },
    zones: {
      untreated: {
        fill: '#8A7860',
        fillOpacity: 0,
        stroke: '#8A7860',
        strokeOpacity: 0.25,
        strokeWidth: 0.5,
      },
      fresh: {
        fill: '#4F9D77',
        fillOpacity: 0.48,
        stroke: '#3D7A5E',
        strokeOpacity: 0.85,
        strokeWidth: 0.7,
      },
      fading: {
        fill: '#C8923E',
        fillOpacity: 0.13,
        stroke: '#B27F30',
        strokeOpacity: 0.85,
        strokeWidth: 0.7,
      },
      wornOff: {
        fill: '#C75D4A',
        fillOpacity: 0.09,
        stroke: '#BD5441',
        strokeOpacity: 1,
        strokeWidth: 0.8,
        strokeDasharray: [2.2, 2.4],
      },
      selected: {
        fill: '#8A7860',
        fillOpacity: 0.6,
        stroke: '#6B5B46',
        strokeOpacity: 1,
        strokeWidth: 0.8,
      },
      selectable: {
        fill: '#8A7860',
        fillOpacity: 0.08,
        stroke: '#8A7860',
        strokeOpacity: 0.55,
        strokeWidth: 0.5,
      },
    },
    hatch: { stroke: '#BC8634', strokeOpacity: 0.9, strokeWidth: 0.45 },
  },
  dark: {
    roles: {
      skin: { color: '#2C2620', opacity: 1 },
      hair: { color: '#393027', opacity: 1 },
      shade: { color: '#C9A888', opacity: 0.075 },
      line: { color: '#B79B6E', opacity: 1 },
      feature: { color: '#F2EDE3', opacity: 0.92 },
    },
    zones: {
      untreated: {
        fill: '#B79B6E',
        fillOpacity: 0,
        stroke: '#B79B6E',
        strokeOpacity: 0.24,
        strokeWidth: 0.5,
      },
      fresh: {
        fill: '#6BB090',
        fillOpacity: 0.55,
        stroke: '#9CCDB3',
        strokeOpacity: 0.85,
        strokeWidth: 0.7,
      },
      fading: {
        fill: '#C8923E',
        fillOpacity: 0.16,
        stroke: '#DDAA58',
        strokeOpacity: 0.85,
        strokeWidth: 0.7,
      },
      wornOff: {
        fill: '#C75D4A',
        fillOpacity: 0.13,
        stroke: '#E08E7B',
        strokeOpacity: 0.9,
        strokeWidth: 0.75,
        strokeDasharray: [2.2, 2.4],
      },
      selected: {
        fill: '#B9A587',
        fillOpacity: 0.68,
        stroke: '#E4D6BD',
        strokeOpacity: 1,
        strokeWidth: 0.8,
      },
      selectable: {
        fill: '#B79B6E',
        fillOpacity: 0.08,
        stroke: '#B79B6E',
        strokeOpacity: 0.55,
        strokeWidth: 0.5,
      },
    },
    hatch: { stroke: '#DDAA58', strokeOpacity: 0.7, strokeWidth: 0.45 },
  },
};
