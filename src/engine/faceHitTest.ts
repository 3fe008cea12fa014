import { FACE_WIDTH } from '@/data/faceGeometry';
import type { Point, ZoneShape } from '@/types/faceGeometry';
import type { FaceView, ZoneId } from '@/types/zone';

import { FACE_DRAWINGS } from './faceDrawings';

const SAMPLES_PER_CURVE = 8;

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
