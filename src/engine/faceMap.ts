import { FACE_WIDTH, FRONT_GEOMETRY, RIGHT_GEOMETRY } from '@/data/faceGeometry';
import type { FaceGeometry, FaceLayer, Point, ZoneShape } from '@/types/faceGeometry';
import type { FaceView, ZoneId } from '@/types/zone';

import { groupBy } from './collections';
import { getZone } from './zones';

const SAMPLES_PER_CURVE = 8;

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

function evaluateCubic(coordinates: number[], offset: number, t: number): number {
  const weights = [(1 - t) ** 3, 3 * (1 - t) ** 2 * t, 3 * (1 - t) * t ** 2, t ** 3];
  return weights.reduce(
    (sum, weight, index) => sum + weight * (coordinates[offset + index * 2] ?? 0),
    0,
  );
}

/** Approximates the cubic curves of `shape` with a polygon. */
function flattenShape(shape: ZoneShape): Point[] {
  const coordinates = (shape.d.match(/-?[\d.]+/g) ?? []).map(Number);
  const polygon: Point[] = [];
  // Each curve has 8 coordinates and starts at the last point of the previous curve.
  for (let offset = 0; offset + 8 <= coordinates.length; offset += 6) {
    for (let sample = 0; sample < SAMPLES_PER_CURVE; sample++) {
      const t = sample / SAMPLES_PER_CURVE;
      polygon.push([
        evaluateCubic(coordinates, offset, t),
        evaluateCubic(coordinates, offset + 1, t),
      ]);
    }
  }
  return polygon;
}

/** Ray casting: a point is inside when a horizontal ray from it crosses an odd number of edges. */
function containsPoint(polygon: Point[], [x, y]: Point): boolean {
  const crossedEdges = polygon.filter(([startX, startY], index) => {
    const [endX, endY] = polygon[(index + 1) % polygon.length] ?? [startX, startY];
    if (startY > y === endY > y) return false;
    return x < startX + ((y - startY) / (endY - startY)) * (endX - startX);
  });
  return crossedEdges.length % 2 === 1;
}

/**
 * The zone that contains `point`, or else the zone with the nearest centre within `tolerance`.
 * Both are in viewBox units.
 */
export function findZoneAt(view: FaceView, [x, y]: Point, tolerance: number): ZoneId | null {
  const point: Point = [view === 'left' ? FACE_WIDTH - x : x, y];
  const getDistance = ({ center }: ZoneShape): number =>
    Math.hypot(center[0] - point[0], center[1] - point[1]);
  const shapes = [...FACE_DRAWINGS[view].zones].sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  const shape =
    shapes.find((candidate) => containsPoint(flattenShape(candidate), point)) ??
    shapes.find((candidate) => getDistance(candidate) <= tolerance);
  return shape?.id ?? null;
}

/** The view that shows the most of `zoneIds`; the front view wins a tie. */
export function chooseView(zoneIds: readonly ZoneId[]): FaceView {
  const countZones = (view: FaceView): number =>
    zoneIds.filter((zoneId) => getZone(zoneId).views.includes(view)).length;
  const views: FaceView[] = ['right', 'left'];
  return views.reduce((best, view) => (countZones(view) > countZones(best) ? view : best), 'front');
}
