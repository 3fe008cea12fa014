import { PALETTES } from '@/constants/colors';
import { FACE_MAP_STYLES, HATCH_TILE, type ZoneAppearance } from '@/constants/faceMapStyles';
import { MARK } from '@/constants/mark';
import { FACE_HEIGHT, FACE_WIDTH } from '@/data/faceGeometry';
import type { FaceLayer } from '@/types/faceGeometry';
import type { FaceView, TreatedZoneState, ZoneId } from '@/types/zone';

import { FACE_DRAWINGS } from '../faceDrawings';

const { roles, zones: zoneStyles, hatch } = FACE_MAP_STYLES.light;

/** The printed face is about half its on-screen size, so zone outlines and hatching are doubled. */
const DETAIL_SCALE = 2;
const SWATCH_SIZE = 28;
const SWATCH_PATH = 'M2 14a12 12 0 1 0 24 0a12 12 0 1 0-24 0Z';

/** `attributes` are camelCase constants, never user text. */
function renderPath(d: string, attributes: object): string {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`)
    .join(' ');
  return `<path d="${d}" ${attributeText}/>`;
}

function renderLayer({ role, d, strokeWidth }: FaceLayer): string {
  const { color, opacity } = roles[role];
  const paint = strokeWidth ? { fill: 'none', stroke: color, strokeWidth } : { fill: color };
  return renderPath(d, { ...paint, [strokeWidth ? 'strokeOpacity' : 'fillOpacity']: opacity });
}

/** PDF writers rasterize SVG patterns, so the hatch is one path of lines clipped to the zone. */
function renderHatch(d: string, clipId: string): string {
  const spacing = HATCH_TILE.size * DETAIL_SCALE;
  const lines = Array.from(
    { length: (FACE_WIDTH + FACE_HEIGHT) / spacing },
    (_, index) => `M${index * spacing} 0L0 ${index * spacing}`,
  );
  const strokeWidth = hatch.strokeWidth * DETAIL_SCALE;
  return (
    `<clipPath id="${clipId}"><path d="${d}"/></clipPath>` +
    renderPath(lines.join(''), { ...hatch, strokeWidth, clipPath: `url(#${clipId})` })
  );
}

function renderZone(d: string, appearance: ZoneAppearance, clipId: string): string {
  const { strokeWidth, strokeDasharray, ...style } = zoneStyles[appearance];
  const shape = renderPath(d, {
    ...style,
    strokeWidth: strokeWidth * DETAIL_SCALE,
    strokeDasharray: strokeDasharray?.map((length) => length * DETAIL_SCALE) ?? 'none',
  });
  return appearance === 'fading' ? shape + renderHatch(d, clipId) : shape;
}

export function renderFaceSvg(
  view: FaceView,
  zoneStates: ReadonlyMap<ZoneId, TreatedZoneState>,
): string {
  const { transform = '', baseLayers, zones, lineLayers } = FACE_DRAWINGS[view];
  const zonePaths = zones.flatMap(({ id, d }) => {
    const state = zoneStates.get(id);
    return state ? renderZone(d, state, `${view}-${id}`) : [];
  });
  const paths = [...baseLayers.map(renderLayer), ...zonePaths, ...lineLayers.map(renderLayer)];
  return `<svg class="face" viewBox="0 0 ${FACE_WIDTH} ${FACE_HEIGHT}">
<g transform="${transform}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>
</svg>`;
}

export function renderSwatchSvg(state: TreatedZoneState): string {
  const swatch = renderZone(SWATCH_PATH, state, 'swatch');
  return `<svg class="swatch" viewBox="0 0 ${SWATCH_SIZE} ${SWATCH_SIZE}">${swatch}</svg>`;
}

export function renderMarkSvg(): string {
  const { chartFill, accent } = PALETTES.light;
  const lineStyle = { stroke: accent, strokeWidth: MARK.strokeWidth, strokeLinecap: 'round' };
  const paths =
    renderPath(MARK.sunPath, { fill: chartFill }) + renderPath(MARK.linesPath, lineStyle);
  return `<svg class="mark" viewBox="0 0 ${MARK.size} ${MARK.size}">${paths}</svg>`;
}
