import { FACE_WIDTH, FRONT_GEOMETRY, RIGHT_GEOMETRY } from '@/data/faceGeometry';
import type { FaceGeometry, FaceLayer, ZoneShape } from '@/types/faceGeometry';
import type { FaceView, ZoneId } from '@/types/zone';

import { groupBy } from './collections';
import { getZone } from './zones';

export interface FaceDrawing {
  /** The SVG transform that applies to every path, or undefined for none. */
  transform: string | undefined;
  /** Painted before the zones. */
  baseLayers: FaceLayer[];
  zones: ZoneShape[];
  /** Painted after the zones. */
  lineLayers: FaceLayer[];
}

function buildDrawing({ layers, zones }: FaceGeometry): FaceDrawing {
  const isLine = (layer: FaceLayer): boolean => layer.role === 'line' || layer.role === 'feature';
  return {
    transform: undefined,
    baseLayers: layers.filter((layer) => !isLine(layer)),
    zones,
    lineLayers: layers.filter(isLine),
  };
}

/** The left profile reuses the right profile's paths and centres under a mirroring transform. */
export const FACE_DRAWINGS: Record<FaceView, FaceDrawing> = {
  front: buildDrawing(FRONT_GEOMETRY),
  right: buildDrawing(RIGHT_GEOMETRY),
  left: {
    ...buildDrawing(RIGHT_GEOMETRY),
    transform: `translate(${FACE_WIDTH} 0) scale(-1 1)`,
    zones: RIGHT_GEOMETRY.zones.map((shape) => ({
      ...shape,
      id: getZone(shape.id).oppositeZoneId ?? shape.id,
    })),
  },
};

/** Joins each role's filled lines into one path, and drops all but one shade and one stroke. */
function simplifyDrawing(drawing: FaceDrawing): FaceDrawing {
  const filledLines = drawing.lineLayers.filter((layer) => layer.strokeWidth === undefined);
  const mergedLines = [...groupBy(filledLines, (layer) => layer.role)].map(([role, layers]) => ({
    id: role,
    role,
    d: layers.map((layer) => layer.d).join(''),
  }));
  return {
    ...drawing,
    baseLayers: drawing.baseLayers.filter(({ id, role }) => role !== 'shade' || id === 'lipTint'),
    lineLayers: [...mergedLines, ...drawing.lineLayers.filter(({ id }) => id === 'contour')],
  };
}

/** Each path is a native view, so list thumbnails use a quarter as many. */
export const THUMBNAIL_DRAWINGS: Record<FaceView, FaceDrawing> = {
  front: simplifyDrawing(FACE_DRAWINGS.front),
  right: simplifyDrawing(FACE_DRAWINGS.right),
  left: simplifyDrawing(FACE_DRAWINGS.left),
};

/** The view that shows the most of `zoneIds`; the front view wins a tie. */
export function chooseView(zoneIds: readonly ZoneId[]): FaceView {
  const countZones = (view: FaceView): number =>
    zoneIds.filter((zoneId) => getZone(zoneId).views.includes(view)).length;
  const views: FaceView[] = ['right', 'left'];
  return views.reduce((best, view) => (countZones(view) > countZones(best) ? view : best), 'front');
}
